import { AppState } from 'react-native';

export type Unsubscribe = () => void;

export interface AppLifecycle {
  isActive: () => boolean;
  /** `listener` can receive the same value twice in a row: iOS leaves `active` in two steps. */
  subscribe: (listener: (isActive: boolean) => void) => Unsubscribe;
}

export const appLifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export const waitUntilActive = async ({ isActive, subscribe }: AppLifecycle): Promise<void> => {
  if (isActive()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = subscribe((hasBecomeActive) => {
      if (!hasBecomeActive) return;
      unsubscribe();
      resolve();
    });
  });
};
