import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EditorTotalFooter } from '@/components/timers/EditorTotalFooter';
import { SaveFailureNotice } from '@/components/ui/SaveFailureNotice';
import { useEditorStore } from '@/state/editorStore';

import { ItemList, type ItemListHandle } from './components/ItemList';
import { UndoButton } from './components/UndoButton';
import { useEditorExit } from './hooks/useEditorExit';

export const EditorScreen = (): ReactNode => {
  const { t } = useTranslation();
  const listRef = useRef<ItemListHandle>(null);
  const isNewTimer = useEditorStore(({ origin }) => origin !== 'stored');
  const { saveTimer, saveError } = useEditorExit(() => listRef.current?.scrollToFirstIssue());

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isNewTimer ? 'create.title' : 'editor.editTitle')}
          action={<UndoButton />}
        />
      }
      footer={
        <>
          <SaveFailureNotice error={saveError} />
          <EditorTotalFooter buttonLabel={t('common.save')} onPress={saveTimer} />
        </>
      }
      hasOwnList
    >
      <ItemList ref={listRef} />
    </Screen>
  );
};
