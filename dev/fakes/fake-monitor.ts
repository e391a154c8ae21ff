import type { ForegroundMonitor, NetworkMonitor } from "@rockhead/client-core/platform";

/** A network or foreground monitor whose state the caller sets. It starts as true. */
export interface FakeMonitor extends NetworkMonitor, ForegroundMonitor {
  getState(): boolean;
  setState(state: boolean): void;
}

export function createFakeMonitor(): FakeMonitor {
  const listeners = new Set<(state: boolean) => void>();
  let currentState = true;
  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      for (const listener of listeners) listener(state);
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => void listeners.delete(listener);
    },
  };
}
