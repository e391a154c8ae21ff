import type {
  BarcodeViewfinderProps,
  Camera,
  CameraPermission,
  PhotoViewfinderProps,
} from "@rockhead/mobile/src/services/camera";
import { type ReactElement, useEffect, useImperativeHandle } from "react";
import { Image, StyleSheet } from "react-native";

export interface FakeCamera extends Camera {
  setPermission(permission: CameraPermission): void;
  /** Reports one detection of `barcode` to the mounted barcode viewfinder, if there is one. */
  showBarcode(barcode: string): void;
  isScanning(): boolean;
  /** Reports a start failure to each mounted viewfinder. */
  failViewfinders(): void;
}

interface FakeCameraOptions {
  takePicture(): Promise<string>;
  getPreviewUri?(viewfinder: "photo" | "barcode"): string;
}

/** Starts with permission granted. */
export function createFakeCamera({ takePicture, getPreviewUri }: FakeCameraOptions): FakeCamera {
  const detectionListeners = new Set<(barcode: string) => void>();
  const failureListeners = new Set<() => void>();
  let permission: CameraPermission = "granted";

  function PhotoViewfinder({ ref, onReady, onStartFailure }: PhotoViewfinderProps): ReactElement {
    useListener(failureListeners, onStartFailure);
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => onReady(), [onReady]);
    return <Preview uri={getPreviewUri?.("photo")} />;
  }

  function BarcodeViewfinder({ onDetect, onStartFailure }: BarcodeViewfinderProps): ReactElement {
    useListener(failureListeners, onStartFailure);
    useListener(detectionListeners, onDetect);
    return <Preview uri={getPreviewUri?.("barcode")} />;
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    PhotoViewfinder,
    BarcodeViewfinder,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    showBarcode: (barcode) => [...detectionListeners].forEach((listener) => listener(barcode)),
    isScanning: () => detectionListeners.size > 0,
    failViewfinders: () => [...failureListeners].forEach((listener) => listener()),
  };
}

/** Keeps `listener` in `listeners` while the component is mounted. */
function useListener<Listener>(listeners: Set<Listener>, listener: Listener): void {
  useEffect(() => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, listener]);
}

function Preview({ uri }: { readonly uri: string | undefined }): ReactElement | null {
  return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null;
}
