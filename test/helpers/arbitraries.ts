import * as fc from 'fast-check';

import { STEP_COLORS } from '@/core/timer/stepColors';

import { buildCountdownCue, buildGroup, buildStep, buildTimer } from './builders';

export const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 200 };

const stepArbitrary = fc
  .record({
    label: fc.string({ unit: 'binary', maxLength: 40 }),
    durationSec: fc.integer({ min: 1, max: 30 }),
    color: fc.constantFrom(...Object.values(STEP_COLORS)),
    isManualAdvance: fc.nat(9).map((value) => value === 5),
  })
  .map((fields) =>
    buildStep({ ...fields, cues: fields.durationSec > 3 ? [buildCountdownCue()] : [] }),
  );

const groupArbitrary = fc
  .record({
    repeat: fc.integer({ min: 1, max: 4 }),
    skipFinalStep: fc.boolean(),
    numberOfSets: fc.integer({ min: 1, max: 3 }),
    restBetweenSetsSec: fc.nat(5),
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
  })
  .map(buildGroup);

export const timerArbitrary = fc
  .record({
    name: fc.string({ unit: 'binary', maxLength: 58 }).map((text) => `[${text}]`),
    items: fc.array(fc.oneof(stepArbitrary, groupArbitrary), { minLength: 1, maxLength: 4 }),
    skipFinalStep: fc.boolean(),
    isFavorite: fc.boolean(),
  })
  .map(buildTimer);
