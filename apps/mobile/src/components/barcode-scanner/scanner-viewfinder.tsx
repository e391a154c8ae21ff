import { OverlayButton } from "@rockhead/ui/overlay-button";
import { OverlayLabel } from "@rockhead/ui/overlay-label";
import { useIsFocused } from "expo-router";
import Flashlight from "lucide-react-native/icons/flashlight";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useServices } from "../../services/app-context";
import { CameraFailure } from "../camera-failure";

interface ScannerViewfinderProps {
  readonly onDetect: (barcode: string) => void;
}

export function ScannerViewfinder({ onDetect }: ScannerViewfinderProps): ReactElement {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <CameraFailure onRetry={() => setHasFailed(false)} />;
  return (
    <View className="flex-1 items-center justify-center overflow-hidden rounded-2xl bg-ink">
      {isFocused && (
        <camera.BarcodeViewfinder
          isTorchOn={isTorchOn}
          onDetect={onDetect}
          onStartFailure={() => setHasFailed(true)}
        />
      )}
      <View className="h-2/5 max-h-44 w-5/6 max-w-md rounded-2xl border-2 border-paper" />
      <View className="absolute top-3">
        <OverlayLabel label="Point at a sample label" />
      </View>
      <View className="absolute right-3 bottom-3">
        <OverlayButton
          label="Torch"
          icon={Flashlight}
          isChecked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}
