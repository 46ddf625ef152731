import { getStepDeadlineMs } from './runPosition';
import type { Run } from './runState';
import { completeStep } from './runTransitions';

export interface UpcomingBoundary {
  /** The run just after the boundary. `state.stepStartedAt` is the boundary's time. */
  run: Run;
  /** True if the boundaries that follow this one were omitted to respect the limit. */
  isBeforeGap: boolean;
}

/**
 * Lists at most `limit` boundaries, nearest first. The list ends at the finish or at the start of
 * an untimed step, and that boundary is always included.
 */
export const listUpcomingBoundaries = (run: Run, limit: number): UpcomingBoundary[] => {
  const boundaries: UpcomingBoundary[] = [];
  let futureRun = run;
  let hasGap = false;

  while (Number.isFinite(getStepDeadlineMs(futureRun))) {
    futureRun = completeStep(futureRun);
    if (boundaries.length === limit) {
      boundaries.pop();
      hasGap = true;
    }
    boundaries.push({ run: futureRun, isBeforeGap: false });
  }

  const boundaryBeforeLast = boundaries.at(-2);
  if (boundaryBeforeLast) boundaryBeforeLast.isBeforeGap = hasGap;
  return boundaries;
};
