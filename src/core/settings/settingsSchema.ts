import { z } from 'zod';

import { groupDefinitionSchema, stepDefinitionSchema } from '../timer/definitionSchema';
import { TIMER_LIMITS } from '../timer/limits';
import { runControlsSchema } from '../timer/timerSchema';

export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;
export const ACCENT_IDS = ['apricot', 'mint', 'sky', 'lilac', 'lemon'] as const;
export const LANGUAGES = ['en', 'es', 'pt'] as const;

/** Zero omits the step. */
const optionalDurationSchema = z.int().min(0).max(TIMER_LIMITS.maxDurationSec, 'durationTooLong');

export const quickTimerSchema = z.object({
  prepareSec: optionalDurationSchema,
  workSec: stepDefinitionSchema.shape.durationSec,
  restSec: optionalDurationSchema,
  roundCount: groupDefinitionSchema.shape.repeat,
});

export const settingsSchema = z.object({
  volume: z.number().min(0).max(1).default(0.8),
  vibrationOn: z.boolean().default(true),
  keepAwake: z.boolean().default(true),
  defaultRunControls: runControlsSchema.default({
    showNext: true,
    showTotalRemaining: true,
    allowSkip: true,
    allowRestart: true,
  }),
  isSpeechEnabled: z.boolean().default(false),
  canPlayInSilentMode: z.boolean().default(false),
  colorScheme: z.enum(COLOR_SCHEMES).default('system'),
  accentId: z.enum(ACCENT_IDS).default('apricot'),
  language: z.enum(['system', ...LANGUAGES]).default('system'),
  quickTimer: quickTimerSchema.default({ prepareSec: 10, workSec: 30, restSec: 15, roundCount: 8 }),
});

export type Settings = z.infer<typeof settingsSchema>;
export type QuickTimerValues = z.infer<typeof quickTimerSchema>;
export type AccentId = (typeof ACCENT_IDS)[number];
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
