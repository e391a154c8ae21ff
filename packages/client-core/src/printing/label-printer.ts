import type { Unsubscribe } from "../platform";

export interface PrinterDevice {
  readonly id: string;
  readonly name: string;
}

export interface DiscoveredDevice extends PrinterDevice {
  /** It advertises itself as a Zebra. Not every supported printer does, so others are listed too. */
  readonly isLikelyPrinter: boolean;
}

export type PrinterConnectionState = "disconnected" | "connecting" | "connected";

/** Methods reject with `PrinterError`. */
export interface LabelPrinter {
  /**
   * Calls `onUpdate` with all the devices found so far, likely printers first. Resolves when the scan
   * times out or `signal` aborts.
   */
  scan(
    onUpdate: (devices: readonly DiscoveredDevice[]) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Connects and verifies that the device is supported. A failure keeps the previous pairing. */
  pair(printerId: string): Promise<void>;
  /** Selects a printer that an earlier launch paired, without connecting or prompting. */
  restorePairing(printerId: string): void;
  forget(): Promise<void>;
  /** Reconnects if necessary. Resolves once the printer has received all of `zpl`. */
  print(zpl: string): Promise<void>;
  /** Calls `listener` on each change. The initial state is `disconnected`. */
  subscribeToConnection(listener: (state: PrinterConnectionState) => void): Unsubscribe;
}
