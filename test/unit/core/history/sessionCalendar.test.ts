import { countStreakDays } from '@/core/history/countStreakDays';
import { getMonthId, getWeekStartMs, groupSessionsByDay } from '@/core/history/sessionCalendar';

import { buildSession } from '../../../helpers/builders';

// jest.config.js sets the time zone to America/New_York. Times without an offset are local.
const buildSessions = (localTimes) =>
  localTimes.map((localTime) => buildSession({ startedAt: new Date(localTime).toISOString() }));

const createMonthReader = (localTimes) =>
  jest.fn(async (monthId) =>
    buildSessions(localTimes).filter(({ startedAt }) => getMonthId(startedAt) === monthId),
  );

describe('countStreakDays', () => {
  it.each([
    [
      'across a month boundary',
      ['2026-12-30T09:00', '2026-12-31T23:30', '2027-01-01T09:00'],
      '2027-01-01T12:00',
      3,
    ],
    [
      'across the start of daylight saving',
      ['2027-03-13T23:30', '2027-03-14T23:30', '2027-03-15T00:10'],
      '2027-03-15T00:20',
      3,
    ],
    [
      'across the end of daylight saving',
      ['2026-10-31T00:10', '2026-11-01T23:50', '2026-11-02T08:00'],
      '2026-11-02T09:00',
      3,
    ],
    [
      'up to yesterday while today has no session yet',
      ['2027-01-07T09:00', '2027-01-08T09:00'],
      '2027-01-09T12:00',
      2,
    ],
    [
      'two sessions on one day once',
      ['2027-01-09T08:00', '2027-01-09T09:00'],
      '2027-01-09T12:00',
      1,
    ],
    ['nothing after a whole day without a session', ['2027-01-07T09:00'], '2027-01-09T12:00', 0],
  ])('counts %s', async (_description, localTimes, now, expectedDayCount) => {
    expect(await countStreakDays(createMonthReader(localTimes), Date.parse(now))).toBe(
      expectedDayCount,
    );
  });

  it('reads no month before the streak', async () => {
    const readMonth = createMonthReader(['2026-11-09T09:00', '2027-01-09T09:00']);

    await countStreakDays(readMonth, Date.parse('2027-01-09T12:00'));

    expect(readMonth.mock.calls).toEqual([['2027-01']]);
  });
});

it.each([
  [0, '2027-01-03T00:00'],
  [1, '2027-01-04T00:00'],
  [6, '2027-01-09T00:00'],
])('starts the week of Saturday, January 9 on weekday %i', (firstWeekday, expectedStart) => {
  expect(getWeekStartMs(Date.parse('2027-01-09T12:00'), firstWeekday)).toBe(
    Date.parse(expectedStart),
  );
});

it('groups sessions by local day, newest first', () => {
  const sessions = buildSessions(['2027-01-08T08:00', '2027-01-09T08:00', '2027-01-08T23:30']);

  expect(groupSessionsByDay(sessions).map((day) => day.sessions)).toEqual([
    [sessions[1]],
    [sessions[2], sessions[0]],
  ]);
});
