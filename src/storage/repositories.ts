import type { Services } from '@/services/services';

import { createJsonStore, type JsonStore } from './jsonStore';
import { createSessionRepository, type SessionRepository } from './sessionRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import { createTimerRepository, type TimerRepository } from './timerRepository';
import { createTransferRepository, type TransferRepository } from './transferRepository';

export interface Repositories {
  timerRepository: TimerRepository;
  settingsRepository: SettingsRepository;
  sessionRepository: SessionRepository;
  transferRepository: TransferRepository;
  unreadableDataRepository: Pick<JsonStore, 'listUnreadableEntries' | 'discardUnreadableEntries'>;
}

export const createRepositories = ({
  keyValueStore,
  clock,
  createId,
}: Pick<Services, 'keyValueStore' | 'clock' | 'createId'>): Repositories => {
  const jsonStore = createJsonStore(keyValueStore, clock);
  const sessionRepository = createSessionRepository(jsonStore);
  return {
    timerRepository: createTimerRepository(jsonStore),
    settingsRepository: createSettingsRepository(jsonStore),
    sessionRepository,
    transferRepository: createTransferRepository(jsonStore, sessionRepository, createId),
    unreadableDataRepository: jsonStore,
  };
};
