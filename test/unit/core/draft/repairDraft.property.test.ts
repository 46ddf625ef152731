import * as fc from 'fast-check';

import { repairDraft } from '@/core/draft/repairDraft';
import { createTimer } from '@/core/timer/createTimer';
import {
  CUE_ANCHORS,
  CUE_TYPES,
  PROGRESS_MODES,
  VIBRATION_PATTERNS,
} from '@/core/timer/definitionSchema';
import { CUE_SOUND_IDS } from '@/core/timer/sounds';
import { validateTimer } from '@/core/timer/validateTimer';

import { buildCreationContext, buildGroup, buildSteps } from '../../../helpers/builders';

const SEED = 20_270_109;

/** Generates records in which about one field in eight is missing or arbitrary JSON. */
const createCorruptedRecord = (fields) => {
  const invalidValue = fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined });
  const corruptedFields = Object.entries(fields).map(([name, arbitrary]) => [
    name,
    fc.oneof({ arbitrary, weight: 7 }, { arbitrary: invalidValue, weight: 1 }),
  ]);
  return fc.record(Object.fromEntries(corruptedFields));
};

const anyText = fc.string({
  unit: fc.constantFrom('a', ' ', '🙂', '\ud83d'),
  maxLength: 90,
  size: 'max',
});
const anyNumber = fc.oneof(fc.integer({ min: -2, max: 120 }), fc.integer(), fc.double());
const anyColor = fc.constantFrom('#D92D3A', '#abcdef', '#FFF', 'red');

const corruptedCue = createCorruptedRecord({
  type: fc.constantFrom(...CUE_TYPES),
  anchor: fc.constantFrom(...CUE_ANCHORS),
  offsetSec: anyNumber,
  soundId: fc.constantFrom(...CUE_SOUND_IDS),
  vibrationPattern: fc.constantFrom(...VIBRATION_PATTERNS),
  targetColor: anyColor,
  countdownSec: anyNumber,
});

const corruptedStep = createCorruptedRecord({
  kind: fc.constant('step'),
  label: anyText,
  durationSec: anyNumber,
  color: anyColor,
  isManualAdvance: fc.boolean(),
  cues: fc.array(corruptedCue, { maxLength: 12, size: 'max' }),
});

const corruptedGroup = createCorruptedRecord({
  kind: fc.constant('group'),
  label: anyText,
  repeat: anyNumber,
  skipFinalStep: fc.boolean(),
  numberOfSets: anyNumber,
  restBetweenSetsSec: anyNumber,
  steps: fc.array(corruptedStep, { maxLength: 4 }),
});

const largeGroup = fc
  .record({
    repeat: fc.nat(120),
    numberOfSets: fc.nat(25),
    restBetweenSetsSec: fc.nat(1),
    skipFinalStep: fc.boolean(),
    steps: fc.nat(220).map((stepCount) => buildSteps(stepCount)),
  })
  .map(buildGroup);

const createCorruptedTimer = (anyGroup) =>
  createCorruptedRecord({
    name: anyText,
    items: fc.array(fc.oneof(corruptedStep, anyGroup), { minLength: 1, maxLength: 5 }),
    skipFinalStep: fc.boolean(),
    progressMode: fc.constantFrom(...PROGRESS_MODES),
  });

/** Lists the issues that Save would report. A rejected draft never reaches Save. */
const listSaveIssues = (draft) => {
  if (!draft) return [];
  const definition = { ...draft.definition, name: draft.definition.name || 'New timer' };
  return validateTimer(createTimer(definition, 'ai', buildCreationContext())).error ?? [];
};

describe('repairDraft', () => {
  it.each([
    ['any JSON value', fc.jsonValue()],
    ['any JSON items', fc.record({ items: fc.array(fc.jsonValue()) })],
    ['a timer with corrupted fields', createCorruptedTimer(corruptedGroup)],
    ['an oversized timer', createCorruptedTimer(largeGroup)],
  ])('rejects %s or returns a timer that can be saved', (_name, arbitrary) => {
    const property = fc.property(arbitrary, (value) => {
      expect(listSaveIssues(repairDraft(value))).toEqual([]);
    });
    fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it('leaves a repaired timer unchanged', () => {
    const anyDraft = createCorruptedTimer(corruptedGroup).map(repairDraft).filter(Boolean);
    const property = fc.property(anyDraft, ({ definition }) => {
      expect(repairDraft(definition)).toEqual({ definition, wasAdjusted: false });
    });
    fc.assert(property, { seed: SEED, numRuns: 100 });
  });
});
