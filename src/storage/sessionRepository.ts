import { getMonthId } from '@/core/history/sessionCalendar';
import { type Session, sessionSchema } from '@/core/history/sessionSchema';
import { listNewSessions } from '@/core/transfer/mergeImport';

import type { JsonStore, UpdateValue } from './jsonStore';
import { defineStoredList, type StoredValue } from './storedValue';

const KEY_PREFIX = 'sessions:';

export interface SessionRepository {
  /** Lists the stored months as `YYYY-MM`, newest first. */
  listMonthIds: () => Promise<string[]>;
  listSessions: (monthIds: readonly string[]) => Promise<Session[]>;
  /** Does nothing if a session with this id is already stored. */
  addSession: (session: Session) => Promise<void>;
  deleteSession: (session: Session) => Promise<void>;
  clearSessions: () => Promise<void>;
}

const defineStoredMonth = (monthId: string): StoredValue<Session[]> =>
  defineStoredList(`${KEY_PREFIX}${monthId}`, (json) => sessionSchema.safeParse(json).data);

export const stageSessions = async (
  stageUpdate: UpdateValue,
  sessions: readonly Session[],
): Promise<void> => {
  const sessionsByMonthId = new Map<string, Session[]>();
  for (const session of sessions) {
    const monthId = getMonthId(session.startedAt);
    const monthSessions = sessionsByMonthId.get(monthId) ?? [];
    monthSessions.push(session);
    sessionsByMonthId.set(monthId, monthSessions);
  }
  for (const [monthId, monthSessions] of sessionsByMonthId) {
    await stageUpdate(defineStoredMonth(monthId), (storedSessions) => [
      ...storedSessions,
      ...listNewSessions(monthSessions, storedSessions),
    ]);
  }
};

export const createSessionRepository = (jsonStore: JsonStore): SessionRepository => {
  const listMonthIds = async (): Promise<string[]> => {
    const keys = await jsonStore.listKeys(KEY_PREFIX);
    return keys
      .map((key) => key.slice(KEY_PREFIX.length))
      .sort()
      .reverse();
  };

  return {
    listMonthIds,

    listSessions: async (monthIds) => {
      const storedMonths = [...new Set(monthIds)].map(defineStoredMonth);
      return (await Promise.all(storedMonths.map(jsonStore.readValue))).flat();
    },

    addSession: (session) =>
      jsonStore.updateValues((stageUpdate) =>
        stageSessions(stageUpdate, [sessionSchema.parse(session)]),
      ),

    deleteSession: (session) =>
      jsonStore.updateValue(defineStoredMonth(getMonthId(session.startedAt)), (sessions) =>
        sessions.filter(({ id }) => id !== session.id),
      ),

    clearSessions: async () => {
      const monthIds = await listMonthIds();
      await jsonStore.updateValues(async (stageUpdate) => {
        for (const monthId of monthIds) await stageUpdate(defineStoredMonth(monthId), () => []);
      });
    },
  };
};
