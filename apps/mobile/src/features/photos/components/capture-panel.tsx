import { formatCount } from "@rockhead/domain/numbers";
import { OverlayButton } from "@rockhead/ui/overlay-button";
import { OverlayLabel } from "@rockhead/ui/overlay-label";
import { Pressable } from "@rockhead/ui/pressable";
import { Spinner } from "@rockhead/ui/spinner";
import { useFocusEffect, useIsFocused } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { Keyboard, View } from "react-native";

import { CameraFailure } from "../../../components/camera-failure";
import { PhotoThumbnail } from "../../../components/photos/photo-thumbnail";
import { formatAccuracy } from "../../../presentation/distances";
import { useServices } from "../../../services/app-context";
import type { PhotoViewfinderHandle } from "../../../services/camera";
import type { CameraController } from "../use-camera-controller";

interface ControllerProps {
  readonly controller: CameraController;
}

/** The viewfinder, with its controls below it in portrait and beside it in landscape. */
export function CapturePanel({ controller }: ControllerProps): ReactElement {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<PhotoViewfinderHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "failed">("starting");
  const [isFlashOn, setIsFlashOn] = useState(false);
  // A covered screen releases the camera, which then has to start again.
  useFocusEffect(useCallback(() => () => setStatus("starting"), []));

  function pressShutter(): void {
    Keyboard.dismiss();
    if (viewfinderRef.current) controller.takePhoto(viewfinderRef.current);
  }

  if (status === "failed") return <CameraFailure onRetry={() => setStatus("starting")} />;
  return (
    <View className="flex-1 overflow-hidden rounded-t-3xl bg-ink landscape:flex-row">
      <View className="flex-1">
        {isFocused && (
          <camera.PhotoViewfinder
            ref={viewfinderRef}
            isFlashOn={isFlashOn}
            onReady={() => setStatus("ready")}
            onStartFailure={() => setStatus("failed")}
          />
        )}
        <StatusLabels controller={controller} />
      </View>
      <View className="flex-row items-center justify-center gap-10 px-5 pt-4 pb-safe-offset-4 landscape:flex-col-reverse landscape:gap-2 md:landscape:justify-evenly">
        <LatestPhoto controller={controller} />
        <Pressable
          aria-label="Take photo"
          disabled={status !== "ready" || controller.isCapturing}
          onPress={pressShutter}
          className="size-20 rounded-full border-4 border-paper p-1"
        >
          <View className="flex-1 rounded-full bg-paper" />
        </Pressable>
        <OverlayButton
          label="Flash"
          icon={isFlashOn ? Zap : ZapOff}
          isChecked={isFlashOn}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>
    </View>
  );
}

function StatusLabels({ controller: { fix, photos } }: ControllerProps): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-2 p-3">
      {fix ? (
        <OverlayLabel label={`GPS ${formatAccuracy(fix.accuracyM)}`} icon={MapPin} />
      ) : (
        <OverlayLabel label="No GPS position" icon={MapPinOff} />
      )}
      {photos.length > 0 && <OverlayLabel label={`${formatCount(photos.length, "photo")} saved`} />}
    </View>
  );
}

function LatestPhoto({ controller: { photos, isSaving } }: ControllerProps): ReactElement {
  const photo = photos.at(-1);
  return (
    <View className="size-14 items-center justify-center rounded-2xl bg-paper/10">
      {isSaving && <Spinner color="paper" />}
      {!isSaving && photo && <PhotoThumbnail photo={photo} className="size-14" />}
    </View>
  );
}
