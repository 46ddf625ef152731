import { listTimerIssues, validateTimer } from '@/core/timer/validateTimer';

import {
  buildCountdownCue,
  buildCue,
  buildGroup,
  buildLongestTimer,
  buildStep,
  buildSteps,
  buildTimer,
} from '../../../helpers/builders';

const listIssueCodes = (timer) => validateTimer(timer).error?.map(({ code }) => code) ?? [];
const buildTimerWithStep = (overrides) => buildTimer({ items: [buildStep(overrides)] });
const buildTimerWithGroup = (overrides) => buildTimer({ items: [buildGroup(overrides)] });

describe.each([
  ['nameTooLong', 60, (length) => buildTimer({ name: 'n'.repeat(length) })],
  ['labelTooLong', 40, (length) => buildTimerWithStep({ label: 'l'.repeat(length) })],
  ['durationTooLong', 86_400, (durationSec) => buildTimerWithStep({ durationSec })],
  ['repeatOutOfRange', 99, (repeat) => buildTimerWithGroup({ repeat })],
  ['setCountOutOfRange', 20, (numberOfSets) => buildTimerWithGroup({ numberOfSets })],
  ['setRestTooLong', 3600, (restBetweenSetsSec) => buildTimerWithGroup({ restBetweenSetsSec })],
  ['tooManyItems', 200, (itemCount) => buildTimerWithGroup({ steps: buildSteps(itemCount - 1) })],
  [
    'tooManyFlatSteps',
    5000,
    (stepCount) =>
      buildTimer({ items: [...buildLongestTimer().items, ...buildSteps(stepCount - 5000)] }),
  ],
  [
    'tooManyCues',
    10,
    (length) => buildTimerWithStep({ cues: Array.from({ length }, () => buildCue()) }),
  ],
  [
    'countdownOutOfRange',
    10,
    (countdownSec) => buildTimerWithStep({ cues: [buildCountdownCue({ countdownSec })] }),
  ],
  [
    'cueOutsideStep',
    20,
    (offsetSec) => buildTimerWithStep({ durationSec: 20, cues: [buildCue({ offsetSec })] }),
  ],
])('the limit behind %s', (code, limit, buildTimerAt) => {
  it(`accepts ${limit}`, () => {
    expect(listIssueCodes(buildTimerAt(limit))).toEqual([]);
  });

  it(`refuses ${limit + 1}`, () => {
    expect(listIssueCodes(buildTimerAt(limit + 1))).toEqual([code]);
  });
});

it.each([
  ['nameRequired', buildTimer({ name: '  ' })],
  ['noSteps', buildTimer({ items: [] })],
  ['durationTooShort', buildTimerWithStep({ durationSec: 0 })],
  ['emptyGroup', buildTimerWithGroup({ steps: [] })],
  ['repeatOutOfRange', buildTimerWithGroup({ repeat: 0 })],
  ['roundsWithoutGroup', buildTimer({ progressMode: 'rounds' })],
  ['countdownOutOfRange', buildTimerWithStep({ cues: [buildCountdownCue({ countdownSec: 0 })] })],
  ['countdownLongerThanStep', buildTimerWithStep({ durationSec: 2, cues: [buildCountdownCue()] })],
])('reports %s', (code, timer) => {
  expect(listIssueCodes(timer)).toEqual([code]);
});

it('refuses two items with the same id', () => {
  expect(listIssueCodes(buildTimer({ items: buildSteps(2, { id: 'same' }) }))).toEqual([
    'malformed',
  ]);
});

it('applies defaults to a timer that has only the required fields', () => {
  const step = { id: 's', kind: 'step', label: '', durationSec: 5, color: '#D92D3A', cues: [] };
  const group = { id: 'g', kind: 'group', label: '', repeat: 2, steps: [step] };
  const timer = buildTimer({ items: [group], isFavorite: undefined, templateId: undefined });

  expect(validateTimer(timer).value).toMatchObject({
    isFavorite: false,
    templateId: null,
    items: [
      {
        skipFinalStep: false,
        numberOfSets: 1,
        restBetweenSetsSec: 0,
        steps: [{ isManualAdvance: false }],
      },
    ],
  });
});

it('lists field and cross-field issues together for the Editor', () => {
  const timer = buildTimer({
    name: '',
    items: [buildStep({ cues: [buildCue({ offsetSec: 21 })] })],
  });

  expect(listTimerIssues(timer).map(({ code }) => code)).toEqual([
    'nameRequired',
    'cueOutsideStep',
  ]);
});
