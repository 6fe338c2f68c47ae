import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkStatus } from '../../ports/system/networkStatus';

function isStateOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isInternetReachable ?? isConnected ?? false;
}

export function createExpoNetworkStatus(): NetworkStatus {
  return {
    isOnline: async () => isStateOnline(await getNetworkStateAsync()),
    subscribeToChanges(onChange) {
      const subscription = addNetworkStateListener((state) => onChange(isStateOnline(state)));
      return () => subscription.remove();
    },
  };
}
