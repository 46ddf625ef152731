import { createStore } from 'zustand';

import type { Connectivity } from '@/services/connectivity';

/** Starts online, so that the fake draft client works on a computer without a network. */
export const createBrowserConnectivity = (): Connectivity => {
  const onlineStore = createStore<boolean>(() => true);
  window.addEventListener('online', () => onlineStore.setState(true));
  window.addEventListener('offline', () => onlineStore.setState(false));
  return {
    subscribe: (listener) => {
      listener(onlineStore.getState());
      return onlineStore.subscribe((isOnline) => listener(isOnline));
    },
  };
};
