import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkMonitor } from "./networkMonitor";

export function createDeviceNetworkMonitor(): NetworkMonitor {
  return {
    subscribe(listener) {
      const reportState = ({ isConnected }: NetworkState) => listener(isConnected === true);
      void getNetworkStateAsync().then(reportState);
      const subscription = addNetworkStateListener(reportState);
      return () => subscription.remove();
    },
  };
}
