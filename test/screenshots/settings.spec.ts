import { DEFAULT_SETTINGS } from '@/core/settings/settingsSchema';
import { serializeBackup } from '@/core/transfer/exportFile';

import { CIRCUIT, SESSIONS, STRENGTH, TIMERS } from './sampleData';
import { test } from './screenshotTest';

const BACKUP_TEXT = serializeBackup({
  timers: [...TIMERS, { ...STRENGTH, items: [] }],
  sessions: SESSIONS,
  settings: DEFAULT_SETTINGS,
  unreadable: [],
});

test.beforeEach(async ({ app, t }) => {
  await app.openApp({ timers: [CIRCUIT] });
  await app.tapControl(t('common.openMenu'));
  await app.tapControl(t('settings.title'));
});

test('all sections', async ({ captureScreen, scrollToEnd }) => {
  await captureScreen('settings');
  await scrollToEnd();
  await captureScreen('settings-end');
});

test('language, in another accent', async ({ app, t, captureScreen }) => {
  await app.tapControl(t('settings.accents.mint'), 'radio');
  await app.tapControl(t('settings.language'));
  await captureScreen('settings-language');
});

test('import preview', async ({ app, t, captureScreen }) => {
  await app.pickFile(t('settings.restore'), 'rondo-backup-2027-01-09.json', BACKUP_TEXT);
  await captureScreen('settings-import');
});

test('import of a truncated file', async ({ app, t, captureScreen }) => {
  await app.pickFile(t('settings.restore'), 'rondo-backup.json', BACKUP_TEXT.slice(0, 500));
  await captureScreen('settings-import-failed');
});
