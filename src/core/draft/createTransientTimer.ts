import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { createTimer } from '../timer/createTimer';
import type { TimerDefinition } from '../timer/definitionSchema';
import type { Timer } from '../timer/timerSchema';

const UNIX_EPOCH = '1970-01-01T00:00:00.000Z';

/** Adds sequential ids, so that `definition` can be totaled or validated. Never store the result. */
export const createTransientTimer = (definition: TimerDefinition): Timer => {
  let idCount = 0;
  return createTimer(definition, 'ai', {
    createId: () => String(++idCount),
    createdAt: UNIX_EPOCH,
    runControls: DEFAULT_SETTINGS.defaultRunControls,
  });
};
