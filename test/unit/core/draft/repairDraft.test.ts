import { repairDraft } from '@/core/draft/repairDraft';

import {
  buildCountdownCue,
  buildCue,
  buildGroup,
  buildLongestTimer,
  buildStep,
  buildSteps,
  buildTimer,
} from '../../../helpers/builders';

const repairItems = (items) => {
  const { definition, wasAdjusted } = repairDraft(buildTimer({ items }));
  return { items: definition.items, wasAdjusted };
};

/** Repairs `cues` in a step of `durationSec`. */
const repairCues = (cues, durationSec = 20) => {
  const { items, wasAdjusted } = repairItems([buildStep({ durationSec, cues })]);
  return { cues: items[0].cues, wasAdjusted };
};

describe('repairDraft', () => {
  it('defaults the optional fields without reporting an adjustment', () => {
    const step = { kind: 'step', label: 'Work', durationSec: 40, color: '#D92D3A', cues: [] };
    const group = { kind: 'group', label: '', repeat: 5, steps: [step] };
    const timer = {
      name: 'Intervals',
      items: [group],
      skipFinalStep: true,
      progressMode: 'rounds',
    };

    expect(repairDraft(timer)).toEqual({
      definition: {
        ...timer,
        items: [
          {
            ...group,
            skipFinalStep: false,
            numberOfSets: 1,
            restBetweenSetsSec: 0,
            steps: [{ ...step, isManualAdvance: false }],
          },
        ],
      },
      wasAdjusted: false,
    });
  });

  it('keeps sets, the skip of a group and an untimed step', () => {
    const fields = { numberOfSets: 3, restBetweenSetsSec: 60, skipFinalStep: true };
    const group = buildGroup({
      ...fields,
      steps: [buildStep({ isManualAdvance: true }), buildStep()],
    });
    expect(repairItems([group])).toMatchObject({
      items: [{ ...fields, steps: [{ isManualAdvance: true }, { isManualAdvance: false }] }],
      wasAdjusted: false,
    });
  });

  it('removes ids and metadata', () => {
    expect(JSON.stringify(repairDraft(buildTimer()))).not.toMatch(/"(id|source|createdAt)"/);
  });

  it.each([
    [null],
    ['timer'],
    [[]],
    [{}],
    [{ items: [] }],
    [{ items: [null, { kind: 'step' }] }],
    [{ items: [{ kind: 'group', steps: [] }] }],
  ])('finds no usable step in %j', (value) => {
    expect(repairDraft(value)).toBeUndefined();
  });

  it.each([undefined, '  ', 7])('returns an empty name for the name %j', (name) => {
    expect(repairDraft(buildTimer({ name })).definition.name).toBe('');
  });

  it('truncates the name to 60 code points', () => {
    expect(repairDraft(buildTimer({ name: '🙂'.repeat(61) })).definition.name).toBe(
      '🙂'.repeat(60),
    );
  });

  it('counts steps if the rounds mode has no group', () => {
    expect(repairDraft(buildTimer({ progressMode: 'rounds' }))).toMatchObject({
      definition: { progressMode: 'steps' },
      wasAdjusted: false,
    });
  });
});

describe('repairDraft, for a step', () => {
  it.each([
    [0, 1],
    [-5, 1],
    [7.6, 8],
    [86_401, 86_400],
    [Infinity, 86_400],
  ])('adjusts a duration of %d to %d', (durationSec, expectedSec) => {
    expect(repairItems([buildStep({ durationSec })])).toMatchObject({
      items: [{ durationSec: expectedSec }],
      wasAdjusted: true,
    });
  });

  it.each([
    ['parses a numeric string', { durationSec: '45' }, { durationSec: 45 }],
    ['defaults an invalid color', { color: 'crimson' }, { color: '#64708A' }],
    ['keeps a color outside the palette', { color: '#abcdef' }, { color: '#ABCDEF' }],
    ['truncates a long label', { label: 'a'.repeat(41) }, { label: 'a'.repeat(40) }],
    ['infers a missing kind', { kind: undefined }, { kind: 'step' }],
  ])('%s without reporting an adjustment', (_name, fields, expectedFields) => {
    expect(repairItems([buildStep(fields)])).toMatchObject({
      items: [expectedFields],
      wasAdjusted: false,
    });
  });

  it('drops it if it has no duration', () => {
    const items = [buildStep({ durationSec: null }), buildStep({ label: 'Rest' })];
    expect(repairItems(items)).toMatchObject({ items: [{ label: 'Rest' }], wasAdjusted: true });
  });
});

