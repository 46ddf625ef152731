import { z } from 'zod';

import type { FlatStep } from '../timer/flattenTimer';
import { idSchema, type Timer } from '../timer/timerSchema';

/** Instants are whole milliseconds on the run clock. The schema validates restored snapshots. */
export const runStateSchema = z.object({
  timerId: idSchema,
  status: z.enum(['idle', 'running', 'paused', 'finished']),
  /** Equals the step count after the last step. A stopped run keeps the index where it stopped. */
  flatIndex: z.int().min(0),
  runStartedAt: z.int(),
  /** Moves forward by the length of each pause. In a finished run, it is the end time. */
  stepStartedAt: z.int(),
  /** The elapsed time of the current step while the run is paused or stopped. */
  pausedElapsedMs: z.int().min(0),
  /** The sum of the ±10 s adjustments to this pass over the current step. */
  stepExtensionMs: z.int(),
  /** The time really run before the current step, by step color. */
  elapsedMsByColor: z.record(z.string(), z.int().min(0)),
  /** The adjusted length of the previous step if it ran out, or `null` if the user left it. */
  previousStepDurationSec: z.int().nullable(),
  /** The last whole second of the current step whose cues were handled. */
  lastSignaledSec: z.int().nullable(),
});

export type RunState = z.infer<typeof runStateSchema>;

/** A run's state together with the plan that it indexes. */
export interface Run {
  /** Becomes the id of the recorded session. */
  id: string;
  timer: Timer;
  flatSteps: readonly FlatStep[];
  state: RunState;
  isMuted: boolean;
}
