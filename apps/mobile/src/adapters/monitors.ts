import type { ForegroundMonitor, NetworkMonitor } from "@rockhead/client-core/platform";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // Not isInternetReachable: it is false on a site network that reaches only the server.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};

export const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
