import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from '../browser/browserTest';
import { buildIntervalTimer, buildTimer } from '../helpers/builders';

test('the starting points follow a long list of timers', async ({ app, page }) => {
  await app.openApp({ timers: Array.from({ length: 40 }, () => buildTimer()) });
  await app.getControl('Quick timer').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(app.getControl('Tidy-up')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a shared file restores its timer after the timer is deleted', async ({ app, page }) => {
  const timer = buildIntervalTimer();
  await app.openApp({ timers: [timer] });
  const download = page.waitForEvent('download');
  await app.holdControl('Intervals');
  await app.tapSheetControl('Share');
  const fileText = await readFile(await (await download).path());
  await app.holdControl('Intervals');
  await app.tapSheetControl('Delete');
  await app.tapControl('Delete');

  await app.tapControl('New timer');
  await app.pickFile('Import a file', 'shared.json', fileText);
  await app.tapControl('Import');

  await expect.poll(() => app.readStoredValue('timers')).toEqual([timer]);
});
