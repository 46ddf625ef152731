import { DEFAULT_SETTINGS } from '@/core/settings/settingsSchema';
import { STEP_COLORS } from '@/core/timer/stepColors';

let idCount = 0;

export const createTestId = () => `id-${++idCount}`;

export const buildCreationContext = () => ({
  createId: createTestId,
  createdAt: '2027-01-09T12:00:00.000Z',
  runControls: DEFAULT_SETTINGS.defaultRunControls,
});

export const buildCue = (overrides = {}) => ({
  id: createTestId(),
  type: 'sound',
  anchor: 'start',
  offsetSec: 0,
  soundId: null,
  vibrationPattern: null,
  targetColor: null,
  countdownSec: null,
  ...overrides,
});

export const buildCountdownCue = (overrides = {}) =>
  buildCue({ type: 'countdown', anchor: 'beforeEnd', offsetSec: 3, countdownSec: 3, ...overrides });

export const buildStep = (overrides = {}) => ({
  id: createTestId(),
  kind: 'step',
  label: 'Work',
  durationSec: 20,
  color: STEP_COLORS.red,
  isManualAdvance: false,
  cues: [],
  ...overrides,
});

export const buildSteps = (stepCount, overrides = {}) =>
  Array.from({ length: stepCount }, () => buildStep(overrides));

/** By default: 3 × (Work 20 s, Rest 10 s). */
export const buildGroup = (overrides = {}) => ({
  id: createTestId(),
  kind: 'group',
  label: '',
  repeat: 3,
  skipFinalStep: false,
  numberOfSets: 1,
  restBetweenSetsSec: 0,
  steps: [buildStep(), buildStep({ label: 'Rest', durationSec: 10, color: STEP_COLORS.blue })],
  ...overrides,
});

export const buildTimer = (overrides = {}) => ({
  id: createTestId(),
  name: 'Intervals',
  items: [buildStep()],
  skipFinalStep: false,
  progressMode: 'steps',
  runControls: DEFAULT_SETTINGS.defaultRunControls,
  source: 'manual',
  isFavorite: false,
  templateId: null,
  createdAt: '2027-01-01T12:00:00.000Z',
  updatedAt: '2027-01-01T12:00:00.000Z',
  lastRunAt: null,
  ...overrides,
});

/** Prep 10 s, then 3 × (Work 20 s, Rest 10 s). */
export const buildIntervalTimer = (overrides = {}) =>
  buildTimer({
    items: [buildStep({ label: 'Prep', durationSec: 10, color: STEP_COLORS.yellow }), buildGroup()],
    ...overrides,
  });

/** 50 rounds of 100 steps: the 5,000-step limit. */
export const buildLongestTimer = (stepOverrides = {}) =>
  buildTimer({ items: [buildGroup({ repeat: 50, steps: buildSteps(100, stepOverrides) })] });

export const buildSession = (overrides = {}) => ({
  id: createTestId(),
  timerId: 'deleted-timer',
  timerName: 'Intervals',
  outcome: 'completed',
  startedAt: '2027-01-09T12:00:00.000Z',
  endedAt: '2027-01-09T12:01:30.000Z',
  elapsedSec: 90,
  pausedSec: 0,
  stepCount: 6,
  completedStepCount: 6,
  roundCount: 3,
  completedRoundCount: 3,
  wasStoppedInRound: false,
  colorTimes: [
    { color: STEP_COLORS.red, label: 'Work', durationSec: 60 },
    { color: STEP_COLORS.blue, label: 'Rest', durationSec: 30 },
  ],
  segments: [
    [STEP_COLORS.red, 60],
    [STEP_COLORS.blue, 30],
  ],
  remainingSec: 0,
  ...overrides,
});

/** Encodes each value as it is stored. A string is kept as is, so that it can be corrupt. */
export const buildStoredTexts = (valuesByKey) =>
  Object.fromEntries(
    Object.entries(valuesByKey).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
