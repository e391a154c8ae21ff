import type { Photo } from "@rockhead/api-client";

import type { PhotoContext } from "./photo-context";
import { createThumbnail, getImagePath } from "./photo-files";

const PHOTO_EDGE_PX = 2048;

type CaptureField = "projectId" | "parentType" | "parentId" | "caption" | "takenAt" | "lat" | "lon";

export interface PhotoCapture extends Pick<Photo, CaptureField> {
  /** The camera's temporary file. A failed save keeps it, so that the save can be repeated. */
  readonly sourceUri: string;
}

/** Stores the file before the row, so that no row refers to a missing file. Returns the row's id. */
export async function savePhoto(
  context: PhotoContext,
  { sourceUri, ...capture }: PhotoCapture,
): Promise<string> {
  const { store, fileStore, resizeImage, computeSha256, generateId, userId } = context;
  const id = generateId();
  const localUri = getImagePath(userId, id);
  await fileStore.moveFile(await resizeImage(sourceUri, PHOTO_EDGE_PX), localUri);
  const image = await fileStore.readFile(localUri);

  const after = {
    ...capture,
    id,
    localUri,
    byteSize: image.length,
    sha256: await computeSha256(image),
    remoteId: null,
    deleted: false,
    updatedAt: capture.takenAt,
    updatedBy: userId,
  };
  await store.saveChanges([{ rowType: "photo", before: null, after }]);

  // Neither may fail the save: a missing thumbnail is created on demand, and the OS purges its cache.
  await Promise.allSettled([
    createThumbnail(context, id),
    fileStore.deleteTemporaryFile(sourceUri),
  ]);
  return id;
}
