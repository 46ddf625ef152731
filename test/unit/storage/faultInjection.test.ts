import { DEFAULT_SETTINGS } from '@/core/settings/settingsSchema';

import { createStorage, openStorage } from './storageHarness';
import { buildSession, buildTimer } from '../../helpers/builders';

const KEPT_TIMER = buildTimer({ name: 'Kept' });
const TARGET_TIMER = buildTimer({ name: 'Target' });
const SESSION = buildSession();
const STORED_VALUES = {
  timers: [KEPT_TIMER, { name: 'Invalid' }, TARGET_TIMER],
  'sessions:2027-01': [SESSION],
};

const OPERATIONS = {
  addTimer: (storage) => storage.saveTimer(buildTimer()),
  replaceTimer: (storage) => storage.saveTimer({ ...TARGET_TIMER, name: 'Renamed' }),
  updateTimer: (storage) => storage.updateTimer(TARGET_TIMER.id, { isFavorite: true }),
  deleteTimers: (storage) => storage.deleteTimers([TARGET_TIMER.id]),
  updateSettings: (storage) => storage.updateSettings({ volume: 0 }),
  addSession: (storage) => storage.addSession(buildSession()),
  deleteSession: (storage) => storage.deleteSession(SESSION),
  clearSessions: (storage) => storage.clearSessions(),
  readBackup: (storage) => storage.readBackup(),
  applyImport: (storage) =>
    storage.applyImport({
      timers: [buildTimer()],
      sessions: [buildSession()],
      settings: DEFAULT_SETTINGS,
    }),
  discardUnreadableEntries: (storage) =>
    storage.listTimers().then(storage.discardUnreadableEntries),
};

/** Runs `operation` with its storage call number `failingCallNumber` rejecting. */
const runWithFault = async (operation, failingCallNumber) => {
  const storage = createStorage(STORED_VALUES);
  let callCount = 0;
  storage.keyValueStore.failCalls(() => ++callCount === failingCallNumber);
  const [{ status }] = await Promise.allSettled([operation(storage)]);
  storage.keyValueStore.stopFailing();
  return { status, callCount, timers: await openStorage(storage.keyValueStore).listTimers() };
};

it.each(Object.entries(OPERATIONS))(
  '%s reports the failure of any one call and loses no timer',
  async (_name, operation) => {
    const { callCount } = await runWithFault(operation, Infinity);
    expect(callCount).toBeGreaterThan(1);

    for (let callNumber = 1; callNumber <= callCount; callNumber++) {
      const { status, timers } = await runWithFault(operation, callNumber);

      expect(status).toBe('rejected');
      expect(timers.slice(0, 2)).toEqual([KEPT_TIMER, TARGET_TIMER]);
    }
  },
);
