import {
  defineCountdownCue,
  defineGroup,
  defineSoundCue,
  defineStep,
} from '@/core/timer/definitionFactories';
import type { TimerDefinition } from '@/core/timer/definitionSchema';
import { STEP_COLORS } from '@/core/timer/stepColors';
import type { Translation } from '@/i18n/locales/en';

export type ExampleId = keyof Translation['describe']['examples'];

const { red, orange, blue, sky, slate, teal } = STEP_COLORS;
const BELL = defineSoundCue('bell');
const CHIME = defineSoundCue('chime');
const COUNTDOWN = defineCountdownCue(3);

export const INTERVAL_DESCRIPTION = '5 rounds of 40 s work 20 s rest, skip the last rest';

export const INTERVAL_DRAFT: TimerDefinition = {
  name: '40/20 intervals',
  items: [
    defineGroup(5, [
      defineStep('Work', 40, red, [COUNTDOWN]),
      defineStep('Rest', 20, blue, [COUNTDOWN]),
    ]),
  ],
  skipFinalStep: true,
  progressMode: 'rounds',
};

export const SAMPLE_DRAFT: TimerDefinition = {
  ...INTERVAL_DRAFT,
  name: 'Sample (not from your text)',
};

export const EXAMPLE_DRAFTS: Record<ExampleId, TimerDefinition> = {
  boxing: {
    name: '12 boxing rounds',
    items: [
      defineGroup(12, [
        defineStep('Box', 180, red, [BELL, defineSoundCue('clap', 'beforeEnd', 10)]),
        defineStep('Rest', 60, blue, [BELL]),
      ]),
    ],
    skipFinalStep: true,
    progressMode: 'rounds',
  },
  breathing: {
    name: '4-7-8 breathing',
    items: [
      defineGroup(6, [
        defineStep('Breathe in', 4, sky, [CHIME]),
        defineStep('Hold', 7, slate, [CHIME]),
        defineStep('Breathe out', 8, teal, [CHIME]),
      ]),
    ],
    skipFinalStep: false,
    progressMode: 'rounds',
  },
  cooking: {
    name: 'Sear and rest',
    items: [
      defineStep('First side', 120, red, [COUNTDOWN]),
      defineStep('Second side', 120, orange, [BELL, COUNTDOWN]),
      defineStep('Rest', 300, teal, [BELL]),
    ],
    skipFinalStep: false,
    progressMode: 'steps',
  },
};
