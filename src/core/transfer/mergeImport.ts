import type { Session } from '../history/sessionSchema';
import type { CreateId } from '../timer/createTimer';
import { serializeDefinition } from '../timer/serializeDefinition';
import type { Timer } from '../timer/timerSchema';

/** Keeps the imported timers whose name, steps or cues differ from those of every stored timer. */
export const listNewTimers = (
  importedTimers: readonly Timer[],
  storedTimers: readonly Timer[],
): Timer[] => {
  const storedDefinitions = new Set(storedTimers.map(serializeDefinition));
  return importedTimers.filter((timer) => !storedDefinitions.has(serializeDefinition(timer)));
};

/** Appends the new timers. One whose id is in use gets a new id, so that nothing is replaced. */
export const mergeTimers = (
  importedTimers: readonly Timer[],
  storedTimers: readonly Timer[],
  createId: CreateId,
): Timer[] => {
  const usedIds = new Set(storedTimers.map(({ id }) => id));
  const addedTimers = listNewTimers(importedTimers, storedTimers).map((timer) => {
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
  importedTimers: readonly Timer[],
  storedTimers: readonly Timer[],
): Session[] => {
  const storedIdsByDefinition = new Map(
    storedTimers.map((timer) => [serializeDefinition(timer), timer.id]),
  );
  const storedIdsByImportedId = new Map(
    importedTimers.map((timer) => [
      timer.id,
      storedIdsByDefinition.get(serializeDefinition(timer)),
    ]),
  );
  for (const { id } of storedTimers) storedIdsByImportedId.delete(id);
  return sessions.map((session) => ({
    ...session,
    timerId: storedIdsByImportedId.get(session.timerId) ?? session.timerId,
  }));
};
