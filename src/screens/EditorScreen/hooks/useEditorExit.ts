import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { validateTimer } from '@/core/timer/validateTimer';
import { useSaveTimer } from '@/data/timerQueries';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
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
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const hasEdits = useEditorStore(hasUnsavedEdits);
  const { mutateAsync, error, isSuccess: isSaved } = useSaveTimer({ shouldReportFailure: false });

  useDiscardGuard(hasEdits && !isSaved);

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
