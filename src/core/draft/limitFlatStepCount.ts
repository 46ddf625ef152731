import { createTransientTimer } from './createTransientTimer';
import type { RepairState } from './repairValues';
import type { ItemDefinition, TimerDefinition } from '../timer/definitionSchema';
import { TIMER_LIMITS } from '../timer/limits';
import { getTimerTotals } from '../timer/timerTotals';

interface GroupLimits {
  maxSetCount: number;
  maxRepeatCount: number;
}

const clampGroups = <Item extends ItemDefinition>(items: Item[], limits: GroupLimits): Item[] =>
  items.map((item) =>
    item.kind === 'group'
      ? {
          ...item,
          numberOfSets: Math.min(item.numberOfSets, limits.maxSetCount),
          repeat: Math.min(item.repeat, limits.maxRepeatCount),
        }
      : item,
  );

/** Lowers the highest set counts, then repeat counts, until `definition` fits `maxFlatStepCount`. */
export const limitFlatStepCount = (
  definition: TimerDefinition,
  state: RepairState,
): TimerDefinition => {
  const timer = createTransientTimer(definition);
  const limits: GroupLimits = { ...TIMER_LIMITS };
  const countFlatSteps = (): number =>
    getTimerTotals({ ...timer, items: clampGroups(timer.items, limits) }).stepCount;

  // This ends at one set of one round at the latest, since maxItemCount < maxFlatStepCount.
  while (countFlatSteps() > TIMER_LIMITS.maxFlatStepCount) {
    if (limits.maxSetCount > 1) limits.maxSetCount -= 1;
    else limits.maxRepeatCount -= 1;
    state.wasAdjusted = true;
  }
  return { ...definition, items: clampGroups(definition.items, limits) };
};
