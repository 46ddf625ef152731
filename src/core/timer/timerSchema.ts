import { z } from 'zod';

import {
  cueDefinitionSchema,
  groupDefinitionSchema,
  stepDefinitionSchema,
  timerDefinitionSchema,
} from './definitionSchema';
import { TIMER_LIMITS } from './limits';
import { isWithinItemLimit } from './timerItems';

export const idSchema = z.string().min(1).max(64);
export const dateTimeSchema = z.iso.datetime({ offset: true });

// Lengths are checked before elements, so that an oversized array is refused without parsing it.
const cueListSchema = z.array(z.unknown()).max(TIMER_LIMITS.maxCueCount, 'tooManyCues');
const itemListSchema = z.array(z.unknown()).refine(isWithinItemLimit, 'tooManyItems');

const cueSchema = cueDefinitionSchema.extend({ id: idSchema });

const stepSchema = stepDefinitionSchema.extend({
  id: idSchema,
  cues: cueListSchema.pipe(z.array(cueSchema)),
});

const groupSchema = groupDefinitionSchema.extend({
  id: idSchema,
  steps: z.array(stepSchema),
});

const itemSchema = z.discriminatedUnion('kind', [stepSchema, groupSchema]);

export const runControlsSchema = z.object({
  showNext: z.boolean(),
  showTotalRemaining: z.boolean(),
  allowSkip: z.boolean(),
  allowRestart: z.boolean(),
});

/** Validates each field alone. `validateTimer` adds the rules that span several fields. */
export const timerSchema = timerDefinitionSchema.extend({
  id: idSchema,
  items: itemListSchema.pipe(z.array(itemSchema)),
  runControls: runControlsSchema,
  source: z.enum(['manual', 'ai', 'template']),
  isFavorite: z.boolean().default(false),
  templateId: idSchema.nullable().default(null),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  lastRunAt: dateTimeSchema.nullable(),
});

export type Cue = z.infer<typeof cueSchema>;
export type Step = z.infer<typeof stepSchema>;
export type RepeatGroup = z.infer<typeof groupSchema>;
export type TimerItem = Step | RepeatGroup;
export type RunControls = z.infer<typeof runControlsSchema>;
export type Timer = z.infer<typeof timerSchema>;

/** The fields that determine which steps run. */
export type TimerSequence = Pick<Timer, 'items' | 'skipFinalStep'>;
