import {
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useState,
} from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { usePageListProps } from '@/components/layout/usePageScrollProps';
import type { ItemRow } from '@/core/timer/itemRows';
import { moveEditorRow } from '@/state/editorActions';
import { SIZES, SPACING } from '@/theme/metrics';

import { EmptyItemList } from './EmptyItemList';
import { GroupFooterRow } from './GroupFooterRow';
import { GroupHeaderRow } from './GroupHeaderRow';
import { ItemMenu, type MenuTarget } from './ItemMenu';
import { NameSection } from './NameSection';
import { OptionsSection } from './OptionsSection';
import { StepRow } from './StepRow';
import { useIssueScroll } from '../hooks/useIssueScroll';
import { useItemRows } from '../hooks/useItemRows';

/** Drags start only in the column of handles, which leaves the rest to scrolling and going back. */
const HANDLE_COLUMN = { right: 0, width: SIZES.touchTarget + 2 * SPACING.lg };

export interface ItemListHandle {
  scrollToFirstIssue: () => void;
}

export const ItemList = memo(function ItemList({ ref }: { ref: Ref<ItemListHandle> }): ReactNode {
  const pageListProps = usePageListProps();
  const { rows, issuesByItemId } = useItemRows();

  const { listRef, scrollToFirstIssue, handleUnmeasuredRow } = useIssueScroll();
  useImperativeHandle(ref, () => ({ scrollToFirstIssue }));

  const [panGesture] = useState(() => Gesture.Pan().hitSlop(HANDLE_COLUMN));
  const [draggedItemId, setDraggedItemId] = useState<string | null>(null);
  // The list resets its dragged cells on its next render, so even a drop that moves nothing needs one.
  const [dropCount, setDropCount] = useState(0);
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);

  const renderRow = ({ item: row }: { item: ItemRow }): ReactElement => {
    const isGroupDragged = row.group?.id === draggedItemId;
    const sharedProps = {
      issueCode: issuesByItemId?.get(row.key),
      isGroupDragged,
      onOpenMenu: setMenuTarget,
      onDragChange: setDraggedItemId,
    };
    switch (row.kind) {
      case 'step':
        return (
          <StepRow
            step={row.step}
            stepNumber={row.stepNumber}
            isInGroup={row.group !== null}
            {...sharedProps}
          />
        );
      case 'groupHeader':
        return <GroupHeaderRow group={row.group} {...sharedProps} />;
      case 'groupFooter':
        return <GroupFooterRow groupId={row.group.id} isGroupDragged={isGroupDragged} />;
    }
  };

  return (
    <>
      <ReorderableList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        panGesture={panGesture}
        extraData={dropCount}
        onReorder={({ from, to }) => {
          moveEditorRow(from, to);
          setDropCount((count) => count + 1);
        }}
        onScrollToIndexFailed={handleUnmeasuredRow}
        ListHeaderComponent={NameSection}
        ListEmptyComponent={EmptyItemList}
        ListFooterComponent={OptionsSection}
        {...pageListProps}
      />
      {menuTarget && <ItemMenu {...menuTarget} onClose={() => setMenuTarget(null)} />}
    </>
  );
});
