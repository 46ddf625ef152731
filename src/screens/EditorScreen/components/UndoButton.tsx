import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { undoEdit, useEditorStore } from '@/state/editorStore';

export const UndoButton = (): ReactNode => {
  const { t } = useTranslation();
  const canUndo = useEditorStore(({ undoStack }) => undoStack.length > 0);
  return (
    <IconButton
      icon="arrow-undo-outline"
      iconSize={22}
      accessibilityLabel={t('editor.undo')}
      disabled={!canUndo}
      onPress={undoEdit}
    />
  );
};
