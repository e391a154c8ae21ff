import { Button } from "@rockhead/ui/button";
import Keyboard from "lucide-react-native/icons/keyboard";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useServices } from "../../services/app-context";
import { CameraPermissionGate } from "../camera-permission-gate";
import { CodeEntrySheet } from "./code-entry-sheet";
import { createRepeatLatch } from "./repeat-latch";
import { ScannerViewfinder } from "./scanner-viewfinder";

interface BarcodeScannerProps {
  /** Called once each time that a label comes into view or a code is typed. */
  readonly onScan: (barcode: string) => void;
  /** Ignores the camera, as while a sheet covers it. */
  readonly isPaused?: boolean;
}

/** Fills its parent. Typing a code works without camera permission. */
export function BarcodeScanner({ onScan, isPaused }: BarcodeScannerProps): ReactElement {
  const { clock } = useServices();
  const [acceptDetection] = useState(createRepeatLatch);
  const [isTyping, setIsTyping] = useState(false);

  function handleDetection(barcode: string): void {
    if (isPaused || isTyping) return;
    if (acceptDetection(barcode, clock.getCurrentTime().getTime())) onScan(barcode);
  }

  function submitTypedCode(barcode: string): void {
    setIsTyping(false);
    onScan(barcode);
  }

  return (
    <View className="flex-1 gap-2">
      <CameraPermissionGate purpose="scan labels">
        <ScannerViewfinder onDetect={handleDetection} />
      </CameraPermissionGate>
      <Button
        label="Type code"
        icon={Keyboard}
        variant="soft"
        onPress={() => setIsTyping(true)}
        className="w-full max-w-lg self-center"
      />
      {isTyping && <CodeEntrySheet onSubmit={submitTypedCode} onClose={() => setIsTyping(false)} />}
    </View>
  );
}
