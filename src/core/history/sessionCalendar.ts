import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { sumValues } from '../math';
import type { Session } from './sessionSchema';

const DAYS_PER_WEEK = 7;

export interface SessionDay {
  /** Local midnight, in epoch milliseconds. */
  dayStartMs: number;
  sessions: Session[];
}

/** Returns `YYYY-MM` in UTC, so that a session's storage key is the same in every time zone. */
export const getMonthId = (dateTime: string | number): string =>
  new Date(dateTime).toISOString().slice(0, 'YYYY-MM'.length);

export const getDayStartMs = (dateTime: string | number): number => startOfDay(dateTime).getTime();

// startOfDay is applied last, since a daylight-saving change can move or remove midnight.
export const shiftDay = (epochMs: number, dayCount: number): number =>
  startOfDay(addDays(epochMs, dayCount)).getTime();

/** `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export const getWeekStartMs = (epochMs: number, firstWeekday: number): number =>
  shiftDay(epochMs, -((new Date(epochMs).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));

export const sumElapsedSec = (sessions: readonly Session[]): number =>
  sumValues(sessions, ({ elapsedSec }) => elapsedSec);

/** Groups `sessions` by the local day on which they started, newest first. */
export const groupSessionsByDay = (sessions: readonly Session[]): SessionDay[] => {
  const days: SessionDay[] = [];
  const sortedSessions = [...sessions].sort(
    (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
  for (const session of sortedSessions) {
    const dayStartMs = getDayStartMs(session.startedAt);
    const lastDay = days.at(-1);
    if (lastDay?.dayStartMs === dayStartMs) lastDay.sessions.push(session);
    else days.push({ dayStartMs, sessions: [session] });
  }
  return days;
};

export const listWeekDays = (sessions: readonly Session[], weekStartMs: number): SessionDay[] =>
  Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const dayStartMs = shiftDay(weekStartMs, dayIndex);
    return {
      dayStartMs,
      sessions: sessions.filter(({ startedAt }) => getDayStartMs(startedAt) === dayStartMs),
    };
  });
