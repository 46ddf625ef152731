import type { StepPresetId } from '../timer/stepPresets';

export const TEMPLATE_IDS = [
  'tabata',
  'boxing',
  'focus',
  'breathing',
  'speech',
  'coffee',
  'emom',
  'meditation',
  'stretching',
  'tidyUp',
] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

type TemplateLabelId =
  | 'box'
  | 'focus'
  | 'break'
  | 'breatheIn'
  | 'breatheOut'
  | 'hold'
  | 'speak'
  | 'onTime'
  | 'wrapUp'
  | 'finishNow'
  | 'bloom'
  | 'firstPour'
  | 'secondPour'
  | 'drain'
  | 'go'
  | 'settleIn'
  | 'meditate'
  | 'comeBack'
  | 'leftSide'
  | 'switchSides'
  | 'rightSide'
  | 'nextStretch'
  | 'kitchen'
  | 'livingRoom'
  | 'bedroom'
  | 'bathroom';

/** The step labels of all templates in the user's language. */
export type TemplateLabels = Record<StepPresetId | TemplateLabelId, string>;
