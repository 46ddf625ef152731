import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/modals/ToastProvider';
import type { EditContext } from '@/core/editor/itemEdits';
import type { Timer } from '@/core/timer/timerSchema';
import { useEditContext } from '@/hooks/useEditContext';
import { formatIssue } from '@/i18n/formatTimer';
import { editTimer } from '@/state/editorStore';

type ItemEdit = (timer: Timer, context: EditContext) => void;

/** Returns a function that applies an edit to the tree, and names the item limit if it is hit. */
export const useItemEdit = (): ((applyEdit: ItemEdit) => void) => {
  const { t } = useTranslation();
  const context = useEditContext();
  const showToast = useToast();
  return (applyEdit) => {
    const isApplied = editTimer((timer) => applyEdit(timer, context));
    if (!isApplied) showToast({ title: formatIssue(t, 'tooManyItems'), isError: true });
  };
};
