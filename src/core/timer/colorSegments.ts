import { sumValues } from '../math';
import { flattenTimer } from './flattenTimer';
import type { TimerSequence } from './timerSchema';
import { getTimerTotals, listColorTotals } from './timerTotals';

export interface ColorSegment {
  color: string;
  durationSec: number;
}

/** Above this count, the segments of a strip or ring are too thin to read. */
export const MAX_SEQUENCE_SEGMENT_COUNT = 36;

/** Returns the segments of a strip or ring: the run sequence, or time by color if it is long. */
export const listColorSegments = (timer: TimerSequence): ColorSegment[] => {
  const isSequenceReadable = getTimerTotals(timer).stepCount <= MAX_SEQUENCE_SEGMENT_COUNT;
  const segments: ColorSegment[] = isSequenceReadable
    ? flattenTimer(timer).map(({ step }) => step)
    : listColorTotals(timer);
  return segments.map(({ color, durationSec }) => ({ color, durationSec }));
};

export interface ColorRange {
  color: string;
  /** Shares of the total duration, from 0 to 1. */
  startRatio: number;
  endRatio: number;
}

export const listColorRanges = (segments: readonly ColorSegment[]): ColorRange[] => {
  const totalSec = sumValues(segments, ({ durationSec }) => durationSec);
  let elapsedSec = 0;
  return segments
    .filter(({ durationSec }) => durationSec > 0)
    .map(({ color, durationSec }) => {
      const startRatio = elapsedSec / totalSec;
      elapsedSec += durationSec;
      return { color, startRatio, endRatio: elapsedSec / totalSec };
    });
};
