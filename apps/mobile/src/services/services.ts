import type { HttpTransport } from "@rockhead/api-client";
import type { OpenSqlConnection } from "@rockhead/client-core/database";
import type { PhotoPlatform } from "@rockhead/client-core/photos";
import type {
  Clock,
  ForegroundMonitor,
  GenerateId,
  KeyValueStore,
  LiveSocketConstructor,
  NetworkMonitor,
} from "@rockhead/client-core/platform";
import type { LabelPrinter } from "@rockhead/client-core/printing";
import type { ComponentType } from "react";

import type { Camera } from "./camera";
import type { DateTimePickerProps } from "./date-time-picker";
import type { FileExchange } from "./file-exchange";
import type { PositionProvider } from "./position-provider";

export interface Haptics {
  signalSuccess(): void;
  signalFailure(): void;
}

/** Keeps the screen from locking while any tag is held. */
export interface WakeLock {
  acquire(tag: string): void;
  release(tag: string): void;
}

/** Everything that the app needs from the device. An entry point builds it. */
export interface Services extends PhotoPlatform {
  readonly apiUrl: string;
  readonly transport: HttpTransport;
  readonly WebSocket: LiveSocketConstructor;
  readonly networkMonitor: NetworkMonitor;
  readonly foregroundMonitor: ForegroundMonitor;
  readonly openSqlConnection: OpenSqlConnection;
  readonly secureStore: KeyValueStore;
  readonly settingsStore: KeyValueStore;
  readonly clock: Clock;
  readonly generateId: GenerateId;
  readonly haptics: Haptics;
  readonly wakeLock: WakeLock;
  readonly positionProvider: PositionProvider;
  readonly camera: Camera;
  readonly labelPrinter: LabelPrinter;
  readonly fileExchange: FileExchange;
  /** Opens the page of the system's settings that holds the app's permissions. */
  readonly openSystemSettings: () => void;
  /** Reads a bundled file. `assetModule` is the value that importing the file gives. */
  readonly readAsset: (assetModule: number) => Promise<Uint8Array>;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
}
