import { useCalendars } from 'expo-localization';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { formatDuration } from '@/core/duration';
import { getWeekStartMs, listWeekDays, sumElapsedSec } from '@/core/history/sessionCalendar';
import type { Session } from '@/core/history/sessionSchema';
import { useStreakDayCount } from '@/data/sessionQueries';

import { WeekChart } from './WeekChart';

/** Monday, in expo-localization's numbering, where Sunday is 1. */
const DEFAULT_FIRST_WEEKDAY = 2;

interface WeekCardProps {
  sessions: Session[];
  todayStartMs: number;
}

export const WeekCard = memo(function WeekCard({
  sessions,
  todayStartMs,
}: WeekCardProps): ReactNode {
  const { t } = useTranslation();
  const firstWeekday = useCalendars()[0].firstWeekday ?? DEFAULT_FIRST_WEEKDAY;
  const streakDayCount = useStreakDayCount(todayStartMs);
  const days = listWeekDays(sessions, getWeekStartMs(todayStartMs, firstWeekday - 1));
  const weekSessions = days.flatMap((day) => day.sessions);

  return (
    <Card tab={{ icon: 'calendar-outline', label: t('history.thisWeek') }}>
      <StatisticRow
        statistics={[
          { label: t('history.time'), value: formatDuration(sumElapsedSec(weekSessions)) },
          { label: t('history.sessions'), value: String(weekSessions.length) },
          { label: t('history.dayStreak'), value: String(streakDayCount ?? '–') },
        ]}
      />
      <WeekChart days={days} todayStartMs={todayStartMs} />
    </Card>
  );
});
