import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Session } from '@/core/history/sessionSchema';
import { formatFullDate } from '@/i18n/formatDate';
import { formatSessionOutcome } from '@/i18n/formatSession';
import { joinDetails } from '@/i18n/formatTimer';
import { defineStyles } from '@/theme/defineStyles';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { ElapsedTimeRing } from './ElapsedTimeRing';
import { layoutStyles } from '../layout/layoutStyles';
import { Column, Row } from '../layout/Stack';
import { LogoMark } from '../ui/LogoMark';
import { Typography } from '../ui/Typography';
import { Wordmark } from '../ui/Wordmark';

interface SessionImageProps {
  session: Session;
  ringSize: number;
  ref: Ref<View>;
}

/** The view that is captured and shared. It is opaque and square-cornered, as an image should be. */
export const SessionImage = ({ session, ringSize, ref }: SessionImageProps): ReactNode => {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { outcome, completedRoundCount } = session;
  return (
    // Android can only capture a view that is not collapsed into its parent.
    <View ref={ref} collapsable={false} style={styles.image}>
      <LogoMark size={260} color={colors.control} style={styles.backgroundMark} />
      <Row gap="sm" style={layoutStyles.wrappingRow}>
        <Wordmark />
        <Typography variant="caption" tone="mutedText">
          {formatFullDate(i18n, session.startedAt)}
        </Typography>
      </Row>
      <ElapsedTimeRing session={session} size={ringSize} />
      <Column gap="sm" style={layoutStyles.centered}>
        <Typography variant="title" isCentered>
          {session.timerName}
        </Typography>
        <View style={styles.outcome}>
          <Typography variant="label" tone="textOnAccent" isCentered>
            {joinDetails([
              formatSessionOutcome(t, session),
              outcome === 'completed' &&
                completedRoundCount > 0 &&
                t('units.rounds', { count: completedRoundCount }),
            ])}
          </Typography>
        </View>
      </Column>
    </View>
  );
};

const useStyles = defineStyles((colors) => ({
  image: { gap: SPACING.lg, padding: SPACING.xl, overflow: 'hidden', backgroundColor: colors.card },
  backgroundMark: { position: 'absolute', right: -130, bottom: -130, opacity: 0.5 },
  outcome: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.accent,
  },
}));
