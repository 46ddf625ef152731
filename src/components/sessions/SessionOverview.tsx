import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Session } from '@/core/history/sessionSchema';
import { formatClockTime, formatDay } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/formatTimer';
import { useServices } from '@/services/services';

import { ElapsedTimeRing } from './ElapsedTimeRing';
import { SessionStatistics } from './SessionStatistics';
import { Column } from '../layout/Stack';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

/** The outcome, ring and statistics that Done and a session's detail both start with. */
export const SessionOverview = ({ session }: { session: Session }): ReactNode => {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const { height } = useWindowDimensions();
  const day = formatDay(i18n, session.startedAt, clock.getEpochMs());
  return (
    <Column gap="xxl">
      <Column>
        <Typography displaySize={56} role="heading" isCentered>
          {t(`session.titles.${session.outcome}`)}
        </Typography>
        <Typography tone="mutedText" isCentered>
          {joinDetails([session.timerName, `${day}, ${formatClockTime(i18n, session.startedAt)}`])}
        </Typography>
      </Column>
      <ElapsedTimeRing session={session} size={height / 3} />
      <Card tab={{ icon: 'stats-chart', label: t('session.title') }}>
        <SessionStatistics session={session} />
      </Card>
    </Column>
  );
};
