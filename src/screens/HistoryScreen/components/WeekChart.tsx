import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/layout/Stack';
import { Typography } from '@/components/ui/Typography';
import { formatDuration } from '@/core/duration';
import { type SessionDay, sumElapsedSec } from '@/core/history/sessionCalendar';
import { formatWeekday } from '@/i18n/formatDate';
import { defineStyles } from '@/theme/defineStyles';

const MAX_BAR_HEIGHT = 96;

interface WeekChartProps {
  days: SessionDay[];
  todayStartMs: number;
}

export const WeekChart = ({ days, todayStartMs }: WeekChartProps): ReactNode => {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const maxDaySec = Math.max(1, ...days.map(({ sessions }) => sumElapsedSec(sessions)));

  return (
    <Row style={styles.chart}>
      {days.map(({ dayStartMs, sessions }) => {
        const elapsedSec = sumElapsedSec(sessions);
        const isToday = dayStartMs === todayStartMs;
        const height = (elapsedSec / maxDaySec) * MAX_BAR_HEIGHT;
        return (
          <Column
            key={dayStartMs}
            isFlexible
            gap="xs"
            accessible
            aria-label={`${formatWeekday(i18n, dayStartMs, 'long')}: ${formatDuration(elapsedSec)}`}
          >
            <View style={styles.barArea}>
              <View style={[styles.bar, sessions.length > 0 && styles.activeBar, { height }]} />
            </View>
            <Typography
              variant={isToday ? 'captionStrong' : 'caption'}
              tone={isToday ? 'text' : 'mutedText'}
              isCentered
            >
              {formatWeekday(i18n, dayStartMs, 'narrow')}
            </Typography>
          </Column>
        );
      })}
    </Row>
  );
};

const useStyles = defineStyles((colors) => ({
  chart: { gap: 10 },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { minHeight: 4, borderRadius: 8, backgroundColor: colors.control },
  activeBar: { minHeight: 8, backgroundColor: colors.accent },
}));
