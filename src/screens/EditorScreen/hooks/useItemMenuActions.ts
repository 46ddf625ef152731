import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/modals/ActionSheet';
import { deleteItem, duplicateItem, ungroupSteps, wrapInGroup } from '@/core/editor/itemEdits';
import { findAdjacentMove, MOVE_DIRECTIONS } from '@/core/editor/moveItems';
import { useStackNavigation } from '@/navigation/routes';
import { moveEditorRow } from '@/state/editorActions';
import { useEditorStore } from '@/state/editorStore';

import { useItemEdit } from './useItemEdit';

export const useItemMenuActions = (itemId: string): SheetAction[] => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const editItems = useItemEdit();
  const items = useEditorStore(({ timer }) => timer.items);
  const topLevelKind = items.find(({ id }) => id === itemId)?.kind;

  const moveActions = MOVE_DIRECTIONS.flatMap((direction): SheetAction[] => {
    const move = findAdjacentMove(items, itemId, direction);
    if (!move) return [];
    const label = t(`editor.moves.${direction}.${move.effect}`);
    const onSelect = (): void => moveEditorRow(move.fromIndex, move.toIndex);
    return [{ label, icon: `arrow-${direction}`, onSelect }];
  });

  const groupActions: SheetAction[] = [
    {
      label: t('group.title'),
      icon: 'options-outline',
      onSelect: () => navigation.navigate('GroupDetail', { groupId: itemId }),
    },
    {
      label: t('editor.ungroup'),
      icon: 'unlink-outline',
      onSelect: () => editItems((timer) => ungroupSteps(timer, itemId)),
    },
  ];

  const wrapAction: SheetAction = {
    label: t('editor.wrapInGroup'),
    icon: 'repeat',
    onSelect: () => editItems((timer, context) => wrapInGroup(timer, itemId, context)),
  };

  return [
    ...(topLevelKind === 'group' ? groupActions : []),
    ...(topLevelKind === 'step' ? [wrapAction] : []),
    ...moveActions,
    {
      label: t('common.duplicate'),
      icon: 'copy-outline',
      onSelect: () => editItems((timer, context) => duplicateItem(timer, itemId, context)),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => editItems((timer) => deleteItem(timer, itemId)),
    },
  ];
};
