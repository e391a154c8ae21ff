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
