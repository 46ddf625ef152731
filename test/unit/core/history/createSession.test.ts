import { createSession } from '@/core/history/createSession';
import { advanceRun, pauseRun, resumeRun, skipStep, stopRun } from '@/core/run/runTransitions';

import { buildIntervalTimer, buildLongestTimer } from '../../../helpers/builders';
import { buildRunAt } from '../../../helpers/runs';

const TIMER = buildIntervalTimer();
const LONG_AFTER_THE_END_MS = 1e9;

const summarizeRun = (run) =>
  createSession(
    advanceRun(run, LONG_AFTER_THE_END_MS),
    { nowMs: 0, epochMs: Date.parse('2027-01-09T12:00:00Z') },
    ([{ step }]) => step.label,
  );

it('ends at the last deadline, not when the app noticed it', () => {
  expect(summarizeRun(buildRunAt(TIMER))).toMatchObject({
    outcome: 'completed',
    endedAt: '2027-01-09T12:01:40.000Z',
    elapsedSec: 100,
  });
});

it('counts a pause apart from the elapsed time', () => {
  const run = resumeRun(pauseRun(buildRunAt(TIMER), 4000), 28_000);

  expect(summarizeRun(run)).toMatchObject({ elapsedSec: 100, pausedSec: 24 });
});

it('leaves skipped time out of the elapsed time', () => {
  expect(summarizeRun(skipStep(buildRunAt(TIMER), 4000)).elapsedSec).toBe(94);
});

it('records how far a stopped run got', () => {
  expect(summarizeRun(stopRun(buildRunAt(TIMER, 45_000), 45_000))).toMatchObject({
    outcome: 'stopped',
    completedStepCount: 3,
    completedRoundCount: 1,
    wasStoppedInRound: true,
    remainingSec: 55,
  });
});

it('records the time really run in each color', () => {
  expect(summarizeRun(stopRun(buildRunAt(TIMER, 15_000), 15_000)).colorTimes).toEqual([
    { color: '#FFC83D', label: 'Prep', durationSec: 10 },
    { color: '#D92D3A', label: 'Work', durationSec: 5 },
  ]);
});

it('stays small for a 5,000-step timer', () => {
  expect(JSON.stringify(summarizeRun(buildRunAt(buildLongestTimer()))).length).toBeLessThan(500);
});
