import type { ForegroundMonitor, NetworkMonitor, Unsubscribe } from "../platform";

export interface DeviceMonitors {
  readonly networkMonitor: NetworkMonitor;
  readonly foregroundMonitor: ForegroundMonitor;
}

/** Calls `listener` when the network returns or the app enters the foreground. */
export function subscribeToResume(
  { networkMonitor, foregroundMonitor }: DeviceMonitors,
  listener: () => void,
): Unsubscribe {
  let wasOnline = true;
  const unsubscribeFromNetwork = networkMonitor.subscribe((isOnline) => {
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
  const unsubscribeFromForeground = foregroundMonitor.subscribe((isForeground) => {
    if (isForeground) listener();
  });
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
}
