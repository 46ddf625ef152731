import { QUICK_TIMER_ID } from '@/core/timer/quickTimer';
import type { Timer } from '@/core/timer/timerSchema';
import { useSettings } from '@/data/settingsQueries';
import { useTimers } from '@/data/timerQueries';

import { useTimerFactory } from './useTimerFactory';

/** Returns a function that resolves a run's `timerId` to a stored timer or the Quick timer. */
export const useTimerLookup = (): ((timerId: string) => Timer | undefined) => {
  const timers = useTimers();
  const { quickTimer } = useSettings();
  const { createQuickTimer } = useTimerFactory();
  return (timerId) =>
    timerId === QUICK_TIMER_ID
      ? createQuickTimer(quickTimer)
      : timers.find(({ id }) => id === timerId);
};
