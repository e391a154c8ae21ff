import type { StoredPhoto } from "../storage";
import { assertApiResponse } from "../sync";
import type { PhotoContext } from "./photo-context";
import { downloadImage } from "./photo-transfer";

const THUMBNAIL_EDGE_PX = 384;

export function getImagePath(userId: string, photoId: string): string {
  return `photos/${userId}/${photoId}.jpg`;
}

export function getThumbnailPath(userId: string, photoId: string): string {
  return `photos/${userId}/${photoId}-thumbnail.jpg`;
}

/** Does nothing if the device does not hold the image. */
export async function createThumbnail(
  { fileStore, resizeImage, userId }: PhotoContext,
  photoId: string,
): Promise<void> {
  const imageUri = await fileStore.findFileUri(getImagePath(userId, photoId));
  if (imageUri === null) return;
  const thumbnailUri = await resizeImage(imageUri, THUMBNAIL_EDGE_PX);
  await fileStore.moveFile(thumbnailUri, getThumbnailPath(userId, photoId));
}

/** Does nothing if the server does not hold the image. */
export async function downloadPhotoFile(
  { api, store, fileStore, computeSha256, userId }: PhotoContext,
  photo: StoredPhoto,
): Promise<void> {
  if (photo.remoteId === null) return;
  const image = await downloadImage(api, photo.remoteId);
  assertApiResponse((await computeSha256(image)) === photo.sha256, "GET /photos/{id}");
  const localUri = getImagePath(userId, photo.id);
  await fileStore.writeFile(localUri, image);
  await store.photos.markDownloaded(photo.id, { localUri, byteSize: image.length });
}
