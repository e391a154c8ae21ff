import pLimit from "p-limit";

import { createSerialExecutor } from "../concurrency";
import type { StoredPhoto } from "../storage";
import type { PhotoContext } from "./photo-context";
import { createThumbnail, downloadPhotoFile, getImagePath, getThumbnailPath } from "./photo-files";
import { type PhotoCapture, savePhoto } from "./save-photo";

const MAX_CONCURRENT_DOWNLOADS = 3;

/**
 * One user's image files. Each `load` method downloads a missing image and keeps it, and resolves
 * to null while the device that took the photo has yet to upload it.
 */
export interface PhotoLibrary {
  /** Returns the id of the new photo. */
  savePhoto(capture: PhotoCapture): Promise<string>;
  loadImageUri(photo: StoredPhoto): Promise<string | null>;
  loadThumbnailUri(photo: StoredPhoto): Promise<string | null>;
  loadImageBytes(photo: StoredPhoto): Promise<Uint8Array | null>;
}

export function createPhotoLibrary(context: PhotoContext): PhotoLibrary {
  const { fileStore, userId } = context;
  // A decoded camera image takes about 50 MB, so only one is resized at a time.
  const runResize = createSerialExecutor();
  const runDownload = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const pendingUrisByPath = new Map<string, Promise<string | null>>();

  /** Concurrent calls for a missing `path` share one call of `createFile`. */
  function loadFileUri(path: string, createFile: () => Promise<void>): Promise<string | null> {
    const pendingUri =
      pendingUrisByPath.get(path) ??
      findOrCreateFile(path, createFile).finally(() => pendingUrisByPath.delete(path));
    pendingUrisByPath.set(path, pendingUri);
    return pendingUri;
  }

  async function findOrCreateFile(
    path: string,
    createFile: () => Promise<void>,
  ): Promise<string | null> {
    const existingUri = await fileStore.findFileUri(path);
    if (existingUri) return existingUri;
    await createFile();
    return fileStore.findFileUri(path);
  }

  function loadImageUri(photo: StoredPhoto): Promise<string | null> {
    return loadFileUri(getImagePath(userId, photo.id), () =>
      runDownload(() => downloadPhotoFile(context, photo)),
    );
  }

  return {
    savePhoto: (capture) => runResize(() => savePhoto(context, capture)),
    loadImageUri,
    loadThumbnailUri: (photo) =>
      loadFileUri(getThumbnailPath(userId, photo.id), async () => {
        await loadImageUri(photo);
        await runResize(() => createThumbnail(context, photo.id));
      }),
    loadImageBytes: async (photo) =>
      (await loadImageUri(photo)) ? fileStore.readFile(getImagePath(userId, photo.id)) : null,
  };
}
