import { findAdjacentMove, moveRow } from '@/core/editor/moveItems';

import { buildGroup, buildStep } from '../../../helpers/builders';

// Rows: 0 a, 1 G header, 2 b, 3 c, 4 G footer, 5 d, 6 H header, 7 e, 8 H footer.
const ITEMS = [
  buildStep({ id: 'a' }),
  buildGroup({ id: 'G', steps: [buildStep({ id: 'b' }), buildStep({ id: 'c' })] }),
  buildStep({ id: 'd' }),
  buildGroup({ id: 'H', steps: [buildStep({ id: 'e' })] }),
];

const formatTree = (items) =>
  items
    .map((item) => (item.kind === 'group' ? `${item.id}(${formatTree(item.steps)})` : item.id))
    .join(' ');

describe('moveRow', () => {
  it.each([
    ['a step within its group', 2, 3, 'a G(c b) d H(e)'],
    ['a step into a group', 0, 2, 'G(b a c) d H(e)'],
    ['a step out of a group', 3, 4, 'a G(b) c d H(e)'],
    ['a step between groups', 7, 2, 'a G(e b c) d H()'],
    ['a group past a step', 1, 5, 'a d G(b c) H(e)'],
    ['a group past the group that it is dropped on', 6, 3, 'a H(e) G(b c) d'],
    ['nothing when a group is dropped on itself', 1, 3, 'a G(b c) d H(e)'],
  ])('moves %s', (_description, fromIndex, toIndex, expectedTree) => {
    expect(formatTree(moveRow(ITEMS, fromIndex, toIndex))).toBe(expectedTree);
  });
});

describe('findAdjacentMove', () => {
  it.each([
    ['a', 'up', undefined],
    ['H', 'down', undefined],
    ['a', 'down', { fromIndex: 0, toIndex: 1, effect: 'enterGroup' }],
    ['c', 'down', { fromIndex: 3, toIndex: 4, effect: 'leaveGroup' }],
    ['G', 'down', { fromIndex: 1, toIndex: 5, effect: 'reorder' }],
  ])('finds the move of %s %s', (itemId, direction, expectedMove) => {
    expect(findAdjacentMove(ITEMS, itemId, direction)).toEqual(expectedMove);
  });
});
