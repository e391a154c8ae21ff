import { randomUUID } from "node:crypto";
import path from "node:path";

import { createPhotoLibrary, startPhotoUploader } from "@rockhead/client-core/photos";
import { createNodePhotoPlatform } from "@rockhead/dev/node/device/photo-platform";

import type { Scenario } from "./sync-scenario";

/** Starts the photo services on the device's current session, as a launch of the app does. */
export function startPhotoServices(
  scenario: Scenario,
  device = scenario.rig,
  containerName = "container",
) {
  const { session } = device;
  const platform = createNodePhotoPlatform(path.join(device.directory, containerName));
  const options = { ...platform, ...session, generateId: randomUUID, userId: session.user.id };
  const library = createPhotoLibrary(options);
  const uploader = startPhotoUploader(options);

  async function takePhoto() {
    const id = await library.savePhoto({
      sourceUri: await platform.takePicture(),
      projectId: scenario.project.id,
      parentType: "record",
      parentId: scenario.stratum.id,
      caption: 'Box 1 “top” · 0–1.5 m\r\n--"',
      takenAt: new Date().toISOString(),
      lat: null,
      lon: null,
    });
    return { id, image: Buffer.from((await loadImage(id))!) };
  }

  async function loadImage(photoId: string) {
    return library.loadImageBytes((await session.store.photos.findPhoto(photoId))!);
  }

  /** Resolves once the upload run that the sync starts has ended. */
  async function syncAndUpload() {
    const runEnd = new Promise<void>((resolve) => {
      uploader.status.subscribe(({ progress }) => progress ?? resolve());
    });
    await device.completeSync();
    await runEnd;
  }

  return { uploader, takePhoto, loadImage, syncAndUpload };
}
