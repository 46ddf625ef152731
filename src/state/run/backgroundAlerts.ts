import type { Run } from '@/core/run/runState';
import { createTaskQueue } from '@/core/taskQueue';
import { ignoreFailure } from '@/services/ignoreFailure';

import { listBoundaryNotifications } from './boundaryNotifications';
import type { RunEnvironment } from './runEnvironment';

export interface BackgroundAlerts {
  /** Does nothing if a batch is already scheduled. */
  scheduleAlerts: (run: Run) => void;
  /** Does nothing if no batch is scheduled, which preserves a killed process's snapshot. */
  clearAlerts: () => void;
  /** True while notifications signal the boundaries, so the app must not. */
  isSignalingBoundaries: () => boolean;
}

export const createBackgroundAlerts = (environment: RunEnvironment): BackgroundAlerts => {
  const { notificationScheduler } = environment.services;
  // The queue makes a clear wait for scheduling that is in flight. It uses no timeout, because
  // Android fires none in the background.
  const enqueueTask = createTaskQueue();
  let isScheduled = false;
  let hasPermission = true;

  const refreshPermission = async (): Promise<void> => {
    hasPermission = (await notificationScheduler.getPermission()) === 'granted';
  };

  return {
    scheduleAlerts: (run) => {
      if (isScheduled) return;
      isScheduled = true;
      const notifications = listBoundaryNotifications(run, environment);
      void ignoreFailure(() =>
        enqueueTask(() => notificationScheduler.scheduleNotifications(notifications)),
      );
      void ignoreFailure(refreshPermission);
    },
    clearAlerts: () => {
      if (!isScheduled) return;
      isScheduled = false;
      void ignoreFailure(() => enqueueTask(notificationScheduler.clearNotifications));
    },
    isSignalingBoundaries: () => isScheduled && hasPermission,
  };
};
