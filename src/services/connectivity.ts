import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { AppLifecycle, Unsubscribe } from './appLifecycle';
import { ignoreFailure } from './ignoreFailure';

export interface Connectivity {
  /** Reports the current state, then each change. An unknown state counts as online. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export const createConnectivity = (appLifecycle: AppLifecycle): Connectivity => ({
  subscribe: (listener) => {
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    const readState = (): void => {
      void ignoreFailure(() => getNetworkStateAsync().then(reportState));
    };

    readState();
    const networkSubscription = addNetworkStateListener(reportState);
    // A suspended app misses network events.
    const unsubscribeFromLifecycle = appLifecycle.subscribe((isActive) => {
      if (isActive) readState();
    });
    return () => {
      networkSubscription.remove();
      unsubscribeFromLifecycle();
    };
  },
});
