import type { StoredPhoto } from "@rockhead/client-core/storage";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useSession } from "../services/session-context";
import { useSessionServices } from "../services/session-services";
import { useLocalQuery } from "./use-local-query";

/** Oldest first. */
export function useParentPhotos(parentId: string): UseQueryResult<StoredPhoto[]> {
  return useLocalQuery(["parentPhotos", parentId], (store) =>
    store.photos.listParentPhotos(parentId),
  );
}

/**
 * Downloads the image if necessary, and retries a failure after each successful sync. The data is
 * null while the device that took `photo` has yet to upload it.
 */
export function usePhotoUri(
  photo: StoredPhoto,
  size: "thumbnail" | "full",
): UseQueryResult<string | null> {
  const { sync } = useSession();
  const { photoLibrary } = useSessionServices();
  const query = useQuery({
    queryKey: ["photoUri", size, photo.id, photo.localUri !== null || photo.remoteId !== null],
    queryFn: () =>
      size === "full" ? photoLibrary.loadImageUri(photo) : photoLibrary.loadThumbnailUri(photo),
    staleTime: Infinity,
  });

  const { isError, refetch } = query;
  useEffect(() => {
    if (!isError) return;
    return sync.subscribeToResults(({ errors }) => {
      if (errors.length === 0) void refetch();
    });
  }, [sync, isError, refetch]);

  return query;
}
