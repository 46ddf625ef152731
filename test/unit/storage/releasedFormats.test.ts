import { parseImportFile } from '@/core/transfer/parseImportFile';

import { createStorage } from './storageHarness';
import backupVersion1 from '../../fixtures/backupVersion1.json';
import storageVersion1 from '../../fixtures/storageVersion1.json';
import { buildPickedFile } from '../../helpers/files';

// Users have data in these formats. Never edit the fixtures: migrate, and add a fixture.

const EXPECTED_DATA = {
  timers: storageVersion1.timers,
  sessions: [...storageVersion1['sessions:2027-01'], ...storageVersion1['sessions:2026-12']],
  settings: storageVersion1.settings,
  unreadable: [],
};

it('opens storage of schema version 1 whole', async () => {
  expect(await createStorage(storageVersion1).readBackup()).toMatchObject(EXPECTED_DATA);
});

it('imports a file of version 1 whole', async () => {
  const storage = createStorage();
  const content = await parseImportFile(buildPickedFile(JSON.stringify(backupVersion1)));

  await storage.applyImport(content.value);

  expect(await storage.readBackup()).toMatchObject(EXPECTED_DATA);
});
