import * as fc from 'fast-check';

import { ACCENT_IDS } from '@/core/settings/settingsSchema';
import { serializeBackup } from '@/core/transfer/exportFile';
import { parseImportFile } from '@/core/transfer/parseImportFile';

import { createStorage } from './storageHarness';
import { PROPERTY_OPTIONS, timerArbitrary } from '../../helpers/arbitraries';
import { buildSession, buildTimer } from '../../helpers/builders';
import { buildFileText, buildPickedFile } from '../../helpers/files';

const dataArbitrary = fc.record({
  timers: fc.array(timerArbitrary, { maxLength: 4 }),
  sessions: fc.array(
    fc
      .date({ min: new Date('2020-01-01'), max: new Date('2027-01-01'), noInvalidDate: true })
      .map((date) => buildSession({ startedAt: date.toISOString() })),
  ),
  settings: fc.record({
    volume: fc.nat(100).map((percent) => percent / 100),
    keepAwake: fc.boolean(),
    accentId: fc.constantFrom(...ACCENT_IDS),
  }),
});

const createBackup = async ({ timers, sessions, settings }) => {
  const storage = createStorage();
  await Promise.all([
    ...timers.map(storage.saveTimer),
    ...sessions.map(storage.addSession),
    storage.updateSettings(settings),
  ]);
  return storage.readBackup();
};

const importText = async (storage, text) =>
  storage.applyImport((await parseImportFile(buildPickedFile(text))).value);

it('restores identical timers, sessions and settings after a wipe', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    const backup = await createBackup(data);
    const emptyStorage = createStorage();

    await importText(emptyStorage, serializeBackup(backup));

    expect(await emptyStorage.readBackup()).toEqual(backup);
    expect(backup.timers).toEqual(data.timers);
    expect(backup.sessions).toHaveLength(data.sessions.length);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('adds nothing when a backup is restored twice', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    const text = serializeBackup(await createBackup(data));
    const storage = createStorage();
    await importText(storage, text);
    const textsAfterFirstImport = storage.keyValueStore.getTexts();

    await importText(storage, text);

    expect(storage.keyValueStore.getTexts()).toEqual(textsAfterFirstImport);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

describe('a timer that was edited after its export', () => {
  const editedTimer = buildTimer({ id: 'same-id', name: 'Edited' });
  const text = buildFileText({ timers: [{ ...editedTimer, name: 'Exported' }] });

  it('is kept, and the imported version gets a new id', async () => {
    const storage = createStorage({ timers: [editedTimer] });

    await importText(storage, text);

    expect(await storage.listTimers()).toMatchObject([
      editedTimer,
      { name: 'Exported', id: expect.not.stringMatching('same-id') },
    ]);
  });

  it('gains only one imported version from two imports', async () => {
    const storage = createStorage({ timers: [editedTimer] });

    await importText(storage, text);
    await importText(storage, text);

    expect(await storage.listTimers()).toHaveLength(2);
  });
});

it("links a skipped timer's sessions to the equal timer that is stored", async () => {
  const storage = createStorage({ timers: [buildTimer({ id: 'stored' })] });
  const text = buildFileText({
    timers: [buildTimer({ id: 'exported' })],
    sessions: [buildSession({ timerId: 'exported' })],
  });

  await importText(storage, text);

  expect((await storage.readBackup()).sessions).toMatchObject([{ timerId: 'stored' }]);
});
