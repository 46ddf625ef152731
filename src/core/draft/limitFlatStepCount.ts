import { createTransientTimer } from './createTransientTimer';
import type { RepairState } from './repairValues';
import type { TimerDefinition } from '../timer/definitionSchema';
import { TIMER_LIMITS } from '../timer/limits';
import { getTimerTotals } from '../timer/timerTotals';

type GroupCountField = 'numberOfSets' | 'repeat';

const hasTooManyFlatSteps = (definition: TimerDefinition): boolean =>
  getTimerTotals(createTransientTimer(definition)).stepCount > TIMER_LIMITS.maxFlatStepCount;

/** Decrements the highest values of `field` until `definition` fits or all of them are 1. */
const reduceGroupCounts = (
  definition: TimerDefinition,
  field: GroupCountField,
): TimerDefinition => {
  const highestCount = Math.max(
    ...definition.items.map((item) => (item.kind === 'group' ? item[field] : 1)),
  );
  if (highestCount <= 1 || !hasTooManyFlatSteps(definition)) return definition;

  const items = definition.items.map((item) =>
    item.kind === 'group' && item[field] === highestCount
      ? { ...item, [field]: highestCount - 1 }
      : item,
  );
  return reduceGroupCounts({ ...definition, items }, field);
};

/** Removes sets, then rounds, until `definition` fits `maxFlatStepCount`. It keeps every item. */
export const limitFlatStepCount = (
  definition: TimerDefinition,
  state: RepairState,
): TimerDefinition => {
  if (!hasTooManyFlatSteps(definition)) return definition;
  state.wasAdjusted = true;
  return reduceGroupCounts(reduceGroupCounts(definition, 'numberOfSets'), 'repeat');
};
