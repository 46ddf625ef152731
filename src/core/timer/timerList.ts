import { createTextMatcher } from '../text';
import { listSteps } from './timerItems';
import type { Timer } from './timerSchema';

const getLastActivityMs = ({ createdAt, lastRunAt }: Timer): number =>
  Math.max(Date.parse(createdAt), Date.parse(lastRunAt ?? createdAt));

/** Sorts favorites first, then by the later of `lastRunAt` and `createdAt`, newest first. */
export const sortTimers = (timers: readonly Timer[]): Timer[] =>
  timers
    .map((timer) => ({ timer, lastActivityMs: getLastActivityMs(timer) }))
    .sort(
      (first, second) =>
        Number(second.timer.isFavorite) - Number(first.timer.isFavorite) ||
        second.lastActivityMs - first.lastActivityMs,
    )
    .map(({ timer }) => timer);

/** Keeps the timers whose name or one of whose step labels contains `query`. */
export const searchTimers = (timers: readonly Timer[], query: string): Timer[] => {
  const isMatch = createTextMatcher(query);
  return timers.filter(
    (timer) => isMatch(timer.name) || listSteps(timer.items).some((step) => isMatch(step.label)),
  );
};
