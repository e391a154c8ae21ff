import { useEffect, useState } from "react";

import { useServices } from "./app-context";

/** The network state that the device reports. Use it for wording, never to refuse an attempt. */
export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);
  return isOnline;
}
