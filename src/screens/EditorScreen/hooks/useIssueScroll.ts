import { type RefObject, useRef } from 'react';
import type { FlatList } from 'react-native';

import { locateIssues } from '@/core/editor/locateIssues';
import { timerDefinitionSchema } from '@/core/timer/definitionSchema';
import { type ItemRow, listItemRows } from '@/core/timer/itemRows';
import { findFieldIssueCode } from '@/core/timer/validateTimer';
import { getEditorState } from '@/state/editorStore';

/** The time that the list gets to measure the rows around an estimated offset. */
const MEASUREMENT_DELAY_MS = 100;

interface IssueScroll {
  listRef: RefObject<FlatList<ItemRow> | null>;
  scrollToFirstIssue: () => void;
  handleUnmeasuredRow: (row: { index: number; averageItemLength: number }) => void;
}

export const useIssueScroll = (): IssueScroll => {
  const listRef = useRef<FlatList<ItemRow>>(null);

  const scrollToFirstIssue = (): void => {
    const { timer } = getEditorState();
    if (findFieldIssueCode(timerDefinitionSchema.shape.name, timer.name)) {
      listRef.current?.scrollToOffset({ offset: 0 });
      return;
    }
    const issuesByItemId = locateIssues(timer);
    const index = listItemRows(timer.items).findIndex(({ key }) => issuesByItemId.has(key));
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  };

  return {
    listRef,
    scrollToFirstIssue,
    handleUnmeasuredRow: ({ index, averageItemLength }) => {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      setTimeout(scrollToFirstIssue, MEASUREMENT_DELAY_MS);
    },
  };
};
