import { readFileSync } from "node:fs";

import { act, screen, waitFor } from "@testing-library/react-native";

import {
  enterText,
  openProject,
  pressButton,
  pressControl,
  setOnline,
  signInOnNewDevice,
} from "../support/app";
import { startAtLocation } from "../support/app/record-actions";

const CORE_RUN_CAPTION = "BH1 · Core run · 2.00 – 3.50 m";

async function openCoreRun() {
  await pressControl("tab", "Core runs");
  await pressButton("2.00 – 3.50 m");
}

/** From the activity log. */
async function openLocationCamera() {
  await pressButton("Take photo");
  await screen.findByRole("heading", { name: "Camera" });
}

/** Opens the viewer, and returns the file that it shows. */
async function viewUploadedPhoto(caption: string) {
  await pressButton(`Photo, ${caption}, Uploaded`);
  const image = await screen.findByLabelText(caption);
  return readFileSync(image.props.source[0].uri);
}

test("check 11: a core run's photo is uploaded and appears under it on another device", async () => {
  const { device, organization, project } = await startAtLocation({
    location: { activityCode: "RC" },
    records: [{ tableKey: "coreRuns", values: { top: 2, base: 3.5, recovered: 1.2 } }],
  });
  await openCoreRun();
  await setOnline(device, false);
  await pressButton("Add photo");
  await screen.findByText("GPS ±3.5 m");
  await pressButton("Take photo");
  await screen.findByText("1 photo saved");
  await pressButton("Back");
  await screen.findByLabelText(`Photo, ${CORE_RUN_CAPTION}, Pending`);

  await setOnline(device, true);
  const takenImage = await viewUploadedPhoto(CORE_RUN_CAPTION);

  await signInOnNewDevice(organization.admin);
  await openProject();
  await pressButton("BH1");
  await openCoreRun();
  expect(await viewUploadedPhoto(CORE_RUN_CAPTION)).toEqual(takenImage);
  expect((await organization.pullRows(project.id)).photos).toMatchObject([
    { lat: 53.7945, lon: -1.5476 },
  ]);
});

async function openDeniedCamera() {
  const { device } = await startAtLocation();
  device.camera.setPermission("denied");
  await openLocationCamera();
  await screen.findByText(/allow Camera for Rockhead/);
  return device;
}

test("a denied camera leads to the device's settings", async () => {
  const device = await openDeniedCamera();

  await pressButton("Open settings");

  expect(device.openSystemSettings).toHaveBeenCalled();
});

test("a camera that was allowed in the settings opens on return to the app", async () => {
  const device = await openDeniedCamera();

  device.camera.setPermission("granted");
  await act(async () => device.foregroundMonitor.setState(true));

  expect(await screen.findByLabelText("Caption")).toHaveDisplayValue("BH1");
});

test("the camera does not use a fix that the receiver marks as invalid", async () => {
  const { device } = await startAtLocation();
  await openLocationCamera();
  await screen.findByText("GPS ±3.5 m");

  await act(async () => device.positionProvider.setPosition({ lat: 0, lon: 0, accuracyM: -1 }));

  expect(screen.getByText("No GPS position")).toBeOnTheScreen();
});

test("a photo that could not be stored is saved again without retaking it", async () => {
  const { device } = await startAtLocation();
  jest.spyOn(device.fileStore, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"));
  await openLocationCamera();
  await pressButton("Take photo");

  await pressButton("Save again");

  expect(await screen.findByText("1 photo saved")).toBeOnTheScreen();
});

test("a photo keeps its edited caption through Delete and Undo", async () => {
  await startAtLocation();
  await openLocationCamera();
  await pressButton("Take photo");
  await pressButton(/^Photo, BH1/);
  await pressButton("Edit caption");
  await enterText("Caption", "Rig set up, looking north");
  await pressButton("Save caption");
  await screen.findByText("Rig set up, looking north");

  await pressButton("Delete photo");
  await waitFor(() => expect(screen.queryAllByText("1 photo saved").length).toBe(0));
  await pressButton("Undo");

  expect(await screen.findByLabelText(/^Photo, Rig set up, looking north/)).toBeOnTheScreen();
});
