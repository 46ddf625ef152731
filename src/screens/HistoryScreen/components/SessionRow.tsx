import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsTextLarge } from '@/components/layout/useScaledWidth';
import { SessionRing } from '@/components/sessions/SessionRing';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { formatDuration } from '@/core/duration';
import type { Session } from '@/core/history/sessionSchema';
import { formatClockTime } from '@/i18n/formatDate';
import { formatSessionOutcome } from '@/i18n/formatSession';
import { joinDetails } from '@/i18n/formatTimer';
import { useStackNavigation } from '@/navigation/routes';

import { styles } from '../styles';

export const SessionRow = memo(function SessionRow({ session }: { session: Session }): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useStackNavigation();
  const isTextLarge = useIsTextLarge();
  const duration = formatDuration(session.elapsedSec);
  const detail = joinDetails([
    formatClockTime(i18n, session.startedAt),
    formatSessionOutcome(t, session),
  ]);
  const detailAndDuration = joinDetails([detail, duration]);
  return (
    <Touchable
      aria-label={session.timerName}
      accessibilityHint={detailAndDuration}
      onPress={() => navigation.navigate('Session', { session })}
      style={styles.sessionRow}
    >
      <ListRow
        leading={<SessionRing session={session} size={38} strokeWidth={6} />}
        title={session.timerName}
        detail={isTextLarge ? detailAndDuration : detail}
        trailing={!isTextLarge && <Typography variant="time">{duration}</Typography>}
      />
    </Touchable>
  );
});
