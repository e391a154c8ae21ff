/** What this package needs from the device. An entry point supplies the implementations. */

export interface Clock {
  getCurrentTime(): Date;
}

/** Returns a new random UUID. */
export type GenerateId = () => string;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundMonitor {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** The part of the standard WebSocket that live updates use. */
export interface LiveSocket {
  addEventListener(type: "open" | "message" | "error" | "close", listener: () => void): void;
  send(message: string): void;
  close(): void;
}

export type LiveSocketConstructor = new (url: string) => LiveSocket;
