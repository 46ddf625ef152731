import { MS_PER_SECOND } from '../duration';
import { sumValues } from '../math';
import type { Session } from './sessionSchema';
import { isRunCompleted } from '../run/runPosition';
import { type ClockReading, convertToEpochMs } from '../run/runSnapshot';
import type { Run } from '../run/runState';
import { type ColorSegment, MAX_SEQUENCE_SEGMENT_COUNT } from '../timer/colorSegments';
import type { NumberedStep } from '../timer/flattenTimer';
import { getTimerTotals, listColorTotals } from '../timer/timerTotals';

const roundToSeconds = (durationMs: number): number => Math.round(durationMs / MS_PER_SECOND);

/** Lists the steps that `run` passed, followed by the part that it ran of the step where it stopped. */
const listReachedSegments = ({ flatSteps, state }: Run): ColorSegment[] =>
  flatSteps.slice(0, state.flatIndex + 1).map(({ step }, index) => ({
    color: step.color,
    durationSec:
      index < state.flatIndex
        ? step.durationSec
        : Math.min(roundToSeconds(state.pausedElapsedMs), step.durationSec),
  }));

/** Summarizes a finished `run`. `formatStepNames` labels the steps that share a color. */
export const createSession = (
  run: Run,
  clockReading: ClockReading,
  formatStepNames: (steps: NumberedStep[]) => string,
): Session => {
  const { timer, flatSteps } = run;
  const { flatIndex, elapsedMsByColor, runStartedAt, stepStartedAt: runEndedAt } = run.state;
  const totals = getTimerTotals(timer);
  const elapsedMs = sumValues(Object.values(elapsedMsByColor), (colorMs) => colorMs);

  const stoppedStep = flatSteps[flatIndex];
  const reachedSec = stoppedStep?.startSec ?? totals.durationSec;
  const completedRounds = new Set(
    flatSteps.map(({ round }) => round).filter((round) => round && round.endSec <= reachedSec),
  );

  const colorTimes = listColorTotals(timer)
    .map(({ color, steps }) => ({
      color,
      label: formatStepNames(steps),
      durationSec: roundToSeconds(elapsedMsByColor[color] ?? 0),
    }))
    .filter(({ durationSec }) => durationSec > 0);
  const reachedSegments = listReachedSegments(run);
  const segments = flatSteps.length <= MAX_SEQUENCE_SEGMENT_COUNT ? reachedSegments : colorTimes;

  return {
    id: run.id,
    timerId: timer.id,
    timerName: timer.name,
    outcome: isRunCompleted(run) ? 'completed' : 'stopped',
    startedAt: new Date(convertToEpochMs(runStartedAt, clockReading)).toISOString(),
    endedAt: new Date(convertToEpochMs(runEndedAt, clockReading)).toISOString(),
    elapsedSec: roundToSeconds(elapsedMs),
    pausedSec: roundToSeconds(runEndedAt - runStartedAt - elapsedMs),
    stepCount: totals.stepCount,
    completedStepCount: flatIndex,
    roundCount: totals.roundCount,
    completedRoundCount: completedRounds.size,
    wasStoppedInRound: (stoppedStep?.round?.endSec ?? 0) > reachedSec,
    colorTimes,
    segments: segments.map(({ color, durationSec }) => [color, durationSec]),
    remainingSec: totals.durationSec - sumValues(reachedSegments, ({ durationSec }) => durationSec),
  };
};
