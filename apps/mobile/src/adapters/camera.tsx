import { CameraView, Camera as ExpoCamera } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type {
  BarcodeViewfinderProps,
  Camera,
  CameraPermission,
  PhotoViewfinderProps,
} from "../services/camera";

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(convertToPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(convertToPermission),
  PhotoViewfinder,
  BarcodeViewfinder,
};

function convertToPermission({ granted }: { readonly granted: boolean }): CameraPermission {
  return granted ? "granted" : "denied";
}

function PhotoViewfinder({
  ref,
  isFlashOn,
  onReady,
  onStartFailure,
}: PhotoViewfinderProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraViewRef.current?.takePictureAsync();
      if (!picture) throw new Error("takePicture requires a mounted CameraView");
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      flash={isFlashOn ? "on" : "off"}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onStartFailure}
    />
  );
}

function BarcodeViewfinder({
  isTorchOn,
  onDetect,
  onStartFailure,
}: BarcodeViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["code128"] }}
      // On Android `data` is reformatted for display, and only `raw` is the exact content.
      onBarcodeScanned={({ raw, data }) => onDetect(raw ?? data)}
      onMountError={onStartFailure}
    />
  );
}
