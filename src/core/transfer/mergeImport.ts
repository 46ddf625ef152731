import type { Session } from '../history/sessionSchema';
import type { CreateId } from '../timer/createTimer';
import { serializeDefinition } from '../timer/serializeDefinition';
import type { Timer } from '../timer/timerSchema';

export interface TimerComparison {
  /** The imported timers whose name, steps or cues differ from those of every stored timer. */
  newTimers: Timer[];
  /** Maps each other imported timer to its stored equal, unless its own id is stored. */
  storedIdsByImportedId: Map<string, string>;
}

export const compareTimers = (
  importedTimers: readonly Timer[],
  storedTimers: readonly Timer[],
): TimerComparison => {
  const storedIds = new Set(storedTimers.map(({ id }) => id));
  const storedIdsByDefinition = new Map(
    storedTimers.map((timer) => [serializeDefinition(timer), timer.id]),
  );
  const comparison: TimerComparison = { newTimers: [], storedIdsByImportedId: new Map() };
  for (const timer of importedTimers) {
    const storedId = storedIdsByDefinition.get(serializeDefinition(timer));
    if (storedId === undefined) comparison.newTimers.push(timer);
    else if (!storedIds.has(timer.id)) comparison.storedIdsByImportedId.set(timer.id, storedId);
  }
  return comparison;
};

/** Appends `newTimers`. One whose id is in use gets a new id, so that nothing is replaced. */
export const appendTimers = (
  newTimers: readonly Timer[],
  storedTimers: readonly Timer[],
  createId: CreateId,
): Timer[] => {
  const usedIds = new Set(storedTimers.map(({ id }) => id));
  const addedTimers = newTimers.map((timer) => {
    const id = usedIds.has(timer.id) ? createId() : timer.id;
    usedIds.add(id);
    return { ...timer, id };
  });
  return [...storedTimers, ...addedTimers];
};

/** Keeps one session for each id that is not stored. Sessions never change once recorded. */
export const listNewSessions = (
  importedSessions: readonly Session[],
  storedSessions: readonly Session[],
): Session[] => {
  const sessionsById = new Map(importedSessions.map((session) => [session.id, session]));
  for (const { id } of storedSessions) sessionsById.delete(id);
  return [...sessionsById.values()];
};

/** Points the sessions of each timer that an import skips at the equal timer that is stored. */
export const relinkSessions = (
  sessions: readonly Session[],
  storedIdsByImportedId: ReadonlyMap<string, string>,
): Session[] =>
  sessions.map((session) => ({
    ...session,
    timerId: storedIdsByImportedId.get(session.timerId) ?? session.timerId,
  }));
