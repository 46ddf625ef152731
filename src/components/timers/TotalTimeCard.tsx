import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDuration } from '@/core/duration';
import type { Timer } from '@/core/timer/timerSchema';
import { getTimerTotals } from '@/core/timer/timerTotals';
import { joinDetails, listLabelledColorTimes } from '@/i18n/formatTimer';
import { SPACING } from '@/theme/metrics';
import { fitTimeFontSize } from '@/theme/typography';

import { TimeByColor } from './TimeByColor';
import { useIsNarrow } from '../layout/useScaledWidth';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

const MAX_TOTAL_FONT_SIZE = 72;

export const TotalTimeCard = ({ timer }: { timer: Timer }): ReactNode => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  // The details stand beside the total, or below it in a narrow window.
  const totalWidth = useWindowDimensions().width * (isNarrow ? 0.7 : 0.42);

  const { durationSec, stepCount, roundCount } = getTimerTotals(timer);
  const total = formatDuration(durationSec);
  const details = [
    joinDetails([
      t('units.steps', { count: stepCount }),
      roundCount > 0 && t('units.rounds', { count: roundCount }),
    ]),
    t(`summary.progressModes.${timer.progressMode}`),
  ];

  return (
    <Card tab={{ icon: 'timer-outline', label: t('summary.totalTime') }} style={styles.content}>
      <View style={!isNarrow && styles.figureRow}>
        <Typography
          displaySize={fitTimeFontSize(total, totalWidth, MAX_TOTAL_FONT_SIZE)}
          aria-label={`${t('summary.totalTime')}: ${total}`}
        >
          {total}
        </Typography>
        <View style={styles.details}>
          {details.map((detail) => (
            <Typography
              key={detail}
              variant="caption"
              tone="mutedText"
              style={!isNarrow && styles.rightAligned}
            >
              {detail}
            </Typography>
          ))}
        </View>
      </View>
      <TimeByColor colorTimes={listLabelledColorTimes(t, timer)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, gap: SPACING.xs },
  figureRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  details: { flexShrink: 1, gap: 2, paddingBottom: SPACING.md },
  rightAligned: { textAlign: 'right' },
});
