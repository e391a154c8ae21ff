import type { ForegroundMonitor, NetworkMonitor, Unsubscribe } from "../platform";

export interface DeviceMonitors {
  readonly networkMonitor: NetworkMonitor;
  readonly foregroundMonitor: ForegroundMonitor;
}

/** Calls `listener` when the network returns or the app returns to the foreground. */
export function subscribeToResume(monitors: DeviceMonitors, listener: () => void): Unsubscribe {
  const subscriptions = [
    subscribeToRisingEdge(monitors.networkMonitor, listener),
    subscribeToRisingEdge(monitors.foregroundMonitor, listener),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` when the state of `monitor` changes from false to true. */
export function subscribeToRisingEdge(
  monitor: NetworkMonitor | ForegroundMonitor,
  listener: () => void,
): Unsubscribe {
  let previousState = true;
  return monitor.subscribe((state) => {
    if (state && !previousState) listener();
    previousState = state;
  });
}
