import { createStorage } from './storageHarness';
import { buildSession, buildSteps, buildTimer } from '../../helpers/builders';

const STORED_TIMER = buildTimer({ name: 'Stored' });
const NEW_TIMER = buildTimer({ name: 'New' });

describe('corrupt JSON', () => {
  it('reads as an empty library and stays untouched', async () => {
    const storage = createStorage({ timers: '[{"name":' });

    expect(await storage.listTimers()).toEqual([]);
    expect(storage.keyValueStore.getTexts()).toEqual({ timers: '[{"name":' });
  });

  it('is quarantined before a write replaces it', async () => {
    const storage = createStorage({ timers: '[{"name":' });

    await storage.saveTimer(NEW_TIMER);

    expect(storage.keyValueStore.getTexts()['corrupt:timers:1000']).toBe('[{"name":');
  });

  it('is not replaced if the quarantine write fails', async () => {
    const storage = createStorage({ timers: '[{"name":' });
    storage.keyValueStore.failCalls((_methodName, key) => key?.startsWith('corrupt:'));

    await expect(storage.saveTimer(NEW_TIMER)).rejects.toThrow('Injected failure');
    expect(storage.keyValueStore.getTexts().timers).toBe('[{"name":');
  });
});

describe('an invalid timer among valid ones', () => {
  const storedValues = { timers: [{ name: 'Invalid' }, STORED_TIMER] };

  it('does not hide the valid ones', async () => {
    expect(await createStorage(storedValues).listTimers()).toEqual([STORED_TIMER]);
  });

  it('moves to quarantine on the next write', async () => {
    const { keyValueStore, saveTimer } = createStorage(storedValues);

    await saveTimer(NEW_TIMER);

    expect(keyValueStore.getValue('timers')).toEqual([STORED_TIMER, NEW_TIMER]);
    expect(keyValueStore.getValue('corrupt:timers:1000')).toEqual([{ name: 'Invalid' }]);
  });

  it('is included in a backup', async () => {
    const { unreadable } = await createStorage(storedValues).readBackup();

    expect(unreadable).toEqual([{ key: 'timers', text: '[{"name":"Invalid"}]' }]);
  });

  it('is all that a discard removes', async () => {
    const storage = createStorage({ ...storedValues, 'corrupt:settings:5': 'x' });
    await storage.listTimers();

    await storage.discardUnreadableEntries();

    expect(await storage.readBackup()).toMatchObject({ timers: [STORED_TIMER], unreadable: [] });
  });
});

it.each(['failReads', 'failWrites'])('loses nothing when a save meets %s', async (methodName) => {
  const { keyValueStore, saveTimer } = createStorage({ timers: [STORED_TIMER] });
  keyValueStore[methodName]();

  await expect(saveTimer(NEW_TIMER)).rejects.toThrow('Injected failure');
  expect(keyValueStore.getValue('timers')).toEqual([STORED_TIMER]);
});

it('keeps both of two concurrent saves', async () => {
  const { keyValueStore, saveTimer } = createStorage();

  await Promise.all([saveTimer(STORED_TIMER), saveTimer(NEW_TIMER)]);

  expect(keyValueStore.getValue('timers')).toEqual([STORED_TIMER, NEW_TIMER]);
});

it('refuses to store an invalid timer', async () => {
  await expect(createStorage().saveTimer(buildTimer({ items: [] }))).rejects.toMatchObject({
    failure: 'invalidValue',
  });
});

it('records schema version 1 with the first write', async () => {
  const { keyValueStore, saveTimer } = createStorage();

  await saveTimer(NEW_TIMER);

  expect(keyValueStore.getTexts().schemaVersion).toBe('1');
});

it('refuses to write over a newer schema version', async () => {
  const { keyValueStore, saveTimer } = createStorage({ schemaVersion: 2 });

  await expect(saveTimer(NEW_TIMER)).rejects.toMatchObject({ failure: 'newerVersion' });
  expect(keyValueStore.setItem).not.toHaveBeenCalled();
});

it('keeps the valid settings beside an invalid one', async () => {
  const { getSettings } = createStorage({ settings: { volume: 'loud', accentId: 'mint' } });

  expect(await getSettings()).toMatchObject({ volume: 0.8, accentId: 'mint' });
});

it('stores a session once, under its month', async () => {
  const { keyValueStore, addSession } = createStorage();
  const session = buildSession({ startedAt: '2026-12-31T12:00:00.000Z' });

  await addSession(session);
  await addSession(session);

  expect(keyValueStore.getValue('sessions:2026-12')).toEqual([session]);
});

describe('the size limit', () => {
  // 1.4 million characters, but 2.2 million UTF-8 bytes.
  const timers = Array.from({ length: 48 }, () =>
    buildTimer({ items: buildSteps(200, { label: '深'.repeat(40) }) }),
  );

  it('refuses a value above 1,900,000 UTF-8 bytes', async () => {
    await expect(createStorage({ timers }).saveTimer(NEW_TIMER)).rejects.toMatchObject({
      failure: 'valueTooLarge',
    });
  });

  it('never blocks a delete', async () => {
    const { deleteTimers, listTimers } = createStorage({ timers });

    await deleteTimers([timers[0].id]);

    expect(await listTimers()).toHaveLength(47);
  });

  it('stops an import before it writes anything', async () => {
    const { keyValueStore, applyImport } = createStorage();

    await expect(applyImport({ timers, sessions: [buildSession()] })).rejects.toMatchObject({
      failure: 'valueTooLarge',
    });
    expect(keyValueStore.getTexts()).toEqual({});
  });
});
