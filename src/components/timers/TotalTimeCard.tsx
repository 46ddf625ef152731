import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatDuration } from '@/core/duration';
import type { Timer } from '@/core/timer/timerSchema';
import { getTimerTotals, listColorTotals } from '@/core/timer/timerTotals';
import { formatStepNames, joinDetails } from '@/i18n/formatTimer';
import { SPACING } from '@/theme/metrics';
import { fitTimeFontSize } from '@/theme/typography';

import { TimeByColor } from './TimeByColor';
import { layoutStyles } from '../layout/layoutStyles';
import { Column, Row } from '../layout/Stack';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

const MAX_TOTAL_FONT_SIZE = 72;
/** The share of the window's width that leaves room for the details beside the total. */
const TOTAL_WIDTH_RATIO = 0.42;

export const TotalTimeCard = ({ timer }: { timer: Timer }): ReactNode => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { durationSec, stepCount, roundCount } = getTimerTotals(timer);
  const total = formatDuration(durationSec);
  const colorTimes = listColorTotals(timer).map((colorTotal) => ({
    ...colorTotal,
    label: formatStepNames(t, colorTotal.steps),
  }));

  return (
    <Card tab={{ icon: 'timer-outline', label: t('summary.totalTime') }} style={styles.content}>
      <Row style={styles.figures}>
        <Typography
          displaySize={fitTimeFontSize(total, width * TOTAL_WIDTH_RATIO, MAX_TOTAL_FONT_SIZE)}
          aria-label={`${t('summary.totalTime')}: ${total}`}
        >
          {total}
        </Typography>
        <Column style={styles.details}>
          <Typography variant="caption" tone="mutedText" style={styles.detail}>
            {joinDetails([
              t('units.steps', { count: stepCount }),
              roundCount > 0 && t('units.rounds', { count: roundCount }),
            ])}
          </Typography>
          <Typography variant="caption" tone="mutedText" style={styles.detail}>
            {t(`summary.progressModes.${timer.progressMode}`)}
          </Typography>
        </Column>
      </Row>
      <TimeByColor colorTimes={colorTimes} />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, gap: SPACING.xs },
  figures: { alignItems: 'flex-end', columnGap: SPACING.sm },
  details: { ...layoutStyles.flexible, gap: 2, paddingVertical: SPACING.md },
  detail: { textAlign: 'right' },
});
