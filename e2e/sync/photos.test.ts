import { readdir, readFile, rename, rm } from "node:fs/promises";
import path from "node:path";

import type { SyncProgress } from "@rockhead/client-core/sync";
import { waitUntil } from "@rockhead/dev/node/system/wait-until";

import {
  disposeDevices,
  dropRequest,
  dropResponse,
  editLocation,
  type Interceptor,
  respondWith,
  runDuringRequest,
  syncInOrder,
  type TestDevice,
  truncateRequest,
} from "../support/device";
import { type IsolatedServer, startIsolatedServer } from "../support/server/isolated-server";
import { startPhotoServices } from "./photo-services";
import { createCrew, createScenario, type Crew, type Scenario } from "./sync-scenario";

let server: IsolatedServer;
let crew: Crew;
let scenario: Scenario;
let rig: TestDevice;

beforeAll(async () => {
  server = await startIsolatedServer();
  crew = await createCrew(server);
});

beforeEach(async () => {
  scenario = await createScenario(crew);
  rig = scenario.rig;
});

afterEach(disposeDevices);

afterAll(() => server.dispose());

function getServerDirectory() {
  return path.join(server.config.photoDirectory, scenario.project.id);
}

async function readServerFiles() {
  const fileNames = await readdir(getServerDirectory());
  return Promise.all(fileNames.map((name) => readFile(path.join(getServerDirectory(), name))));
}

async function getUploadState(photoId: string) {
  return (await rig.store.photos.findPhoto(photoId))?.uploadState;
}

function countRequests({ network }: TestDevice, prefix: string) {
  return network.requestLog.filter((request) => request.startsWith(prefix)).length;
}

function respondWithApiError(status: number, code: string) {
  return respondWith(status, JSON.stringify({ code, message: "" }), "application/json");
}

test.each<[string, Interceptor]>([
  ["cut before it is sent", dropRequest],
  ["cut in its metadata", truncateRequest(200)],
  ["cut in its image", truncateRequest(-1000)],
  ["cut in its closing boundary", truncateRequest(-30)],
  ["cut before its response", dropResponse],
  ["answered by a captive portal", respondWith(200, "<html>Accept the terms</html>")],
  ["answered with a 503", respondWithApiError(503, "unavailable")],
])(
  "an upload %s fails, and the next sync leaves one identical file",
  async (_name, interceptor) => {
    const { takePhoto, syncAndUpload } = startPhotoServices(scenario);
    const photo = await takePhoto();
    rig.network.interceptOnce("/photos", interceptor);

    await syncAndUpload();
    expect(await getUploadState(photo.id)).toBe("failed");
    await syncAndUpload();

    expect(await getUploadState(photo.id)).toBe("uploaded");
    expect(await readServerFiles()).toEqual([photo.image]);
  },
);

test("an app restart during an upload ends with one identical file", async () => {
  const { takePhoto, syncAndUpload } = startPhotoServices(scenario);
  const photo = await takePhoto();
  const restart = new Promise((resolve) => {
    rig.network.interceptOnce(
      "/photos",
      runDuringRequest(() => rig.restartApp().then(resolve)),
    );
  });
  await Promise.all([syncAndUpload(), restart]);
  expect(await getUploadState(photo.id)).toBe("pending");

  await startPhotoServices(scenario).syncAndUpload();

  expect(await getUploadState(photo.id)).toBe("uploaded");
  expect(await readServerFiles()).toEqual([photo.image]);
});

test("a moved document directory ends with one identical file", async () => {
  const photo = await startPhotoServices(scenario, rig, "before-update").takePhoto();
  await rename(path.join(rig.directory, "before-update"), path.join(rig.directory, "after-update"));
  await rig.restartApp();

  await startPhotoServices(scenario, rig, "after-update").syncAndUpload();

  expect(await readServerFiles()).toEqual([photo.image]);
});

test("an upload refreshes an expired token and is sent again whole", async () => {
  const { takePhoto, syncAndUpload } = startPhotoServices(scenario);
  const photo = await takePhoto();
  rig.network.interceptOnce("/photos", respondWithApiError(401, "unauthenticated"));

  await syncAndUpload();

  expect(countRequests(rig, "POST /auth/refresh")).toBe(1);
  expect(await readServerFiles()).toEqual([photo.image]);
});

test("three uploads run at once, and never more", async () => {
  const { takePhoto, syncAndUpload } = startPhotoServices(scenario);
  await Promise.all(Array.from({ length: 8 }, takePhoto));
  let activeCount = 0;
  let maxActiveCount = 0;
  const countActiveUploads: Interceptor = async (sendRequest) => {
    rig.network.interceptOnce("/photos", countActiveUploads);
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await waitUntil("three uploads have started", () => maxActiveCount >= 3);
    return sendRequest().finally(() => (activeCount -= 1));
  };
  rig.network.interceptOnce("/photos", countActiveUploads);

  await syncAndUpload();

  expect(maxActiveCount).toBe(3);
  expect(await readServerFiles()).toHaveLength(8);
});

