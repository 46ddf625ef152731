import { useMemo } from 'react';

import { locateIssues } from '@/core/editor/locateIssues';
import { type ItemRow, listItemRows } from '@/core/timer/itemRows';
import type { TimerIssueCode } from '@/core/timer/validateTimer';
import { useEditorStore } from '@/state/editorStore';

interface ItemRows {
  rows: ItemRow[];
  /** `undefined` until the first Save. From then on, issues follow each edit. */
  issuesByItemId: ReadonlyMap<string, TimerIssueCode> | undefined;
}

export const useItemRows = (): ItemRows => {
  const items = useEditorStore(({ timer }) => timer.items);
  const initialTimer = useEditorStore((state) => state.initialTimer);
  const hasAttemptedSave = useEditorStore((state) => state.hasAttemptedSave);
  return useMemo(
    () => ({
      rows: listItemRows(items),
      issuesByItemId: hasAttemptedSave ? locateIssues({ ...initialTimer, items }) : undefined,
    }),
    [hasAttemptedSave, initialTimer, items],
  );
};