describe('repairDraft, for a group', () => {
  it.each([
    [{ repeat: 100 }, { repeat: 99 }],
    [{ repeat: 'many' }, { repeat: 1 }],
    [{ numberOfSets: 21 }, { numberOfSets: 20 }],
    [{ numberOfSets: 2, restBetweenSetsSec: 3601 }, { restBetweenSetsSec: 3600 }],
  ])('adjusts %j to %j', (fields, expectedFields) => {
    expect(repairItems([buildGroup(fields)])).toMatchObject({
      items: [expectedFields],
      wasAdjusted: true,
    });
  });

  it.each([
    ['the rest of a single set', { restBetweenSetsSec: 3601 }, { restBetweenSetsSec: 0 }],
    [
      'the skip of a single step',
      { skipFinalStep: true, steps: buildSteps(1) },
      { skipFinalStep: false },
    ],
  ])('clears %s without reporting an adjustment', (_name, fields, expectedFields) => {
    expect(repairItems([buildGroup(fields)])).toMatchObject({
      items: [expectedFields],
      wasAdjusted: false,
    });
  });

  it('drops nested groups without descending into them', () => {
    let group = buildGroup();
    const step = buildStep();
    for (let depth = 0; depth < 100_000; depth++) group = { ...group, steps: [step, group] };
    expect(repairItems([group])).toMatchObject({
      items: [{ steps: [{ kind: 'step' }] }],
      wasAdjusted: true,
    });
  });
});

describe('repairDraft, for a cue', () => {
  it.each([
    { type: 'sound', soundId: 'bell', anchor: 'beforeEnd', offsetSec: 20 },
    { type: 'vibration', vibrationPattern: 'double' },
    { type: 'colorTransition', targetColor: '#12854F', offsetSec: 5 },
    { type: 'countdown', countdownSec: 3, anchor: 'beforeEnd', offsetSec: 0 },
  ])('keeps a valid $type cue', (fields) => {
    expect(repairCues([buildCue(fields)])).toMatchObject({ cues: [fields], wasAdjusted: false });
  });

  it.each([
    [{ type: 'sound', soundId: 'airhorn' }, { soundId: 'beep' }],
    [{ type: 'vibration', vibrationPattern: 'triple' }, { vibrationPattern: 'short' }],
  ])('defaults %j to %j', (fields, expectedFields) => {
    expect(repairCues([buildCue(fields)])).toMatchObject({
      cues: [expectedFields],
      wasAdjusted: false,
    });
  });

  it('clamps the offset to the step', () => {
    expect(repairCues([buildCue({ offsetSec: 21 })], 20)).toMatchObject({
      cues: [{ offsetSec: 20 }],
      wasAdjusted: true,
    });
  });

  it.each([
    [10, 20],
    [4, 4],
  ])('clamps a long countdown to %i s in a step of %i s', (expectedSec, durationSec) => {
    expect(repairCues([buildCountdownCue({ countdownSec: 15 })], durationSec)).toMatchObject({
      cues: [{ countdownSec: expectedSec }],
      wasAdjusted: true,
    });
  });

  it.each([
    { type: 'speech' },
    { anchor: 'middle' },
    { type: 'colorTransition', targetColor: 'green' },
    { type: 'countdown', countdownSec: null },
  ])('drops %j', (fields) => {
    expect(repairCues([buildCue(fields)])).toEqual({ cues: [], wasAdjusted: true });
  });

  it('keeps the first 10 cues of a step', () => {
    expect(repairCues(Array(11).fill(buildCue()))).toMatchObject({
      cues: { length: 10 },
      wasAdjusted: true,
    });
  });
});

describe('repairDraft, at the size limits', () => {
  it('accepts 200 items', () => {
    expect(repairItems(buildSteps(200)).wasAdjusted).toBe(false);
  });

  it('keeps the first 200 of a million items', () => {
    expect(repairItems(Array(1_000_000).fill(buildStep()))).toMatchObject({
      items: { length: 200 },
      wasAdjusted: true,
    });
  });

  it('counts a group and each of its steps as items', () => {
    const { items } = repairItems([buildGroup({ steps: buildSteps(200) }), buildStep()]);
    expect(items).toMatchObject([{ steps: { length: 199 } }]);
  });

  it('drops a group if none of its steps fits', () => {
    expect(repairItems([...buildSteps(199), buildGroup()]).items).toHaveLength(199);
  });

  it('accepts 5,000 flattened steps', () => {
    expect(repairDraft(buildLongestTimer()).wasAdjusted).toBe(false);
  });

  it('does not count a skipped final step', () => {
    const items = [...buildLongestTimer().items, buildStep()];
    expect(repairDraft(buildTimer({ items, skipFinalStep: true })).wasAdjusted).toBe(false);
  });

  it('removes sets first to fit 5,000 flattened steps', () => {
    const group = buildGroup({ repeat: 99, numberOfSets: 20, steps: buildSteps(10) });
    expect(repairItems([group])).toMatchObject({
      items: [{ repeat: 99, numberOfSets: 5 }],
      wasAdjusted: true,
    });
  });

  it('then removes rounds from the group that has the most', () => {
    const groups = [buildGroup({ repeat: 99, steps: buildSteps(100) }), buildGroup({ repeat: 3 })];
    expect(repairItems(groups).items).toMatchObject([{ repeat: 49 }, { repeat: 3 }]);
  });
});
