import { limitFlatStepCount } from './limitFlatStepCount';
import { repairItems } from './repairItems';
import { isRecord } from '../json';
import { type RepairState, repairText } from './repairValues';
import type { TimerDefinition } from '../timer/definitionSchema';
import { TIMER_LIMITS } from '../timer/limits';
import { hasGroup } from '../timer/timerItems';

export interface Draft {
  /** Valid, except that `name` is '' if the reply had none: the caller supplies a translated one. */
  definition: TimerDefinition;
  /** True if a repair changed what would run. A repaired text, color or sound does not count. */
  wasAdjusted: boolean;
}

/** Clamps and defaults an untrusted timer. Returns `undefined` if `value` has no usable step. */
export const repairDraft = (value: unknown): Draft | undefined => {
  if (!isRecord(value)) return undefined;
  const state: RepairState = { wasAdjusted: false };
  const items = repairItems(value.items, state);
  if (items.length === 0) return undefined;

  const definition = limitFlatStepCount(
    {
      name: repairText(value.name, TIMER_LIMITS.maxNameLength),
      items,
      skipFinalStep: value.skipFinalStep === true,
      progressMode: value.progressMode === 'rounds' && hasGroup(items) ? 'rounds' : 'steps',
    },
    state,
  );
  return { definition, wasAdjusted: state.wasAdjusted };
};
