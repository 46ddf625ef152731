import { defineConfig, type PlaywrightTestOptions, type Project } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const PORT = 4173;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const createScreenshotProject = (
  name: string,
  use: Partial<PlaywrightTestOptions> & { fontScale?: number },
): Project => ({
  name,
  testDir: 'test/screenshots',
  use,
});

export default defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: PHONE,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
  },
  webServer: {
    command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${PORT}`,
    url: `http://127.0.0.1:${PORT}`,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    createScreenshotProject('screens-dark', {}),
    createScreenshotProject('screens-light', { colorScheme: 'light' }),
    createScreenshotProject('screens-small-dark', { viewport: SMALL_PHONE }),
    createScreenshotProject('screens-small-light', { viewport: SMALL_PHONE, colorScheme: 'light' }),
    createScreenshotProject('screens-small-es', { viewport: SMALL_PHONE, locale: 'es-ES' }),
    createScreenshotProject('screens-small-pt', { viewport: SMALL_PHONE, locale: 'pt-BR' }),
    createScreenshotProject('screens-large-text', { fontScale: 2 }),
  ],
});
