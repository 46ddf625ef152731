import { DOUBLE_TAP_INTERVAL_MS, MS_PER_SECOND } from '../duration';
import {
  getCurrentStep,
  getStepDeadlineMs,
  getStepDurationSec,
  getStepElapsedMs,
} from './runPosition';
import type { Run, RunState } from './runState';
import { flattenTimer } from '../timer/flattenTimer';
import type { Timer } from '../timer/timerSchema';

/** A user command. `run` must be unfinished and already advanced to `nowMs`. */
export type RunTransition = (run: Run, nowMs: number) => Run;

export const ADJUSTMENT_SEC = 10;

const createIdleState = (timerId: string): RunState => ({
  timerId,
  status: 'idle',
  flatIndex: 0,
  runStartedAt: 0,
  stepStartedAt: 0,
  pausedElapsedMs: 0,
  stepExtensionMs: 0,
  elapsedMsByColor: {},
  previousStepDurationSec: null,
  lastSignaledSec: null,
});

export const updateRunState = (run: Run, changes: Partial<RunState>): Run => ({
  ...run,
  state: { ...run.state, ...changes },
});

/** Records the time spent in the current step, then starts the step at `flatIndex` at `atMs`. */
const enterStep = (run: Run, flatIndex: number, atMs: number): Run => {
  const { elapsedMsByColor, status } = run.state;
  const { color } = getCurrentStep(run).step;
  return updateRunState(run, {
    status: flatIndex === run.flatSteps.length ? 'finished' : status,
    flatIndex,
    stepStartedAt: atMs,
    pausedElapsedMs: 0,
    stepExtensionMs: 0,
    elapsedMsByColor: {
      ...elapsedMsByColor,
      [color]: (elapsedMsByColor[color] ?? 0) + getStepElapsedMs(run, atMs),
    },
    previousStepDurationSec: null,
    lastSignaledSec: null,
  });
};

export const createRun = (id: string, timer: Timer): Run => ({
  id,
  timer,
  flatSteps: flattenTimer(timer),
  state: createIdleState(timer.id),
  isMuted: false,
});

/** Starts `run` from its first step. Restart is the same transition. */
export const startRun: RunTransition = (run, nowMs) =>
  updateRunState(run, {
    ...createIdleState(run.timer.id),
    status: 'running',
    runStartedAt: nowMs,
    stepStartedAt: nowMs,
  });

/** Starts the next step at the deadline, not at a callback's time, so lateness never adds up. */
export const completeStep = (run: Run): Run =>
  updateRunState(enterStep(run, run.state.flatIndex + 1, getStepDeadlineMs(run)), {
    previousStepDurationSec: getStepDurationSec(run),
  });

export const advanceRun = (run: Run, nowMs: number): Run => {
  let advancedRun = run;
  while (getStepDeadlineMs(advancedRun) <= nowMs) advancedRun = completeStep(advancedRun);
  return advancedRun;
};

export const pauseRun: RunTransition = (run, nowMs) =>
  updateRunState(run, { status: 'paused', pausedElapsedMs: getStepElapsedMs(run, nowMs) });

export const resumeRun: RunTransition = (run, nowMs) =>
  updateRunState(run, {
    status: 'running',
    stepStartedAt: nowMs - getStepElapsedMs(run, nowMs),
    pausedElapsedMs: 0,
  });

export const skipStep: RunTransition = (run, nowMs) =>
  enterStep(run, run.state.flatIndex + 1, nowMs);

/** Ends an untimed step and starts the next one, even if the run was paused. */
export const continueRun: RunTransition = (run, nowMs) => {
  // Between two untimed steps, the second tap of a double tap would end the new step too.
  const isDoubleTap =
    run.state.status === 'running' && getStepElapsedMs(run, nowMs) < DOUBLE_TAP_INTERVAL_MS;
  return isDoubleTap ? run : skipStep(resumeRun(run, nowMs), nowMs);
};

/** Starts the previous step again, or the current one if it is the first. */
export const rewindStep: RunTransition = (run, nowMs) =>
  enterStep(run, Math.max(run.state.flatIndex - 1, 0), nowMs);

export const stopRun: RunTransition = (run, nowMs) =>
  updateRunState(enterStep(run, run.state.flatIndex, nowMs), {
    status: 'finished',
    pausedElapsedMs: getStepElapsedMs(run, nowMs),
  });

const adjustStep = (run: Run, nowMs: number, deltaSec: number): Run => {
  if (getCurrentStep(run).step.isManualAdvance) return run;
  const adjustedDurationMs = (getStepDurationSec(run) + deltaSec) * MS_PER_SECOND;
  if (adjustedDurationMs <= getStepElapsedMs(run, nowMs)) return skipStep(run, nowMs);
  return updateRunState(run, {
    stepExtensionMs: run.state.stepExtensionMs + deltaSec * MS_PER_SECOND,
  });
};

export const extendStep: RunTransition = (run, nowMs) => adjustStep(run, nowMs, ADJUSTMENT_SEC);

export const shortenStep: RunTransition = (run, nowMs) => adjustStep(run, nowMs, -ADJUSTMENT_SEC);

export const toggleMute: RunTransition = (run) => ({ ...run, isMuted: !run.isMuted });
