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

test("a denied camera explains how to allow it, and opens on return from the settings", async () => {
  const { device } = await startAtLocation();
  device.camera.setPermission("denied");
  await openLocationCamera();

  await screen.findByText(/allow Camera for Rockhead/);
  await pressButton("Open settings");
  device.camera.setPermission("granted");
  await act(async () => device.foregroundMonitor.setState(true));

  expect(device.openSystemSettings).toHaveBeenCalled();
  expect(await screen.findByLabelText("Caption")).toHaveDisplayValue("BH1");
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
