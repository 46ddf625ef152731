import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { SessionOverview } from '@/components/sessions/SessionOverview';
import { ShareSessionButton } from '@/components/sessions/ShareSessionButton';
import { TimeByColor } from '@/components/timers/TimeByColor';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { Card } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { useDeleteSession } from '@/data/sessionQueries';
import { useTimers } from '@/data/timerQueries';
import { useConfirmDeletion } from '@/hooks/useConfirmDeletion';
import { useRunLauncher } from '@/hooks/useRunLauncher';
import { formatClockTime } from '@/i18n/formatDate';
import type { ScreenProps } from '@/navigation/routes';

export const SessionScreen = ({ route, navigation }: ScreenProps<'Session'>): ReactNode => {
  const { t, i18n } = useTranslation();
  const { session } = route.params;
  const timer = useTimers().find(({ id }) => id === session.timerId);
  const startTimer = useExclusiveAction(useRunLauncher().startTimer);
  const confirmDeletion = useConfirmDeletion();
  const { mutate: deleteSession } = useDeleteSession();

  const confirmAndDelete = async (): Promise<void> => {
    const prompt = { title: t('session.deleteTitle'), message: t('session.deleteMessage') };
    if (await confirmDeletion(prompt)) {
      deleteSession(session, { onSuccess: () => navigation.goBack() });
    }
  };

  return (
    <Screen
      header={<ScreenHeader action={<ShareSessionButton session={session} />} />}
      footer={
        <ButtonRow>
          <CapsuleButton
            variant="secondaryDanger"
            label={t('common.delete')}
            onPress={() => void confirmAndDelete()}
          />
          {timer && (
            <CapsuleButton label={t('session.runAgain')} onPress={() => startTimer(timer)} />
          )}
        </ButtonRow>
      }
    >
      <Column gap="md">
        <SessionOverview session={session} />
        {session.colorTimes.length > 0 && (
          <Card tab={{ icon: 'color-palette', label: t('session.timeByColor') }}>
            <TimeByColor colorTimes={session.colorTimes} />
          </Card>
        )}
        <Card>
          <StatisticRow
            statistics={[
              { label: t('session.started'), value: formatClockTime(i18n, session.startedAt) },
              { label: t('session.ended'), value: formatClockTime(i18n, session.endedAt) },
            ]}
          />
        </Card>
      </Column>
    </Screen>
  );
};
