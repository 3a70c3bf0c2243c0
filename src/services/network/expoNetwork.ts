import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './Network';

// An unknown state counts as online: a request then finds out.
const isOnline = (state: NetworkState): boolean => state.isConnected !== false;

export function createExpoNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isObserving = false;
  return {
    isOnline: async () => isOnline(await getNetworkStateAsync()),
    subscribe(listener) {
      // iOS cannot restart its monitor after the last listener is removed, so this one stays.
      if (!isObserving) {
        addNetworkStateListener((state) => listeners.forEach((notify) => notify(isOnline(state))));
        isObserving = true;
      }
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
