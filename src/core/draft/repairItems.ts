import { repairCue } from './repairCue';
import {
  parseColor,
  parseNumber,
  repairInteger,
  repairList,
  type RepairState,
  repairText,
} from './repairValues';
import type { GroupDefinition, ItemDefinition, StepDefinition } from '../timer/definitionSchema';
import { TIMER_LIMITS } from '../timer/limits';
import { STEP_COLORS } from '../timer/stepColors';
import { countItems } from '../timer/timerItems';

const {
  maxCueCount,
  maxDurationSec,
  maxItemCount,
  maxLabelLength,
  maxRepeatCount,
  maxSetCount,
  maxSetRestSec,
} = TIMER_LIMITS;

/** Returns `undefined` if `step` has no duration. That includes a group nested in a group. */
const repairStep = (
  step: Record<string, unknown>,
  state: RepairState,
): StepDefinition | undefined => {
  if (parseNumber(step.durationSec) === undefined) return undefined;
  const durationSec = repairInteger(step.durationSec, 1, maxDurationSec, state);
  return {
    kind: 'step',
    label: repairText(step.label, maxLabelLength),
    durationSec,
    color: parseColor(step.color) ?? STEP_COLORS.slate,
    isManualAdvance: step.isManualAdvance === true,
    cues: repairList(step.cues, maxCueCount, (cue) => repairCue(cue, durationSec, state), state),
  };
};

const repairGroup = (
  group: Record<string, unknown>,
  maxStepCount: number,
  state: RepairState,
): GroupDefinition | undefined => {
  const steps = repairList(group.steps, maxStepCount, (step) => repairStep(step, state), state);
  if (steps.length === 0) return undefined;
  const numberOfSets = repairInteger(group.numberOfSets, 1, maxSetCount, state);
  return {
    kind: 'group',
    label: repairText(group.label, maxLabelLength),
    repeat: repairInteger(group.repeat, 1, maxRepeatCount, state),
    skipFinalStep: group.skipFinalStep === true && steps.length > 1,
    numberOfSets,
    restBetweenSetsSec:
      numberOfSets > 1 ? repairInteger(group.restBetweenSetsSec, 0, maxSetRestSec, state) : 0,
    steps,
  };
};

/** Repairs the items in order, and drops whatever exceeds `maxItemCount`. */
export const repairItems = (value: unknown, state: RepairState): ItemDefinition[] => {
  let remainingItemCount: number = maxItemCount;

  const repairItem = (item: Record<string, unknown>): ItemDefinition | undefined => {
    if (remainingItemCount === 0) return undefined;
    const isGroup = item.kind !== 'step' && Array.isArray(item.steps);
    // A group counts as one item in addition to its steps.
    const repairedItem = isGroup
      ? repairGroup(item, remainingItemCount - 1, state)
      : repairStep(item, state);
    if (repairedItem) remainingItemCount -= countItems([repairedItem]);
    return repairedItem;
  };

  return repairList(value, maxItemCount, repairItem, state);
};
