import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, rmSync } from "node:fs";

import { createApiClient } from "@rockhead/api-client";
import { openMemoryStore } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildProject } from "@rockhead/dev/fixtures/synced-rows";
import { createNodePhotoPlatform } from "@rockhead/dev/node/device/photo-platform";
import { createCleanupStack } from "@rockhead/dev/node/system/cleanup-stack";
import { createTemporaryDirectory } from "@rockhead/dev/node/system/temporary-directory";

import { createPhotoLibrary, type PhotoCapture } from "..";

const PROJECT = buildProject();
const LOCATION = buildLocation(PROJECT.id);
const USER_ID = randomUUID();
const cleanupStack = createCleanupStack();

afterAll(() => cleanupStack.runCleanups());

async function setUpLibrary() {
  const platform = createNodePhotoPlatform(await createTemporaryDirectory(cleanupStack));
  const store = await openMemoryStore({ userId: USER_ID });
  cleanupStack.addCleanup(store.close);
  await store.projects.saveProject(PROJECT);
  const api = createApiClient("http://localhost", () => Promise.reject(new Error("Offline")));
  const library = createPhotoLibrary({
    ...platform,
    api,
    store,
    generateId: randomUUID,
    userId: USER_ID,
  });
  const capture: PhotoCapture = {
    sourceUri: await platform.takePicture(),
    projectId: PROJECT.id,
    parentType: "location",
    parentId: LOCATION.id,
    caption: "BH1",
    takenAt: "2027-01-09T10:24:00.000Z",
    lat: 53.7945,
    lon: -1.5476,
  };
  const savePhoto = async () => (await store.photos.findPhoto(await library.savePhoto(capture)))!;
  return { ...platform, store, library, capture, savePhoto };
}

test("a saved photo is pending, with a relative path in its user's directory", async () => {
  const photo = await (await setUpLibrary()).savePhoto();

  expect(photo).toMatchObject({
    uploadState: "pending",
    localUri: `photos/${USER_ID}/${photo.id}.jpg`,
    caption: "BH1",
    lat: 53.7945,
  });
});

test("the stored file is the 2048 px image, and the row has its hash", async () => {
  const { savePhoto, library, computeSha256 } = await setUpLibrary();
  const photo = await savePhoto();

  const image = (await library.loadImageBytes(photo))!;

  expect(image).toHaveLength(2048);
  expect(photo.sha256).toBe(await computeSha256(image));
});

test("a save deletes the camera's temporary file", async () => {
  const { savePhoto, capture } = await setUpLibrary();

  await savePhoto();

  expect(existsSync(capture.sourceUri)).toBe(false);
});

test("a missing thumbnail is created again without a connection", async () => {
  const { savePhoto, library } = await setUpLibrary();
  const photo = await savePhoto();
  rmSync((await library.loadThumbnailUri(photo))!);

  const thumbnailUri = await library.loadThumbnailUri(photo);

  expect(readFileSync(thumbnailUri!)).toHaveLength(384);
});

test("a save whose file cannot be stored inserts no row and can be repeated", async () => {
  const { savePhoto, fileStore, store } = await setUpLibrary();
  jest.spyOn(fileStore, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(savePhoto()).rejects.toThrow("ENOSPC");
  const photo = await savePhoto();

  expect(await store.photos.listParentPhotos(LOCATION.id)).toEqual([photo]);
});

test("a thumbnail that cannot be stored does not fail the save", async () => {
  const { savePhoto, fileStore } = await setUpLibrary();
  const { moveFile } = fileStore;
  jest
    .spyOn(fileStore, "moveFile")
    .mockImplementationOnce(moveFile)
    .mockRejectedValueOnce(new Error("ENOSPC"));

  expect(await savePhoto()).toMatchObject({ uploadState: "pending" });
});
