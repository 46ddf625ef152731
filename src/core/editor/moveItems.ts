import { assembleItems, listItemRows } from '../timer/itemRows';
import type { TimerItem } from '../timer/timerSchema';

export const MOVE_DIRECTIONS = ['up', 'down'] as const;

type MoveDirection = (typeof MOVE_DIRECTIONS)[number];

export interface RowMove {
  fromIndex: number;
  toIndex: number;
  effect: 'reorder' | 'enterGroup' | 'leaveGroup';
}

const moveElement = <Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] => {
  const movedElements = [...elements];
  movedElements.splice(toIndex, 0, ...movedElements.splice(fromIndex, 1));
  return movedElements;
};

/**
 * Applies a drag between two indices of `listItemRows(items)`. A group's header moves the whole
 * group, and a group dropped on another group passes it instead of nesting.
 */
export const moveRow = (items: TimerItem[], fromIndex: number, toIndex: number): TimerItem[] => {
  const rows = listItemRows(items);
  const movedRow = rows[fromIndex];
  const targetRow = rows[toIndex];
  if (!movedRow || !targetRow || movedRow.kind === 'groupFooter') return items;
  if (movedRow.kind === 'step') return assembleItems(moveElement(rows, fromIndex, toIndex));

  const targetItem =
    targetRow.kind === 'step' ? (targetRow.group ?? targetRow.step) : targetRow.group;
  if (targetItem === movedRow.group) return items;
  return moveElement(items, items.indexOf(movedRow.group), items.indexOf(targetItem));
};

/** Returns the drag that moves `itemId` by one position, or `undefined` at the end of the list. */
export const findAdjacentMove = (
  items: readonly TimerItem[],
  itemId: string,
  direction: MoveDirection,
): RowMove | undefined => {
  const rows = listItemRows(items);
  const fromIndex = rows.findIndex(({ key }) => key === itemId);
  const movedRow = rows[fromIndex];
  if (!movedRow) return undefined;

  const movedRowCount = listItemRows([
    movedRow.kind === 'step' ? movedRow.step : movedRow.group,
  ]).length;
  const toIndex = direction === 'up' ? fromIndex - 1 : fromIndex + movedRowCount;
  const targetRow = rows[toIndex];
  if (!targetRow) return undefined;

  const isCrossingGroupEdge = movedRow.kind === 'step' && targetRow.kind !== 'step';
  if (!isCrossingGroupEdge) return { fromIndex, toIndex, effect: 'reorder' };
  return { fromIndex, toIndex, effect: movedRow.group ? 'leaveGroup' : 'enterGroup' };
};
