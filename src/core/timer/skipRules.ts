import type { RepeatGroup, Step, TimerSequence } from './timerSchema';

/** Returns the step that `group.skipFinalStep` drops from the last round of each set. */
export const findStepSkippedByGroup = (group: RepeatGroup): Step | undefined =>
  group.skipFinalStep && group.steps.length > 1 ? group.steps.at(-1) : undefined;

/**
 * Returns the step whose last pass `timer.skipFinalStep` drops. It drops nothing from a sequence
 * of one step, or after a group that already dropped its own final step.
 */
export const findStepSkippedByTimer = (timer: TimerSequence): Step | undefined => {
  const lastItem = timer.items.at(-1);
  if (!timer.skipFinalStep || !lastItem) return undefined;

  const hasEarlierItem = timer.items.length > 1;
  if (lastItem.kind === 'step') return hasEarlierItem ? lastItem : undefined;
  if (findStepSkippedByGroup(lastItem)) return undefined;

  const groupPassCount = lastItem.steps.length * lastItem.repeat * lastItem.numberOfSets;
  return hasEarlierItem || groupPassCount > 1 ? lastItem.steps.at(-1) : undefined;
};
