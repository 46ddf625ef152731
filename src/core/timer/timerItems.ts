import { isRecord } from '../json';
import { sumValues } from '../math';
import type { ItemDefinition } from './definitionSchema';
import { TIMER_LIMITS } from './limits';
import type { RepeatGroup, Step, TimerItem } from './timerSchema';

export const listGroups = (items: readonly TimerItem[]): RepeatGroup[] =>
  items.filter((item) => item.kind === 'group');

/** Lists each step once, in Editor order, without expanding rounds. */
export const listSteps = (items: readonly TimerItem[]): Step[] =>
  items.flatMap((item) => (item.kind === 'group' ? item.steps : item));

export const hasGroup = (items: readonly ItemDefinition[]): boolean =>
  items.some((item) => item.kind === 'group');

/** Counts groups and all steps. `items` need not be validated yet. */
export const countItems = (items: readonly unknown[]): number =>
  sumValues(items, (item) =>
    isRecord(item) && Array.isArray(item.steps) ? 1 + item.steps.length : 1,
  );

export const isWithinItemLimit = (items: readonly unknown[]): boolean =>
  countItems(items) <= TIMER_LIMITS.maxItemCount;

export const findStep = (items: readonly TimerItem[], stepId: string): Step | undefined =>
  listSteps(items).find((step) => step.id === stepId);

export const findGroup = (items: readonly TimerItem[], groupId: string): RepeatGroup | undefined =>
  listGroups(items).find((group) => group.id === groupId);

export const findParentGroup = (
  items: readonly TimerItem[],
  stepId: string,
): RepeatGroup | undefined =>
  listGroups(items).find((group) => group.steps.some((step) => step.id === stepId));

/** Returns the 1-based position in `listSteps`: the N of an unlabelled step's "Step N". */
export const getStepNumber = (items: readonly TimerItem[], stepId: string): number =>
  listSteps(items).findIndex((step) => step.id === stepId) + 1;
