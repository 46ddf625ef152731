import type { TemplateId, TemplateLabels } from './templateIds';
import {
  defineColorCue,
  defineCountdownCue,
  defineGroup,
  defineSoundCue,
  defineStep,
  defineVibrationCue,
} from '../timer/definitionFactories';
import type { ItemDefinition, TimerDefinition } from '../timer/definitionSchema';
import { STEP_COLORS } from '../timer/stepColors';
import { definePresetStep } from '../timer/stepPresets';
import { hasGroup } from '../timer/timerItems';

interface TemplateSequence {
  items: ItemDefinition[];
  skipFinalStep?: boolean;
}

const { red, orange, yellow, lime, green, teal, sky, blue, violet, pink, brown, slate } =
  STEP_COLORS;

const BEEP = defineSoundCue('beep');
const BELL = defineSoundCue('bell');
const CHIME = defineSoundCue('chime');
const GONG = defineSoundCue('gong');
const COUNTDOWN = defineCountdownCue(3);
const TEN_SECOND_CLAP = defineSoundCue('clap', 'beforeEnd', 10);
const DOUBLE_VIBRATION = defineVibrationCue('double');
const LONG_VIBRATION = defineVibrationCue('long');

const SEQUENCE_FACTORIES: Record<TemplateId, (labels: TemplateLabels) => TemplateSequence> = {
  tabata: (labels) => ({
    items: [
      definePresetStep('prepare', labels),
      defineGroup(8, [definePresetStep('work', labels, 20), definePresetStep('rest', labels, 10)]),
    ],
    skipFinalStep: true,
  }),
  boxing: (labels) => ({
    items: [
      definePresetStep('prepare', labels),
      defineGroup(3, [
        defineStep(labels.box, 180, red, [
          BELL,
          TEN_SECOND_CLAP,
          defineSoundCue('bell', 'beforeEnd'),
        ]),
        defineStep(labels.rest, 60, blue, [defineSoundCue('whistle', 'beforeEnd', 10)]),
      ]),
    ],
    skipFinalStep: true,
  }),
  focus: (labels) => ({
    items: [
      defineGroup(4, [
        defineStep(labels.focus, 1500, violet, [CHIME, DOUBLE_VIBRATION]),
        defineStep(labels.break, 300, teal, [GONG, LONG_VIBRATION]),
      ]),
    ],
  }),
  breathing: (labels) => ({
    items: [
      defineGroup(15, [
        defineStep(labels.breatheIn, 4, sky, [CHIME]),
        defineStep(labels.hold, 4, slate, [CHIME]),
        defineStep(labels.breatheOut, 4, teal, [CHIME]),
        defineStep(labels.hold, 4, slate, [CHIME]),
      ]),
    ],
  }),
  speech: (labels) => ({
    items: [
      defineStep(labels.speak, 300, slate),
      defineStep(labels.onTime, 60, green, [CHIME]),
      defineStep(labels.wrapUp, 60, yellow, [CHIME, DOUBLE_VIBRATION]),
      defineStep(labels.finishNow, 30, red, [BELL, LONG_VIBRATION]),
    ],
  }),
  coffee: (labels) => ({
    items: [
      defineStep(labels.bloom, 45, yellow, [COUNTDOWN]),
      defineStep(labels.firstPour, 30, brown, [CHIME]),
      defineStep(labels.secondPour, 30, orange, [CHIME]),
      defineStep(labels.drain, 105, slate, [CHIME]),
    ],
  }),
  emom: (labels) => ({
    items: [
      definePresetStep('prepare', labels),
      defineGroup(10, [
        defineStep(labels.go, 60, orange, [
          defineSoundCue('whistle'),
          defineColorCue(yellow, 'beforeEnd', 10),
          COUNTDOWN,
        ]),
      ]),
    ],
  }),
  meditation: (labels) => ({
    items: [
      defineStep(labels.settleIn, 30, slate, [CHIME]),
      defineStep(labels.meditate, 540, violet, [GONG, defineSoundCue('chime', 'start', 270)]),
      defineStep(labels.comeBack, 30, sky, [CHIME, defineSoundCue('gong', 'beforeEnd')]),
    ],
  }),
  stretching: (labels) => ({
    items: [
      definePresetStep('prepare', labels),
      defineGroup(4, [
        defineStep(labels.leftSide, 30, green, [CHIME]),
        defineStep(labels.switchSides, 5, slate, [BEEP]),
        defineStep(labels.rightSide, 30, lime, [CHIME]),
        defineStep(labels.nextStretch, 10, sky, [BEEP, COUNTDOWN]),
      ]),
    ],
    skipFinalStep: true,
  }),
  tidyUp: (labels) => ({
    items: [
      defineStep(labels.kitchen, 300, pink, [BELL, TEN_SECOND_CLAP]),
      defineStep(labels.livingRoom, 300, lime, [BELL, TEN_SECOND_CLAP]),
      defineStep(labels.bedroom, 180, violet, [BELL, TEN_SECOND_CLAP]),
      defineStep(labels.bathroom, 120, sky, [BELL, TEN_SECOND_CLAP]),
    ],
  }),
};

export const defineTemplate = (
  templateId: TemplateId,
  name: string,
  labels: TemplateLabels,
): TimerDefinition => {
  const { items, skipFinalStep = false } = SEQUENCE_FACTORIES[templateId](labels);
  return { name, items, skipFinalStep, progressMode: hasGroup(items) ? 'rounds' : 'steps' };
};
