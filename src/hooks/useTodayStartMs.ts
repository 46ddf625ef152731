import { useSyncExternalStore } from 'react';

import { getDayStartMs } from '@/core/history/sessionCalendar';
import { useServices } from '@/services/services';

/** Returns local midnight, and renders again if the app returns on another day. */
export const useTodayStartMs = (): number => {
  const { appLifecycle, clock } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, () => getDayStartMs(clock.getEpochMs()));
};
