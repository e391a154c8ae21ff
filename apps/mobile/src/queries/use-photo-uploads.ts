import type { PhotoUploadStatus } from "@rockhead/client-core/photos";
import type { StoredPhoto } from "@rockhead/client-core/storage";
import { useStore } from "zustand";

import { useSessionServices } from "../services/session-services";

export function usePhotoUploadStatus(): PhotoUploadStatus {
  return useStore(useSessionServices().photoUploader.status);
}

/** The reader resolves to null if the image is not on this device and cannot be downloaded now. */
export function usePhotoReader(): (photo: StoredPhoto) => Promise<Uint8Array | null> {
  const { photoLibrary } = useSessionServices();
  return (photo) => photoLibrary.loadImageBytes(photo).catch(() => null);
}
