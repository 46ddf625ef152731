import { type CreateId, createItem, createStep } from '../timer/createTimer';
import { defineGroup, defineStep } from '../timer/definitionFactories';
import type { TimerDefinition } from '../timer/definitionSchema';
import {
  definePresetStep,
  STEP_PRESETS,
  type StepPresetId,
  type StepPresetLabels,
} from '../timer/stepPresets';
import { findGroup, findParentGroup, listSteps } from '../timer/timerItems';
import type { Step, Timer, TimerItem } from '../timer/timerSchema';

// These functions mutate their first argument, which is an Immer draft in the Editor.

const NEW_GROUP_REPEAT_COUNT = 3;

export interface EditContext {
  createId: CreateId;
  presetLabels: StepPresetLabels;
}

export const BLANK_TIMER_DEFINITION: TimerDefinition = {
  name: '',
  items: [defineStep('', 0, STEP_PRESETS.work.color)],
  skipFinalStep: false,
  progressMode: 'steps',
};

const isBlankStep = (item: TimerItem): boolean =>
  item.kind === 'step' && item.label === '' && item.durationSec === 0 && item.cues.length === 0;

/** Replaces `itemId`, at the top level or inside a group, with `createReplacements(item)`. */
const replaceItem = (
  timer: Timer,
  itemId: string,
  createReplacements: (item: TimerItem) => TimerItem[],
): void => {
  const siblings: TimerItem[] = findParentGroup(timer.items, itemId)?.steps ?? timer.items;
  const index = siblings.findIndex(({ id }) => id === itemId);
  const item = siblings[index];
  if (item) siblings.splice(index, 1, ...createReplacements(item));
};

const getNextPresetId = (previousStep: Step | undefined): StepPresetId => {
  const colorsBeforeWork: string[] = [STEP_PRESETS.prepare.color, STEP_PRESETS.rest.color];
  return !previousStep || colorsBeforeWork.includes(previousStep.color) ? 'work' : 'rest';
};

/** Appends Work or Rest, in alternation, to `groupId`, or to the top level if it is `null`. */
export const addStep = (timer: Timer, groupId: string | null, context: EditContext): void => {
  const group = groupId === null ? undefined : findGroup(timer.items, groupId);
  const siblings: TimerItem[] = group?.steps ?? timer.items;
  const presetId = getNextPresetId(listSteps(siblings).findLast((step) => !isBlankStep(step)));
  siblings.push(createStep(definePresetStep(presetId, context.presetLabels), context.createId));
};

/** Appends a group of Work and Rest. It replaces a new timer's untouched blank step. */
export const addGroup = (timer: Timer, { createId, presetLabels }: EditContext): void => {
  const steps = [definePresetStep('work', presetLabels), definePresetStep('rest', presetLabels)];
  const group = createItem(defineGroup(NEW_GROUP_REPEAT_COUNT, steps), createId);
  if (timer.items.every(isBlankStep)) {
    timer.items = [group];
    timer.progressMode = 'rounds';
  } else {
    timer.items.push(group);
  }
};

export const deleteItem = (timer: Timer, itemId: string): void => {
  replaceItem(timer, itemId, () => []);
};

export const duplicateItem = (timer: Timer, itemId: string, { createId }: EditContext): void => {
  replaceItem(timer, itemId, (item) => [item, createItem(item, createId)]);
};

/** Wraps a top-level step in a new group. Does nothing to other items, since groups do not nest. */
export const wrapInGroup = (timer: Timer, stepId: string, { createId }: EditContext): void => {
  timer.items = timer.items.map((item) =>
    item.id === stepId && item.kind === 'step'
      ? { ...defineGroup(NEW_GROUP_REPEAT_COUNT, []), id: createId(), steps: [item] }
      : item,
  );
};

export const ungroupSteps = (timer: Timer, groupId: string): void => {
  replaceItem(timer, groupId, (item) => listSteps([item]));
};

/** Sets the label and color. A blank step also gets the preset's duration and countdown. */
export const applyPreset = (step: Step, presetId: StepPresetId, context: EditContext): void => {
  const preset = createStep(definePresetStep(presetId, context.presetLabels), context.createId);
  if (isBlankStep(step)) step.cues = preset.cues;
  if (step.durationSec === 0) step.durationSec = preset.durationSec;
  step.label = preset.label;
  step.color = preset.color;
};

/** An untimed step needs an estimate for the totals, so one without a duration gets a default. */
export const setManualAdvance = (step: Step, isManualAdvance: boolean): void => {
  step.isManualAdvance = isManualAdvance;
  if (isManualAdvance && step.durationSec === 0) step.durationSec = STEP_PRESETS.work.durationSec;
};
