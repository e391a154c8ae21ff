import type { ComponentType, Ref } from "react";

export type CameraPermission = "granted" | "denied";

export interface PhotoViewfinderHandle {
  /** Resolves to the URI of a temporary image file. Call it only after `onReady`. */
  takePicture(): Promise<string>;
}

export interface PhotoViewfinderProps {
  readonly ref: Ref<PhotoViewfinderHandle>;
  readonly isFlashOn: boolean;
  readonly onReady: () => void;
  readonly onStartFailure: () => void;
}

export interface BarcodeViewfinderProps {
  readonly isTorchOn: boolean;
  /** Called repeatedly for as long as a Code 128 barcode is in view. */
  readonly onDetect: (barcode: string) => void;
  readonly onStartFailure: () => void;
}

/** A viewfinder needs permission, fills its parent, and holds the camera while it is mounted. */
export interface Camera {
  /** Never prompts. A permission that has not been requested yet is `denied`. */
  getPermission(): Promise<CameraPermission>;
  /** Shows the system's prompt if the system still allows it. */
  requestPermission(): Promise<CameraPermission>;
  readonly PhotoViewfinder: ComponentType<PhotoViewfinderProps>;
  readonly BarcodeViewfinder: ComponentType<BarcodeViewfinderProps>;
}
