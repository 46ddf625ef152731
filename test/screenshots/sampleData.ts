import { createSession } from '@/core/history/createSession';
import { advanceRun, createRun, startRun, stopRun } from '@/core/run/runTransitions';
import { STEP_COLORS } from '@/core/timer/stepColors';

import {
  buildCountdownCue,
  buildCue,
  buildGroup,
  buildStep,
  buildTimer,
  createTestId,
} from '../helpers/builders';

const { red, orange, yellow, teal, blue, violet, green } = STEP_COLORS;

const buildNamedStep = (label, durationSec, color, cues = [buildCountdownCue()]) =>
  buildStep({ label, durationSec, color, cues });

export const CIRCUIT = buildTimer({
  name: 'Morning circuit',
  progressMode: 'rounds',
  isFavorite: true,
  lastRunAt: '2027-01-09T06:30:00.000Z',
  items: [
    buildNamedStep('Prepare', 30, yellow),
    buildGroup({
      label: 'Main set',
      repeat: 4,
      steps: [
        buildNamedStep('Squats', 40, red, [
          buildCue({ soundId: 'bell', offsetSec: 20 }),
          buildCountdownCue(),
        ]),
        buildNamedStep('Push-ups', 40, orange),
        buildNamedStep('Rest', 20, blue),
      ],
    }),
    buildNamedStep('Cool down', 120, teal, []),
  ],
});

const HEAVY_BAG = buildTimer({
  name: 'Heavy bag',
  progressMode: 'rounds',
  skipFinalStep: true,
  lastRunAt: '2027-01-06T18:05:00.000Z',
  items: [
    buildNamedStep('Prepare', 10, yellow),
    buildGroup({ steps: [buildNamedStep('Box', 180, red), buildNamedStep('Rest', 60, blue)] }),
  ],
});

const THESIS = buildTimer({
  name: 'Thesis writing',
  progressMode: 'rounds',
  items: [
    buildGroup({
      repeat: 4,
      steps: [buildNamedStep('Focus', 1500, violet), buildNamedStep('Break', 300, teal)],
    }),
  ],
});

export const HANGBOARD = buildTimer({
  name: 'Hangboard',
  progressMode: 'rounds',
  skipFinalStep: true,
  items: [
    buildGroup({
      label: 'Repeaters',
      repeat: 6,
      skipFinalStep: true,
      numberOfSets: 4,
      restBetweenSetsSec: 180,
      steps: [buildNamedStep('Hang', 7, green), buildNamedStep('Rest', 3, blue, [])],
    }),
    buildNamedStep('Stretch', 60, violet, []),
  ],
});

export const STRENGTH = buildTimer({
  name: 'Strength',
  progressMode: 'rounds',
  items: [
    buildGroup({
      steps: [
        buildStep({ label: '8 deadlifts', color: violet, isManualAdvance: true }),
        buildNamedStep('Rest', 90, blue),
      ],
    }),
  ],
});

const LONGEST_LABEL = 'Extra-long single-leg Romanian deadlifts';

export const LONG_NAMES = buildTimer({
  name: 'Extra-long Saturday endurance session with the climbing club',
  items: [
    buildGroup({
      label: LONGEST_LABEL,
      repeat: 99,
      steps: [
        buildNamedStep(LONGEST_LABEL, 86_400, violet),
        buildNamedStep(LONGEST_LABEL, 3600, teal),
      ],
    }),
  ],
});

const COLORS = Object.values(STEP_COLORS);

export const LARGEST = buildTimer({
  name: 'Two hundred',
  items: Array.from({ length: 200 }, (_, index) =>
    buildNamedStep('', 30, COLORS[index % COLORS.length]),
  ),
});

export const TIMERS = [CIRCUIT, HEAVY_BAG, THESIS];

const simulateSession = (timer, startedAt, elapsedSec) => {
  const endMs = elapsedSec * 1000;
  const run = advanceRun(startRun(createRun(createTestId(), timer), 0), endMs);
  return createSession(
    run.state.status === 'finished' ? run : stopRun(run, endMs),
    { nowMs: 0, epochMs: Date.parse(startedAt) },
    ([{ step }]) => step.label,
  );
};

export const SESSIONS = [
  simulateSession(CIRCUIT, '2027-01-09T06:30:00Z', 550),
  simulateSession(HEAVY_BAG, '2027-01-08T18:05:00Z', 412),
  simulateSession(CIRCUIT, '2027-01-08T07:10:00Z', 550),
  simulateSession(THESIS, '2027-01-07T09:00:00Z', 1500),
  simulateSession(HEAVY_BAG, '2027-01-05T18:00:00Z', 670),
  simulateSession(CIRCUIT, '2027-01-04T07:00:00Z', 550),
];
