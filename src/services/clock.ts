import type { ClockReading } from '@/core/run/runSnapshot';

import type { AppLifecycle } from './appLifecycle';

export interface Clock {
  /** Whole milliseconds since an arbitrary origin. Counts device sleep and never decreases. */
  getNowMs: () => number;
  getEpochMs: () => number;
}

/**
 * `performance.now()` stops while the phone sleeps, and `Date.now()` jumps when the clock is set.
 * This clock follows the first while the app is active, and the larger of the two while it is not.
 */
export const createSleepAwareClock = (appLifecycle: AppLifecycle): Clock => {
  let nowMs = 0;
  let lastMonotonicMs = Math.round(performance.now());
  let lastEpochMs = Date.now();
  let wasActive = appLifecycle.isActive();

  const getNowMs = (): number => {
    const monotonicMs = Math.round(performance.now());
    const epochMs = Date.now();
    const monotonicDeltaMs = monotonicMs - lastMonotonicMs;
    const sleepMs = epochMs - lastEpochMs - monotonicDeltaMs;

    nowMs += monotonicDeltaMs;
    // The clocks round separately. Counting that 1 ms as sleep would add up to drift.
    if (!wasActive && sleepMs > 1) nowMs += sleepMs;
    lastMonotonicMs = monotonicMs;
    lastEpochMs = epochMs;
    return nowMs;
  };

  appLifecycle.subscribe((isActive) => {
    getNowMs();
    wasActive = isActive;
  });

  return { getNowMs, getEpochMs: () => Date.now() };
};

export const readClock = (clock: Clock): ClockReading => ({
  nowMs: clock.getNowMs(),
  epochMs: clock.getEpochMs(),
});

export const getIsoDateTime = (clock: Clock): string => new Date(clock.getEpochMs()).toISOString();
