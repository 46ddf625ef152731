import { z } from 'zod';

import { TIMER_LIMITS } from './limits';

// A definition is a timer without ids or metadata: the form of templates and AI drafts.
// The string passed to a check is its `TimerIssueCode`.

export const CUE_TYPES = ['sound', 'vibration', 'colorTransition', 'countdown'] as const;
export const CUE_ANCHORS = ['start', 'beforeEnd'] as const;
export const VIBRATION_PATTERNS = ['short', 'long', 'double'] as const;
export const PROGRESS_MODES = ['steps', 'rounds'] as const;

export const colorSchema = z
  .string()
  .regex(/^#[0-9A-Fa-f]{6}$/)
  .toUpperCase();

const labelSchema = z.string().max(TIMER_LIMITS.maxLabelLength, 'labelTooLong');

export const cueDefinitionSchema = z.object({
  type: z.enum(CUE_TYPES),
  anchor: z.enum(CUE_ANCHORS),
  offsetSec: z.int().min(0).max(TIMER_LIMITS.maxDurationSec, 'cueOutsideStep'),
  soundId: z.string().nullable().default(null),
  vibrationPattern: z.enum(VIBRATION_PATTERNS).nullable().default(null),
  targetColor: colorSchema.nullable().default(null),
  countdownSec: z
    .int()
    .min(1, 'countdownOutOfRange')
    .max(TIMER_LIMITS.maxCountdownSec, 'countdownOutOfRange')
    .nullable()
    .default(null),
});

export const stepDefinitionSchema = z.object({
  kind: z.literal('step'),
  label: labelSchema,
  durationSec: z
    .int()
    .min(1, 'durationTooShort')
    .max(TIMER_LIMITS.maxDurationSec, 'durationTooLong'),
  color: colorSchema,
  isManualAdvance: z.boolean().default(false),
  cues: z.array(cueDefinitionSchema).max(TIMER_LIMITS.maxCueCount, 'tooManyCues'),
});

export const groupDefinitionSchema = z.object({
  kind: z.literal('group'),
  label: labelSchema,
  repeat: z.int().min(1, 'repeatOutOfRange').max(TIMER_LIMITS.maxRepeatCount, 'repeatOutOfRange'),
  skipFinalStep: z.boolean().default(false),
  numberOfSets: z
    .int()
    .min(1, 'setCountOutOfRange')
    .max(TIMER_LIMITS.maxSetCount, 'setCountOutOfRange')
    .default(1),
  restBetweenSetsSec: z.int().min(0).max(TIMER_LIMITS.maxSetRestSec, 'setRestTooLong').default(0),
  steps: z.array(stepDefinitionSchema),
});

export const timerDefinitionSchema = z.object({
  name: z.string().trim().min(1, 'nameRequired').max(TIMER_LIMITS.maxNameLength, 'nameTooLong'),
  items: z.array(z.union([stepDefinitionSchema, groupDefinitionSchema])),
  skipFinalStep: z.boolean(),
  progressMode: z.enum(PROGRESS_MODES),
});

export type CueType = (typeof CUE_TYPES)[number];
export type CueAnchor = (typeof CUE_ANCHORS)[number];
export type VibrationPattern = (typeof VIBRATION_PATTERNS)[number];
export type CueDefinition = z.infer<typeof cueDefinitionSchema>;
export type StepDefinition = z.infer<typeof stepDefinitionSchema>;
export type GroupDefinition = z.infer<typeof groupDefinitionSchema>;
export type ItemDefinition = StepDefinition | GroupDefinition;
export type TimerDefinition = z.infer<typeof timerDefinitionSchema>;
