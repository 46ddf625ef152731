import { listUpcomingBoundaries } from '@/core/run/upcomingBoundaries';

import { buildStep, buildSteps, buildTimer } from '../../../helpers/builders';
import { buildRunAt } from '../../../helpers/runs';

const RUN = buildRunAt(buildTimer({ items: buildSteps(5, { durationSec: 10 }) }));

const listTimesSec = (boundaries) => boundaries.map(({ run }) => run.state.stepStartedAt / 1000);

it('lists every boundary up to the finish, nearest first', () => {
  expect(listTimesSec(listUpcomingBoundaries(RUN, 5))).toEqual([10, 20, 30, 40, 50]);
});

it('keeps a slot for the finish when the boundaries exceed the limit', () => {
  expect(listTimesSec(listUpcomingBoundaries(RUN, 3))).toEqual([10, 20, 50]);
});

it.each([
  [3, [false, true, false]],
  [5, [false, false, false, false, false]],
])('marks the last boundary before a gap with a limit of %i', (limit, expectedFlags) => {
  expect(listUpcomingBoundaries(RUN, limit).map(({ isBeforeGap }) => isBeforeGap)).toEqual(
    expectedFlags,
  );
});

it('ends at the start of an untimed step', () => {
  const items = [buildStep(), buildStep({ isManualAdvance: true }), buildStep()];

  expect(listTimesSec(listUpcomingBoundaries(buildRunAt(buildTimer({ items })), 5))).toEqual([20]);
});
