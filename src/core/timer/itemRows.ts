import type { RepeatGroup, Step, TimerItem } from './timerSchema';

export interface StepRowModel {
  kind: 'step';
  key: string;
  step: Step;
  stepNumber: number;
  group: RepeatGroup | null;
}

export interface GroupRowModel {
  kind: 'groupHeader' | 'groupFooter';
  key: string;
  group: RepeatGroup;
}

/** One row of the item tree as a flat list. A group's steps lie between its header and footer. */
export type ItemRow = StepRowModel | GroupRowModel;

/** The `key` of a step or of a group's header is the item's id. */
export const listItemRows = (items: readonly TimerItem[]): ItemRow[] => {
  let stepNumber = 0;
  const createStepRow = (step: Step, group: RepeatGroup | null): ItemRow => {
    stepNumber += 1;
    return { kind: 'step', key: step.id, step, stepNumber, group };
  };
  return items.flatMap((item): ItemRow[] =>
    item.kind === 'step'
      ? [createStepRow(item, null)]
      : [
          { kind: 'groupHeader', key: item.id, group: item },
          ...item.steps.map((step) => createStepRow(step, item)),
          { kind: 'groupFooter', key: `${item.id}:footer`, group: item },
        ],
  );
};

/** The inverse of `listItemRows`. A step's position alone decides which group it belongs to. */
export const assembleItems = (rows: readonly ItemRow[]): TimerItem[] => {
  const items: TimerItem[] = [];
  let openGroup: RepeatGroup | null = null;
  for (const row of rows) {
    if (row.kind === 'step') {
      (openGroup?.steps ?? items).push(row.step);
    } else if (row.kind === 'groupHeader') {
      openGroup = { ...row.group, steps: [] };
      items.push(openGroup);
    } else {
      openGroup = null;
    }
  }
  return items;
};
