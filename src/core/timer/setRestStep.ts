import { defineSoundCue, defineStep } from './definitionFactories';
import { STEP_COLORS } from './stepColors';
import type { RepeatGroup, Step } from './timerSchema';

/** Returns the step generated between the sets of `group`, if it has one. The UI names it. */
export const createSetRestStep = (group: RepeatGroup): Step | undefined => {
  if (group.numberOfSets < 2 || group.restBetweenSetsSec === 0) return undefined;
  const id = `${group.id}:setRest`;
  return {
    ...defineStep('', group.restBetweenSetsSec, STEP_COLORS.teal),
    id,
    cues: [{ ...defineSoundCue('gong'), id }],
  };
};
