import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createTaskQueue } from '@/core/taskQueue';

export interface ScreenWakeLock {
  acquireLock: () => Promise<void>;
  releaseLock: () => Promise<void>;
}

const KEEP_AWAKE_TAG = 'run';

export const createScreenWakeLock = (): ScreenWakeLock => {
  // A release that overtook its activation would leave the screen on.
  const enqueueTask = createTaskQueue();
  return {
    acquireLock: () => enqueueTask(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
    releaseLock: () => enqueueTask(() => deactivateKeepAwake(KEEP_AWAKE_TAG)),
  };
};
