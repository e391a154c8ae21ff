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
}

interface FakeCameraOptions {
  takePicture(): Promise<string>;
  getPreviewUri?(viewfinder: "photo" | "barcode"): string;
}

/** Starts with permission granted. */
export function createFakeCamera({ takePicture, getPreviewUri }: FakeCameraOptions): FakeCamera {
  const detectionListeners = new Set<(barcode: string) => void>();
  let permission: CameraPermission = "granted";

  function PhotoViewfinder({ ref, onReady }: PhotoViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => onReady(), [onReady]);
    return <Preview uri={getPreviewUri?.("photo")} />;
  }

  function BarcodeViewfinder({ onDetect }: BarcodeViewfinderProps): ReactElement {
    useEffect(() => {
      detectionListeners.add(onDetect);
      return () => void detectionListeners.delete(onDetect);
    }, [onDetect]);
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
  };
}

function Preview({ uri }: { readonly uri: string | undefined }): ReactElement | null {
  return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null;
}
