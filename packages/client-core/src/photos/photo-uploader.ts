import type { ApiClient } from "@rockhead/api-client";
import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { coalesceCalls } from "../concurrency";
import type { LocalStore, StoredPhoto, SyncErrorCode } from "../storage";
import { type SyncEngine, type SyncProgress, toSyncErrorCode } from "../sync";
import type { FileStore } from "./photo-platform";
import { uploadImage } from "./photo-transfer";

const MAX_CONCURRENT_UPLOADS = 3;

interface PhotoUploaderOptions {
  readonly api: ApiClient;
  readonly store: LocalStore;
  readonly sync: SyncEngine;
  readonly fileStore: FileStore;
}

export interface PhotoUploadStatus {
  /** Null while nothing is uploading. A failed upload does not count as completed. */
  readonly progress: SyncProgress | null;
  /** The first error of the last finished run. */
  readonly lastError: SyncErrorCode | null;
}

export interface PhotoUploader {
  readonly status: StoreApi<PhotoUploadStatus>;
  /**
   * Attempts each pending or failed photo once, and never rejects. Calls made during a run share
   * the next run.
   */
  uploadPhotos(): Promise<void>;
  stop(): void;
}

/** Uploads after each sync that reached the server. The sync scheduler supplies the retries. */
export function startPhotoUploader(options: PhotoUploaderOptions): PhotoUploader {
  const status = createStore<PhotoUploadStatus>(() => ({ progress: null, lastError: null }));
  let isStopped = false;

  const uploadPhotos = coalesceCalls(async () => {
    const lastError = await uploadWaitingPhotos().then(() => null, toSyncErrorCode);
    status.setState({ progress: null, lastError });
  });

  /** Rejects with the first error, but only after every photo has been attempted. */
  async function uploadWaitingPhotos(): Promise<void> {
    const photos = await options.store.photos.listPhotosToUpload();
    const totalCount = photos.length;
    if (totalCount === 0) return;
    let completedCount = 0;
    status.setState({ progress: { completedCount, totalCount } });

    // On a weak link, one image completes in a third of the time that three at once need.
    const isLinkWeak = status.getState().lastError === "connection";
    const runLimited = pLimit(isLinkWeak ? 1 : MAX_CONCURRENT_UPLOADS);
    const uploads = photos.map((photo) =>
      runLimited(async () => {
        if (isStopped) return;
        await uploadPhoto(options, photo);
        completedCount += 1;
        status.setState({ progress: { completedCount, totalCount } });
      }),
    );
    await Promise.allSettled(uploads);
    await Promise.all(uploads);
  }

  const unsubscribeFromSync = options.sync.subscribeToResults(({ errors }) => {
    if (!errors.includes("connection")) void uploadPhotos();
  });

  return {
    status,
    uploadPhotos,
    stop() {
      isStopped = true;
      unsubscribeFromSync();
    },
  };
}

async function uploadPhoto(
  { api, store, fileStore }: PhotoUploaderOptions,
  photo: StoredPhoto,
): Promise<void> {
  try {
    if (photo.localUri === null) throw new Error(`Photo ${photo.id} has no localUri`);
    const remoteId = await uploadImage(api, photo, await fileStore.readFile(photo.localUri));
    await store.photos.markUploaded(photo.id, remoteId);
  } catch (error) {
    await store.photos.markUploadFailed(photo.id);
    throw error;
  }
}
