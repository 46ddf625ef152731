import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars } from 'expo-localization';
import type { i18n as I18n } from 'i18next';

import { capitalizeText } from '@/core/text';

/** An ISO 8601 string or epoch milliseconds. */
type DateTime = string | number;

const formatDateTime = (
  i18n: I18n,
  dateTime: DateTime,
  options: Intl.DateTimeFormatOptions,
): string => new Intl.DateTimeFormat(i18n.language, options).format(new Date(dateTime));

const getDateOptions = (dateTime: DateTime, today: DateTime): Intl.DateTimeFormatOptions => ({
  month: 'short',
  day: 'numeric',
  ...(!isSameYear(dateTime, today) && { year: 'numeric' }),
});

export const formatClockTime = (i18n: I18n, dateTime: DateTime): string => {
  const { uses24hourClock } = getCalendars()[0];
  return formatDateTime(i18n, dateTime, {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  });
};

export const formatWeekday = (i18n: I18n, dateTime: DateTime, width: 'narrow' | 'long'): string =>
  formatDateTime(i18n, dateTime, { weekday: width });

export const formatFullDate = (i18n: I18n, dateTime: DateTime): string =>
  formatDateTime(i18n, dateTime, { year: 'numeric', month: 'short', day: 'numeric' });

/** Returns "Today", "Yesterday", or a date such as "Thursday, Jan 7". */
export const formatDay = (i18n: I18n, dateTime: DateTime, today: DateTime): string => {
  const elapsedDayCount = differenceInCalendarDays(today, dateTime);
  if (elapsedDayCount === 0) return i18n.t('history.today');
  if (elapsedDayCount === 1) return i18n.t('history.yesterday');
  return capitalizeText(
    formatDateTime(i18n, dateTime, { weekday: 'long', ...getDateOptions(dateTime, today) }),
  );
};

export const formatLastUsed = (i18n: I18n, lastRunAt: string | null, today: DateTime): string => {
  if (lastRunAt === null) return i18n.t('library.notUsedYet');
  const elapsedDayCount = differenceInCalendarDays(today, lastRunAt);
  if (elapsedDayCount === 0) return i18n.t('library.lastUsedToday');
  if (elapsedDayCount === 1) return i18n.t('library.lastUsedYesterday');
  const date = formatDateTime(i18n, lastRunAt, getDateOptions(lastRunAt, today));
  return i18n.t('library.lastUsedOn', { date });
};
