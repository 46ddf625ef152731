import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/core/duration';
import type { Session } from '@/core/history/sessionSchema';
import { fitTimeFontSize } from '@/theme/typography';

import { SessionRing } from './SessionRing';
import { layoutStyles } from '../layout/layoutStyles';
import { Column } from '../layout/Stack';
import { Typography } from '../ui/Typography';

interface ElapsedTimeRingProps {
  session: Session;
  size: number;
}

export const ElapsedTimeRing = ({ session, size }: ElapsedTimeRingProps): ReactNode => {
  const { t } = useTranslation();
  const elapsedTime = formatDuration(session.elapsedSec);
  return (
    <Column
      accessible
      aria-label={`${t('session.elapsedTime')}: ${elapsedTime}`}
      style={layoutStyles.centered}
    >
      <SessionRing session={session} size={size} strokeWidth={size * 0.08}>
        <Typography displaySize={fitTimeFontSize(elapsedTime, size * 0.68, size * 0.33)}>
          {elapsedTime}
        </Typography>
        <Typography variant="detail" tone="mutedText" maxFontSizeMultiplier={1.2}>
          {t('session.elapsedTime')}
        </Typography>
      </SessionRing>
    </Column>
  );
};
