import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionSheet } from '@/components/modals/ActionSheet';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { IconButton } from '@/components/ui/IconButton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTimers, useUpdateTimer } from '@/data/timerQueries';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useRunLauncher } from '@/hooks/useRunLauncher';
import { useTimerActions } from '@/hooks/useTimerActions';
import { returnToLibrary, useStackNavigation } from '@/navigation/routes';

import { SummaryLayout } from './SummaryLayout';

export const StoredTimerSummary = ({ timerId }: { timerId: string }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openLibrary = (): void => navigation.dispatch(returnToLibrary());
  const timer = useTimers().find(({ id }) => id === timerId);
  const { mutate: updateTimer } = useUpdateTimer();
  const { openEditor } = useOpenEditor();
  const { startTimer } = useRunLauncher();
  const { listMenuActions } = useTimerActions(openLibrary);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!timer) {
    return (
      <Screen header={<ScreenHeader />}>
        <StateMessage
          icon="timer-outline"
          title={t('summary.notFoundTitle')}
          message={t('summary.notFoundMessage')}
        >
          <CapsuleButton label={t('common.backToLibrary')} onPress={openLibrary} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <>
      <SummaryLayout
        timer={timer}
        headerAction={
          <IconButton
            icon="ellipsis-vertical"
            iconSize={22}
            accessibilityLabel={t('common.optionsFor', { name: timer.name })}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        onChangeRunControls={(runControls) => updateTimer({ timerId, changes: { runControls } })}
        onEdit={() => openEditor(timer, 'stored')}
        onStart={() => startTimer(timer)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={timer.name}
          actions={listMenuActions(timer)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};
