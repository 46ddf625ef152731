import { flattenTimer } from '@/core/timer/flattenTimer';

import { buildGroup, buildIntervalTimer, buildStep, buildTimer } from '../../../helpers/builders';

const listDurations = (timer) => flattenTimer(timer).map(({ step }) => step.durationSec);

it('expands a group into its rounds, in order', () => {
  expect(listDurations(buildIntervalTimer())).toEqual([10, 20, 10, 20, 10, 20, 10]);
});

it('drops the last flattened step when skipFinalStep is true', () => {
  expect(listDurations(buildIntervalTimer({ skipFinalStep: true }))).toEqual([
    10, 20, 10, 20, 10, 20,
  ]);
});

it.each([
  ['a step', buildStep()],
  ['a group', buildGroup({ repeat: 1, steps: [buildStep()] })],
])('keeps a sequence of one step from %s when skipFinalStep is true', (_description, item) => {
  expect(listDurations(buildTimer({ items: [item], skipFinalStep: true }))).toEqual([20]);
});

it("drops a group's last step before the item that follows it", () => {
  const items = [buildGroup({ repeat: 2, skipFinalStep: true }), buildStep({ durationSec: 60 })];

  expect(listDurations(buildTimer({ items }))).toEqual([20, 10, 20, 60]);
});

it("ignores a group's skip when the group has one step", () => {
  const group = buildGroup({ repeat: 2, skipFinalStep: true, steps: [buildStep()] });

  expect(listDurations(buildTimer({ items: [group] }))).toEqual([20, 20]);
});

it("does not add the timer's skip to the last group's skip", () => {
  const group = buildGroup({ repeat: 2, skipFinalStep: true });

  expect(listDurations(buildTimer({ items: [group], skipFinalStep: true }))).toEqual([20, 10, 20]);
});

it("applies the group's skip in each set, with a rest only between sets", () => {
  const group = buildGroup({
    repeat: 2,
    skipFinalStep: true,
    numberOfSets: 2,
    restBetweenSetsSec: 99,
  });

  expect(listDurations(buildTimer({ items: [group] }))).toEqual([20, 10, 20, 99, 20, 10, 20]);
});

it('generates a teal set rest that starts with the gong', () => {
  const group = buildGroup({ repeat: 1, numberOfSets: 2, restBetweenSetsSec: 99 });

  expect(flattenTimer(buildTimer({ items: [group] }))[2].step).toMatchObject({
    color: '#2CC7B5',
    cues: [{ soundId: 'gong', anchor: 'start', offsetSec: 0 }],
  });
});

it('does not count a round that the skip empties', () => {
  const timer = buildTimer({ items: [buildGroup({ steps: [buildStep()] })], skipFinalStep: true });

  expect(flattenTimer(timer).map(({ round }) => round.roundCount)).toEqual([2, 2]);
});

it('does not count a set that the skip empties', () => {
  const group = buildGroup({ repeat: 1, numberOfSets: 3, steps: [buildStep()] });
  const timer = buildTimer({ items: [group], skipFinalStep: true });

  expect(flattenTimer(timer).map(({ round }) => round.setCount)).toEqual([2, 2]);
});
