import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import {
  useReorderableDrag,
  useReorderableDragEnd,
  useReorderableDragStart,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { Row } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { useTouchFeedback } from '@/components/ui/useTouchFeedback';
import { findAdjacentMove, MOVE_DIRECTIONS } from '@/core/editor/moveItems';
import type { TimerIssueCode } from '@/core/timer/validateTimer';
import { moveEditorRow } from '@/state/editorActions';
import { getEditorState } from '@/state/editorStore';

import { useEditorStyles } from '../styles';
import type { MenuTarget } from './ItemMenu';

/** Imperceptible, but keeps a drag from starting after a tap has ended, which would lock the list. */
const DRAG_START_DELAY_MS = 50;

interface RowCallbacks {
  onOpenMenu: (target: MenuTarget) => void;
  /** Receives the item's id when its drag starts, and `null` when it ends. */
  onDragChange: (itemId: string | null) => void;
}

/** The props that step rows and group headers share. */
export interface DraggableRowProps extends RowCallbacks {
  issueCode: TimerIssueCode | undefined;
  isGroupDragged: boolean;
}

/** A row's menu button and drag handle. */
export const RowControls = ({
  itemId,
  name,
  onOpenMenu,
  onDragChange,
}: MenuTarget & RowCallbacks): ReactNode => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const playTouchFeedback = useTouchFeedback();
  const startDrag = useReorderableDrag();

  useReorderableDragStart(
    useCallback(() => {
      'worklet';
      scheduleOnRN(playTouchFeedback);
      scheduleOnRN(onDragChange, itemId);
    }, [itemId, onDragChange, playTouchFeedback]),
  );
  useReorderableDragEnd(
    useCallback(() => {
      'worklet';
      scheduleOnRN(onDragChange, null);
    }, [onDragChange]),
  );

  const moveByAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const direction = MOVE_DIRECTIONS.find((candidate) => candidate === nativeEvent.actionName);
    const move = direction && findAdjacentMove(getEditorState().timer.items, itemId, direction);
    if (move) moveEditorRow(move.fromIndex, move.toIndex);
  };

  return (
    <Row style={styles.rowControls}>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={18}
        tone="mutedText"
        accessibilityLabel={t('common.optionsFor', { name })}
        onPress={() => onOpenMenu({ itemId, name })}
      />
      <IconButton
        icon="reorder-two"
        iconSize={22}
        tone="mutedText"
        accessibilityLabel={t('editor.reorder', { name })}
        accessibilityActions={MOVE_DIRECTIONS.map((direction) => ({
          name: direction,
          label: t(`editor.moves.${direction}.reorder`),
        }))}
        onAccessibilityAction={moveByAction}
        delayLongPress={DRAG_START_DELAY_MS}
        onLongPress={startDrag}
      />
    </Row>
  );
};
