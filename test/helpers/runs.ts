import { advanceRun, createRun, startRun } from '@/core/run/runTransitions';

/** Starts `timer` at time 0 and advances it to `nowMs`. */
export const buildRunAt = (timer, nowMs = 0) =>
  advanceRun(startRun(createRun('run-id', timer), 0), nowMs);
