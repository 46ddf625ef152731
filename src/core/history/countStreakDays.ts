import { getDayStartMs, getMonthId, shiftDay } from './sessionCalendar';
import type { Session } from './sessionSchema';

/**
 * Counts the consecutive local days with a session, up to the day of `epochMs`. A day without a
 * session breaks the streak only once it is over. Reads only the months that the streak touches.
 */
export const countStreakDays = async (
  readMonth: (monthId: string) => Promise<Session[]>,
  epochMs: number,
): Promise<number> => {
  const loadedMonthIds = new Set<string>();
  const activeDayStarts = new Set<number>();

  const hasSessionOnDay = async (dayOffset: number): Promise<boolean> => {
    const dayStartMs = shiftDay(epochMs, dayOffset);
    const dayEndMs = shiftDay(epochMs, dayOffset + 1) - 1;
    // A local day can span two UTC months.
    for (const monthId of [getMonthId(dayStartMs), getMonthId(dayEndMs)]) {
      if (loadedMonthIds.has(monthId)) continue;
      loadedMonthIds.add(monthId);
      for (const { startedAt } of await readMonth(monthId)) {
        activeDayStarts.add(getDayStartMs(startedAt));
      }
    }
    return activeDayStarts.has(dayStartMs);
  };

  let pastDayCount = 0;
  while (await hasSessionOnDay(-pastDayCount - 1)) pastDayCount += 1;
  return (await hasSessionOnDay(0)) ? pastDayCount + 1 : pastDayCount;
};
