import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { validateTimer } from '@/core/timer/validateTimer';
import { useSaveTimer } from '@/data/timerQueries';
import { useConfirmDeletion } from '@/hooks/useConfirmDeletion';
import { replaceStackWith, useStackNavigation } from '@/navigation/routes';
import { getIsoDateTime } from '@/services/clock';
import { useServices } from '@/services/services';
import {
  getEditorState,
  hasUnsavedEdits,
  markSaveAttempted,
  useEditorStore,
} from '@/state/editorStore';

interface EditorExit {
  saveTimer: () => void;
  saveError: Error | null;
}

/** The two ways out of the Editor: Save opens the Summary, and leaving with edits asks first. */
export const useEditorExit = (onInvalid: () => void): EditorExit => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const hasEdits = useEditorStore(hasUnsavedEdits);
  const { mutateAsync, error, isSuccess: isSaved } = useSaveTimer({ shouldReportFailure: false });

  const confirmAndLeave = async (action: NavigationAction): Promise<void> => {
    const isConfirmed = await confirmDeletion({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) navigation.dispatch(action);
  };
  usePreventRemove(hasEdits && !isSaved, ({ data }) => void confirmAndLeave(data.action));

  // An effect, so that the guard above is released before the Editor is removed.
  useEffect(() => {
    if (!isSaved) return;
    navigation.dispatch(replaceStackWith('Summary', { timerId: getEditorState().timer.id }));
  }, [isSaved, navigation]);

  const saveTimer = useExclusiveAction(async () => {
    if (isSaved) return;
    Keyboard.dismiss();
    markSaveAttempted();
    const timer = { ...getEditorState().timer, templateId: null, updatedAt: getIsoDateTime(clock) };
    if (!validateTimer(timer).isOk) {
      onInvalid();
      return;
    }
    // The mutation's `error` reports a failure.
    await mutateAsync(timer).catch(() => undefined);
  });

  return { saveTimer, saveError: error };
};
