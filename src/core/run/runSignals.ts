import { listCuesAt } from './cueTimeline';
import {
  getCurrentStep,
  getStepDurationSec,
  getStepElapsedSec,
  isRunCompleted,
} from './runPosition';
import type { Run } from './runState';
import { updateRunState } from './runTransitions';
import type { VibrationPattern } from '../timer/definitionSchema';
import { resolveSoundId, type SoundId } from '../timer/sounds';
import type { Cue } from '../timer/timerSchema';

const NEXT_STEP_NOTICE_LEAD_SEC = 7;
const NEXT_STEP_NOTICE_MIN_DURATION_SEC = 20;

/** The one sound and one vibration at the start of a step or at the end of the run. */
export interface BoundarySignal {
  kind: 'boundary';
  soundId: SoundId;
  vibrationPattern: VibrationPattern;
}

/** The cues of one second inside a step. */
export interface StepSignal {
  kind: 'step';
  soundIds: SoundId[];
  vibrationPattern: VibrationPattern | null;
  isTick: boolean;
  isNextStepNotice: boolean;
}

export type RunSignal = BoundarySignal | StepSignal;

const listSoundIds = (cues: readonly Cue[]): SoundId[] =>
  cues.filter((cue) => cue.type === 'sound').map((cue) => resolveSoundId(cue.soundId));

const findVibrationPattern = (cues: readonly Cue[]): VibrationPattern | null =>
  cues.find((cue) => cue.type === 'vibration')?.vibrationPattern ?? null;

const listPreviousStepEndCues = ({ state, flatSteps }: Run): Cue[] => {
  const previousStep = flatSteps[state.flatIndex - 1]?.step;
  const durationSec = state.previousStepDurationSec;
  return previousStep && durationSec ? listCuesAt(previousStep, durationSec, durationSec) : [];
};

/**
 * Resolves the boundary that `run` last crossed: the new step's cue at time 0, else the previous
 * step's cue at its very end, else the default. It replaces a countdown tick at time 0.
 */
export const getBoundarySignal = (run: Run): BoundarySignal => {
  const newStep = run.flatSteps[run.state.flatIndex]?.step;
  const startCues = newStep ? listCuesAt(newStep, getStepDurationSec(run), 0) : [];
  const cues = [...startCues, ...listPreviousStepEndCues(run)];
  return {
    kind: 'boundary',
    soundId: listSoundIds(cues)[0] ?? (newStep ? 'stepStart' : 'finish'),
    vibrationPattern: findVibrationPattern(cues) ?? 'short',
  };
};

const getStepSignal = (run: Run, elapsedSec: number): StepSignal => {
  const { step } = getCurrentStep(run);
  const durationSec = getStepDurationSec(run);
  const cues = listCuesAt(step, durationSec, elapsedSec);
  return {
    kind: 'step',
    soundIds: listSoundIds(cues),
    vibrationPattern: findVibrationPattern(cues),
    isTick: cues.some((cue) => cue.type === 'countdown'),
    isNextStepNotice:
      !step.isManualAdvance &&
      durationSec >= NEXT_STEP_NOTICE_MIN_DURATION_SEC &&
      elapsedSec === durationSec - NEXT_STEP_NOTICE_LEAD_SEC,
  };
};

/**
 * Returns the signal of the current second, unless it was already handled. Every earlier second
 * is at least 1 s old, so a stall drops its cues instead of playing them in a burst.
 */
export const findDueSignal = (run: Run, nowMs: number): RunSignal | undefined => {
  const elapsedSec = getStepElapsedSec(run, nowMs);
  if (elapsedSec === run.state.lastSignaledSec) return undefined;
  if (isRunCompleted(run)) return elapsedSec === 0 ? getBoundarySignal(run) : undefined;
  if (run.state.status !== 'running') return undefined;
  return elapsedSec === 0 ? getBoundarySignal(run) : getStepSignal(run, elapsedSec);
};

export const markSignalHandled = (run: Run, nowMs: number): Run =>
  updateRunState(run, { lastSignaledSec: getStepElapsedSec(run, nowMs) });
