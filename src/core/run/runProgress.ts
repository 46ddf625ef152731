import { MS_PER_SECOND } from '../duration';
import { clampNumber } from '../math';
import { getColorAt, listCuesAt } from './cueTimeline';
import {
  getCurrentStep,
  getStepDurationSec,
  getStepElapsedMs,
  getStepElapsedSec,
} from './runPosition';
import type { Run } from './runState';
import { getSequenceDurationSec, type Round } from '../timer/flattenTimer';

/** Above this count, the round indicator is one bar. */
const MAX_ROUND_SEGMENT_COUNT = 12;

export interface ProgressBarRange {
  segmentCount: number;
  /** The filled share of the bar, from 0 to 1, at the start and at the end of the current step. */
  startRatio: number;
  endRatio: number;
}

/** Returns the round to display, or `null` where progress counts steps. */
export const getDisplayedRound = (run: Run): Round | null =>
  run.timer.progressMode === 'rounds' ? getCurrentStep(run).round : null;

export const getDisplayedColor = (run: Run, nowMs: number): string =>
  getColorAt(getCurrentStep(run).step, getStepDurationSec(run), getStepElapsedSec(run, nowMs));

export const isCountdownRunning = (run: Run, nowMs: number): boolean => {
  const { step } = getCurrentStep(run);
  const cues = listCuesAt(step, getStepDurationSec(run), getStepElapsedSec(run, nowMs));
  return run.state.status === 'running' && cues.some((cue) => cue.type === 'countdown');
};

const getStepRemainingMs = (run: Run, nowMs: number): number =>
  Math.max(getStepDurationSec(run) * MS_PER_SECOND - getStepElapsedMs(run, nowMs), 0);

export const getStepElapsedRatio = (run: Run, nowMs: number): number =>
  1 - getStepRemainingMs(run, nowMs) / (getStepDurationSec(run) * MS_PER_SECOND);

/** Returns the large figure on the Run screen: the time left, or an untimed step's time so far. */
export const getDisplayedTimeSec = (run: Run, nowMs: number): number =>
  getCurrentStep(run).step.isManualAdvance
    ? getStepElapsedSec(run, nowMs)
    : Math.ceil(getStepRemainingMs(run, nowMs) / MS_PER_SECOND);

export const getTotalRemainingSec = (run: Run, nowMs: number): number => {
  const { startSec, step } = getCurrentStep(run);
  const laterStepsSec = getSequenceDurationSec(run.flatSteps) - startSec - step.durationSec;
  return laterStepsSec + Math.ceil(getStepRemainingMs(run, nowMs) / MS_PER_SECOND);
};

/** The bar spans the current set while rounds are displayed, and the whole run otherwise. */
export const getProgressBarRange = (run: Run): ProgressBarRange => {
  const { startSec, step } = getCurrentStep(run);
  const round = getDisplayedRound(run);

  const getRatioAt = (timeSec: number): number => {
    if (!round) return timeSec / getSequenceDurationSec(run.flatSteps);
    const roundRatio = (timeSec - round.startSec) / (round.endSec - round.startSec);
    return (round.roundNumber - 1 + clampNumber(roundRatio, 0, 1)) / round.roundCount;
  };

  return {
    segmentCount: round && round.roundCount <= MAX_ROUND_SEGMENT_COUNT ? round.roundCount : 1,
    startRatio: getRatioAt(startSec),
    endRatio: getRatioAt(startSec + step.durationSec),
  };
};
