import { z } from 'zod';

import { type Run, type RunState, runStateSchema } from './runState';
import { createRun } from './runTransitions';
import { idSchema, type Timer } from '../timer/timerSchema';

/** The `data` of every boundary notification. Its instants are epoch times. */
export const runSnapshotSchema = z.object({
  runId: idSchema,
  isMuted: z.boolean(),
  flatStepCount: z.int(),
  state: runStateSchema,
});

export type RunSnapshot = z.infer<typeof runSnapshotSchema>;

/** The same instant on the run clock and on the wall clock. */
export interface ClockReading {
  nowMs: number;
  epochMs: number;
}

export const convertToEpochMs = (runClockMs: number, { nowMs, epochMs }: ClockReading): number =>
  runClockMs + epochMs - nowMs;

const shiftInstants = (state: RunState, offsetMs: number): RunState => ({
  ...state,
  runStartedAt: state.runStartedAt + offsetMs,
  stepStartedAt: state.stepStartedAt + offsetMs,
});

export const createRunSnapshot = (run: Run, { nowMs, epochMs }: ClockReading): RunSnapshot => ({
  runId: run.id,
  isMuted: run.isMuted,
  flatStepCount: run.flatSteps.length,
  state: shiftInstants(run.state, epochMs - nowMs),
});

/** Rebuilds the run on this process's clock, or returns `undefined` if `timer` does not fit it. */
export const restoreRun = (
  { runId, isMuted, flatStepCount, state }: RunSnapshot,
  timer: Timer,
  { nowMs, epochMs }: ClockReading,
): Run | undefined => {
  const run = createRun(runId, timer);
  const isRestorable =
    state.status === 'running' &&
    flatStepCount === run.flatSteps.length &&
    state.flatIndex < flatStepCount;
  if (!isRestorable) return undefined;

  // If the wall clock was set back, the step restarts rather than starting in the future.
  const offsetMs = nowMs - Math.max(epochMs, state.stepStartedAt);
  return { ...run, isMuted, state: shiftInstants(state, offsetMs) };
};