test("after a connection failure, each upload completes before the next starts", async () => {
  const { uploader, takePhoto, syncAndUpload } = startPhotoServices(scenario);
  await takePhoto();
  rig.network.interceptOnce("/photos", dropRequest);
  await syncAndUpload();
  await Promise.all([takePhoto(), takePhoto()]);
  const completedCounts: (number | undefined)[] = [];
  const recordCompletedCount: Interceptor = (sendRequest) => {
    rig.network.interceptOnce("/photos", recordCompletedCount);
    completedCounts.push(uploader.status.getState().progress?.completedCount);
    return sendRequest();
  };
  rig.network.interceptOnce("/photos", recordCompletedCount);

  await syncAndUpload();

  expect(completedCounts).toEqual([0, 1, 2]);
});

test("one failed upload is reported and does not stop the others", async () => {
  const { uploader, takePhoto, syncAndUpload } = startPhotoServices(scenario);
  await Promise.all(Array.from({ length: 5 }, takePhoto));
  rig.network.interceptOnce("/photos", dropRequest);
  const reports: (SyncProgress | null)[] = [];
  uploader.status.subscribe(({ progress }) => reports.push(progress));

  await syncAndUpload();

  expect(reports.at(-2)).toEqual({ completedCount: 4, totalCount: 5 });
  expect(uploader.status.getState()).toEqual({ progress: null, lastError: "connection" });
});

test("records are saved and synced while an upload is in flight", async () => {
  const { takePhoto, syncAndUpload } = startPhotoServices(scenario);
  await takePhoto();
  const { office, location } = scenario;
  const editAndSync = () =>
    editLocation(rig, location.id, { finalDepth: 12 }).then(() => syncInOrder(rig, office));
  rig.network.interceptOnce("/photos", runDuringRequest(editAndSync));

  await syncAndUpload();

  expect(await office.store.locations.findLocation(location.id)).toMatchObject({ finalDepth: 12 });
});

test("a photo is uploaded again after the server is restored from an older backup", async () => {
  const { takePhoto, syncAndUpload } = startPhotoServices(scenario);
  await server.dumpDatabase();
  const photo = await takePhoto();
  await syncAndUpload();
  await rm(getServerDirectory(), { recursive: true });
  await server.restoreDatabase();

  await syncAndUpload();

  expect(await readServerFiles()).toEqual([photo.image]);
  const { photos } = await crew.organization.pullRows(scenario.project.id);
  expect(photos).toMatchObject([{ remoteId: photo.id }]);
});

test("an image is uploaded again after a restore from a backup that holds only its row", async () => {
  const { takePhoto, syncAndUpload } = startPhotoServices(scenario);
  const photo = await takePhoto();
  rig.network.interceptOnce("/photos", (sendRequest) => server.dumpDatabase().then(sendRequest));
  await syncAndUpload();
  await rm(getServerDirectory(), { recursive: true });
  await server.restoreDatabase();

  await syncAndUpload();

  expect(await readServerFiles()).toEqual([photo.image]);
});

test("an image that the server holds is not uploaded again", async () => {
  const { uploader, takePhoto, syncAndUpload } = startPhotoServices(scenario);
  await takePhoto();
  await syncAndUpload();

  await syncInOrder(rig, rig);
  await uploader.uploadPhotos();

  expect(countRequests(rig, "POST /photos")).toBe(1);
});

describe("on another device", () => {
  async function sharePhoto() {
    const { takePhoto, syncAndUpload } = startPhotoServices(scenario);
    const photo = await takePhoto();
    await syncAndUpload();
    await scenario.office.completeSync();
    return { photo, ...startPhotoServices(scenario, scenario.office) };
  }

  test("an image is downloaded once, on demand, and kept", async () => {
    const { photo, loadImage } = await sharePhoto();
    expect(countRequests(scenario.office, "GET /photos")).toBe(0);

    await Promise.all([loadImage(photo.id), loadImage(photo.id)]);
    scenario.office.network.setOnline(false);

    expect(Buffer.from((await loadImage(photo.id))!)).toEqual(photo.image);
    expect(countRequests(scenario.office, "GET /photos")).toBe(1);
  });

  test("a captive portal's page is not kept as the image", async () => {
    const { photo, loadImage } = await sharePhoto();
    scenario.office.network.interceptOnce(`/photos/${photo.id}`, respondWith(200, "<html></html>"));

    await expect(loadImage(photo.id)).rejects.toThrow("unexpected body");

    expect(Buffer.from((await loadImage(photo.id))!)).toEqual(photo.image);
  });

  test("a photo whose upload has not finished has no image", async () => {
    rig.network.interceptOnce("/photos", dropRequest);
    const { photo, loadImage } = await sharePhoto();

    expect(await loadImage(photo.id)).toBeNull();
  });
});
