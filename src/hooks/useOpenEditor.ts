import { BLANK_TIMER_DEFINITION } from '@/core/editor/itemEdits';
import type { Timer } from '@/core/timer/timerSchema';
import { useStackNavigation } from '@/navigation/routes';
import { type EditorOrigin, loadEditorTimer } from '@/state/editorStore';

import { useTimerFactory } from './useTimerFactory';

interface EditorLauncher {
  openEditor: (timer: Timer, origin: EditorOrigin) => void;
  openBlankEditor: () => void;
}

export const useOpenEditor = (): EditorLauncher => {
  const navigation = useStackNavigation();
  const { createFromDefinition } = useTimerFactory();

  const openEditor = (timer: Timer, origin: EditorOrigin): void => {
    loadEditorTimer(timer, origin);
    navigation.navigate('Editor');
  };

  return {
    openEditor,
    openBlankEditor: () =>
      openEditor(createFromDefinition(BLANK_TIMER_DEFINITION, 'manual'), 'new'),
  };
};
