import * as fc from 'fast-check';

import { listColorSegments } from '@/core/timer/colorSegments';
import { flattenTimer, getSequenceDurationSec } from '@/core/timer/flattenTimer';
import { getTimerTotals, listColorTotals } from '@/core/timer/timerTotals';

import { PROPERTY_OPTIONS, timerArbitrary } from '../../../helpers/arbitraries';
import { buildGroup, buildIntervalTimer, buildTimer } from '../../../helpers/builders';

it('agrees with the flattened sequence for any timer', () => {
  const property = fc.property(timerArbitrary, (timer) => {
    const flatSteps = flattenTimer(timer);

    expect(getTimerTotals(timer)).toEqual({
      durationSec: getSequenceDurationSec(flatSteps),
      stepCount: flatSteps.length,
      roundCount: new Set(flatSteps.map(({ round }) => round).filter(Boolean)).size,
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('sums time by color after the skip', () => {
  expect(listColorTotals(buildIntervalTimer({ skipFinalStep: true }))).toMatchObject([
    { color: '#FFC83D', durationSec: 10 },
    { color: '#D92D3A', durationSec: 60 },
    { color: '#2563EB', durationSec: 20 },
  ]);
});

it.each([
  [18, 36],
  [19, 2],
])('draws %i rounds of two steps as %i segments', (repeat, segmentCount) => {
  expect(listColorSegments(buildTimer({ items: [buildGroup({ repeat })] }))).toHaveLength(
    segmentCount,
  );
});
