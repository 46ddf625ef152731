import { MS_PER_SECOND } from '../duration';
import type { Run } from './runState';
import type { FlatStep } from '../timer/flattenTimer';

export const isRunCompleted = ({ state, flatSteps }: Run): boolean =>
  state.flatIndex === flatSteps.length;

export const getCurrentStep = ({ state, flatSteps }: Run): FlatStep => {
  const flatStep = flatSteps[state.flatIndex];
  if (!flatStep) {
    throw new RangeError(`flatIndex ${state.flatIndex} is outside ${flatSteps.length} flat steps`);
  }
  return flatStep;
};

export const findNextStep = ({ state, flatSteps }: Run): FlatStep | undefined =>
  flatSteps[state.flatIndex + 1];

export const getStepElapsedMs = ({ state }: Run, nowMs: number): number =>
  state.status === 'paused' ? state.pausedElapsedMs : nowMs - state.stepStartedAt;

export const getStepElapsedSec = (run: Run, nowMs: number): number =>
  Math.floor(getStepElapsedMs(run, nowMs) / MS_PER_SECOND);

/** Returns the current step's length with its ±10 s adjustments, or an untimed step's estimate. */
export const getStepDurationSec = (run: Run): number =>
  getCurrentStep(run).step.durationSec + run.state.stepExtensionMs / MS_PER_SECOND;

/** Returns when the current step runs out: `Infinity` if it is untimed or is not running. */
export const getStepDeadlineMs = (run: Run): number =>
  run.state.status !== 'running' || getCurrentStep(run).step.isManualAdvance
    ? Infinity
    : run.state.stepStartedAt + getStepDurationSec(run) * MS_PER_SECOND;

/** Returns when the current step reaches its next whole second. All cues fall on whole seconds. */
export const getNextSecondMs = (run: Run, nowMs: number): number =>
  run.state.stepStartedAt + (getStepElapsedSec(run, nowMs) + 1) * MS_PER_SECOND;
