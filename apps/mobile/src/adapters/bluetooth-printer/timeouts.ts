import type { EventSubscription } from "react-native";

interface EventWait<Value> {
  readonly subscribe: (onValue: (value: Value) => void) => EventSubscription;
  /** Runs after `subscribe`, so that an event it causes cannot be missed. */
  readonly trigger: () => Promise<unknown>;
  readonly timeoutMs: number;
}

/** Several native calls never settle: `connect` on iOS, and `scan` on Android with Bluetooth off. */
export function rejectOnTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves with the first value, or with null `timeoutMs` after `trigger` has finished. */
export async function waitForEvent<Value>({
  subscribe,
  trigger,
  timeoutMs,
}: EventWait<Value>): Promise<Value | null> {
  let subscription: EventSubscription | undefined;
  const firstValue = new Promise<Value>((resolve) => {
    subscription = subscribe(resolve);
  });
  try {
    await trigger();
    return await rejectOnTimeout(firstValue, timeoutMs).catch(() => null);
  } finally {
    subscription?.remove();
  }
}

export function waitForTimeoutOrAbort(timeoutMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function stopWaiting(): void {
      clearTimeout(timer);
      signal?.removeEventListener("abort", stopWaiting);
      resolve();
    }
    const timer = setTimeout(stopWaiting, timeoutMs);
    signal?.addEventListener("abort", stopWaiting);
    if (signal?.aborted) stopWaiting();
  });
}
