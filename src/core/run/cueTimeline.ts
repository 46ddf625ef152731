import type { Cue, Step } from '../timer/timerSchema';

// `durationSec` is the step's length for this pass. It differs from `step.durationSec` after ±10 s.

/** An untimed step has no known end, so its `beforeEnd` cues never fire. */
export const isCueApplicable = (cue: Cue, step: Step): boolean =>
  cue.anchor === 'start' || !step.isManualAdvance;

/** Returns the second of the step at which `cue` fires, or at which its countdown starts. */
export const getCueTimeSec = (cue: Cue, durationSec: number): number => {
  const timeSec = cue.anchor === 'start' ? cue.offsetSec : durationSec - cue.offsetSec;
  return cue.type === 'countdown'
    ? Math.min(timeSec, durationSec - (cue.countdownSec ?? 0))
    : timeSec;
};

/** Lists the cues that fire at `elapsedSec`. A countdown is listed at each of its ticks. */
export const listCuesAt = (step: Step, durationSec: number, elapsedSec: number): Cue[] =>
  step.cues.filter((cue) => {
    const firstSec = getCueTimeSec(cue, durationSec);
    const lengthSec = cue.type === 'countdown' ? (cue.countdownSec ?? 0) : 1;
    return (
      isCueApplicable(cue, step) && elapsedSec >= firstSec && elapsedSec < firstSec + lengthSec
    );
  });

/** Returns the target of the latest color transition up to `elapsedSec`, or the step's color. */
export const getColorAt = (step: Step, durationSec: number, elapsedSec: number): string => {
  const latestTransition = step.cues
    .filter((cue) => cue.type === 'colorTransition' && isCueApplicable(cue, step))
    .map((cue) => ({ color: cue.targetColor, timeSec: getCueTimeSec(cue, durationSec) }))
    .sort((first, second) => first.timeSec - second.timeSec)
    .findLast(({ timeSec }) => timeSec <= elapsedSec);
  return latestTransition?.color ?? step.color;
};
