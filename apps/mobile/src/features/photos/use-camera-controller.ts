import type { PhotoCapture } from "@rockhead/client-core/photos";
import type { StoredPhoto } from "@rockhead/client-core/storage";
import type { GpsFix } from "@rockhead/domain/coordinates";
import { useToast } from "@rockhead/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { getRowName } from "../../presentation/row-names";
import { useParentPhotos } from "../../queries/use-photos";
import { useServices, useSettings } from "../../services/app-context";
import type { PhotoViewfinderHandle } from "../../services/camera";
import { useSessionServices } from "../../services/session-services";
import { getPhotoParent, type PhotoSubject } from "./photo-subject";
import { usePhotoPosition } from "./use-photo-position";

export interface CameraController {
  readonly caption: string;
  readonly fix: GpsFix | null;
  readonly photos: readonly StoredPhoto[];
  readonly isCapturing: boolean;
  readonly isSaving: boolean;
  readonly failedSaveCount: number;
  setCaption(caption: string): void;
  /** The save continues in the background, so the next shot need not wait for it. */
  takePhoto(viewfinder: PhotoViewfinderHandle): void;
  retryFailedSaves(): void;
}

export function useCameraController(subject: PhotoSubject): CameraController {
  const { clock, haptics } = useServices();
  const { photoLibrary } = useSessionServices();
  const { depthUnit } = useSettings();
  const showToast = useToast();
  const fix = usePhotoPosition();
  const parent = getPhotoParent(subject);
  const { data: photos = [] } = useParentPhotos(parent.parentId);
  const [caption, setCaption] = useState(() => getRowName(subject, depthUnit));
  const [failedCaptures, setFailedCaptures] = useState<readonly PhotoCapture[]>([]);

  function reportFailure(message: string): void {
    haptics.signalFailure();
    showToast({ message, isLong: true });
  }

  const save = useMutation({
    mutationFn: (capture: PhotoCapture) => photoLibrary.savePhoto(capture),
    onSuccess: () => haptics.signalSuccess(),
    onError(_error, capture) {
      setFailedCaptures((captures) => [...captures, capture]);
      // The user may already have left the screen.
      reportFailure("A photo wasn’t saved. This device may be full.");
    },
  });

  const shutter = useMutation({
    mutationFn: async (viewfinder: PhotoViewfinderHandle): Promise<PhotoCapture> => ({
      ...parent,
      projectId: subject.location.projectId,
      caption: caption.trim(),
      takenAt: clock.getCurrentTime().toISOString(),
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      sourceUri: await viewfinder.takePicture(),
    }),
    onSuccess: (capture) => save.mutate(capture),
    onError: () => reportFailure("The camera didn’t take that photo. Try again."),
  });

  return {
    caption,
    fix,
    photos,
    isCapturing: shutter.isPending,
    isSaving: save.isPending,
    failedSaveCount: failedCaptures.length,
    setCaption,
    takePhoto: shutter.mutate,
    retryFailedSaves() {
      setFailedCaptures([]);
      failedCaptures.forEach((capture) => save.mutate(capture));
    },
  };
}
