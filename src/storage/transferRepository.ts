import { getMonthId } from '@/core/history/sessionCalendar';
import type { CreateId } from '@/core/timer/createTimer';
import type { Timer } from '@/core/timer/timerSchema';
import type { Backup } from '@/core/transfer/exportFile';
import {
  appendTimers,
  compareTimers,
  listNewSessions,
  relinkSessions,
} from '@/core/transfer/mergeImport';
import type { ImportContent } from '@/core/transfer/parseImportFile';

import type { JsonStore } from './jsonStore';
import { type SessionRepository, stageSessions } from './sessionRepository';
import { STORED_SETTINGS } from './settingsRepository';
import { STORED_TIMERS } from './timerRepository';

/** A file's content, and the part of it that is not stored yet. */
export interface ImportPreview {
  content: ImportContent;
  newTimers: Timer[];
  newSessionCount: number;
}

export interface TransferRepository {
  readBackup: () => Promise<Backup>;
  previewImport: (content: ImportContent) => Promise<ImportPreview>;
  /** Adds timers and sessions, and replaces the settings unless `content.settings` is `null`. */
  applyImport: (content: ImportContent) => Promise<void>;
}

export const createTransferRepository = (
  jsonStore: JsonStore,
  sessionRepository: SessionRepository,
  createId: CreateId,
): TransferRepository => ({
  readBackup: async () => ({
    timers: await jsonStore.readValue(STORED_TIMERS),
    sessions: await sessionRepository.listSessions(await sessionRepository.listMonthIds()),
    settings: await jsonStore.readValue(STORED_SETTINGS),
    // Last, because it reports what the reads above found.
    unreadable: await jsonStore.listUnreadableEntries(),
  }),

  previewImport: async (content) => {
    const monthIds = content.sessions.map(({ startedAt }) => getMonthId(startedAt));
    const storedSessions = await sessionRepository.listSessions(monthIds);
    return {
      content,
      newTimers: compareTimers(content.timers, await jsonStore.readValue(STORED_TIMERS)).newTimers,
      newSessionCount: listNewSessions(content.sessions, storedSessions).length,
    };
  },

  applyImport: ({ timers, sessions, settings }) =>
    jsonStore.updateValues(async (stageUpdate) => {
      let linkedSessions = sessions;
      await stageUpdate(STORED_TIMERS, (storedTimers) => {
        const { newTimers, storedIdsByImportedId } = compareTimers(timers, storedTimers);
        linkedSessions = relinkSessions(sessions, storedIdsByImportedId);
        return appendTimers(newTimers, storedTimers, createId);
      });
      await stageSessions(stageUpdate, linkedSessions);
      if (settings) await stageUpdate(STORED_SETTINGS, () => settings);
    }),
});
