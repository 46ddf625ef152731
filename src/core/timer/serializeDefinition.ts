import { timerDefinitionSchema } from './definitionSchema';
import type { Timer } from './timerSchema';

/** Returns text that is equal for timers with the same name, steps and cues, whatever their ids. */
export const serializeDefinition = (timer: Timer): string =>
  JSON.stringify(timerDefinitionSchema.parse(timer));
