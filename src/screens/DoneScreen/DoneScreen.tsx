import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SessionOverview } from '@/components/sessions/SessionOverview';
import { ShareSessionButton } from '@/components/sessions/ShareSessionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { SaveFailureNotice } from '@/components/ui/SaveFailureNotice';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { useAddSession } from '@/data/sessionQueries';
import { useRunLauncher } from '@/hooks/useRunLauncher';
import { useTimerLookup } from '@/hooks/useTimerLookup';
import { returnToLibrary, type ScreenProps } from '@/navigation/routes';

export const DoneScreen = ({ route, navigation }: ScreenProps<'Done'>): ReactNode => {
  const { t } = useTranslation();
  const { session } = route.params;
  const findTimer = useTimerLookup();
  const timer = findTimer(session.timerId);
  const startTimer = useExclusiveAction(useRunLauncher().startTimer);
  const openLibrary = (): void => navigation.dispatch(returnToLibrary());

  const { mutate: addSession, error } = useAddSession();
  useEffect(() => addSession(session), [addSession, session]);

  return (
    <Screen
      header={
        <ScreenHeader
          navigationButton="close"
          onNavigate={openLibrary}
          action={<ShareSessionButton session={session} />}
        />
      }
      footer={
        <ButtonRow>
          {timer && (
            <CapsuleButton
              variant="secondary"
              label={t('session.runAgain')}
              onPress={() => startTimer(timer)}
            />
          )}
          <CapsuleButton label={t('common.backToLibrary')} onPress={openLibrary} />
        </ButtonRow>
      }
    >
      <SaveFailureNotice error={error} consequence={t('session.notRecorded')}>
        <CapsuleButton
          variant="secondary"
          label={t('common.tryAgain')}
          onPress={() => addSession(session)}
        />
      </SaveFailureNotice>
      <SessionOverview session={session} />
    </Screen>
  );
};
