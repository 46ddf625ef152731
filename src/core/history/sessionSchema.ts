import { z } from 'zod';

import { colorSchema, timerDefinitionSchema } from '../timer/definitionSchema';
import { TIMER_LIMITS } from '../timer/limits';
import { dateTimeSchema, idSchema } from '../timer/timerSchema';

const countSchema = z.int().min(0);

// A timer has at most one color for each item.
const colorListSchema = z.array(z.unknown()).max(TIMER_LIMITS.maxItemCount);

/** The record of one run. It needs nothing from its timer, which may be edited or deleted. */
export const sessionSchema = z.object({
  id: idSchema,
  timerId: idSchema,
  timerName: timerDefinitionSchema.shape.name,
  outcome: z.enum(['completed', 'stopped']),
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema,
  elapsedSec: countSchema,
  pausedSec: countSchema,
  stepCount: countSchema,
  completedStepCount: countSchema,
  roundCount: countSchema,
  completedRoundCount: countSchema,
  /** True if the run stopped inside a round. */
  wasStoppedInRound: z.boolean(),
  /** The time really run in each step color. */
  colorTimes: colorListSchema.pipe(
    z.array(z.object({ color: colorSchema, label: z.string(), durationSec: countSchema })),
  ),
  /** The ring's segments as `[color, durationSec]`. Tuples halve the size of a session. */
  segments: colorListSchema.pipe(z.array(z.tuple([colorSchema, countSchema]))),
  /** The planned time that a stopped run did not reach. */
  remainingSec: countSchema,
});

export type Session = z.infer<typeof sessionSchema>;
export type ColorTime = Session['colorTimes'][number];
