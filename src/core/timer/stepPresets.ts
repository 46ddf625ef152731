import { defineCountdownCue, defineStep } from './definitionFactories';
import type { StepDefinition } from './definitionSchema';
import { STEP_COLORS } from './stepColors';

export const DEFAULT_COUNTDOWN_SEC = 3;

export const STEP_PRESETS = {
  prepare: { color: STEP_COLORS.yellow, durationSec: 10 },
  work: { color: STEP_COLORS.red, durationSec: 30 },
  rest: { color: STEP_COLORS.blue, durationSec: 15 },
  coolDown: { color: STEP_COLORS.teal, durationSec: 120 },
} as const;

export type StepPresetId = keyof typeof STEP_PRESETS;

/** The label of each preset in the user's language. */
export type StepPresetLabels = Record<StepPresetId, string>;

export const STEP_PRESET_IDS = Object.keys(STEP_PRESETS) as StepPresetId[];

/** Defines a step in the preset's color, with a countdown if `durationSec` is longer than it. */
export const definePresetStep = (
  presetId: StepPresetId,
  labels: StepPresetLabels,
  durationSec: number = STEP_PRESETS[presetId].durationSec,
): StepDefinition =>
  defineStep(
    labels[presetId],
    durationSec,
    STEP_PRESETS[presetId].color,
    durationSec > DEFAULT_COUNTDOWN_SEC ? [defineCountdownCue(DEFAULT_COUNTDOWN_SEC)] : [],
  );
