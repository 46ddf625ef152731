import { getDisplayedTimeSec } from '@/core/run/runProgress';
import { createRunSnapshot, restoreRun } from '@/core/run/runSnapshot';

import { buildIntervalTimer, buildTimer } from '../../../helpers/builders';
import { buildRunAt } from '../../../helpers/runs';

const TIMER = buildIntervalTimer();
// Taken 2 s into a 20 s step.
const SNAPSHOT = createRunSnapshot(buildRunAt(TIMER, 12_000), {
  nowMs: 12_000,
  epochMs: 1_000_000,
});

it("restores the position on another process's clock", () => {
  const run = restoreRun(SNAPSHOT, TIMER, { nowMs: 300, epochMs: 1_005_000 });

  expect(getDisplayedTimeSec(run, 300)).toBe(13);
});

it('restarts the step if the wall clock was set back before its start', () => {
  const run = restoreRun(SNAPSHOT, TIMER, { nowMs: 300, epochMs: 500_000 });

  expect(getDisplayedTimeSec(run, 300)).toBe(20);
});

it('refuses a timer with another step count', () => {
  expect(restoreRun(SNAPSHOT, buildTimer(), { nowMs: 0, epochMs: 1_000_000 })).toBeUndefined();
});
