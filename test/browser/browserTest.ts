import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';

/** What libraries log in a browser only. */
const LIBRARY_MESSAGE_PATTERN = /^\[expo-notifications\]|^The play\(\) request was interrupted/;

/** Adds the `app` driver, and fails a test during which the page logs a warning or an error. */
export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  app: async ({ page, fontScale }, provideFixture) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    await provideFixture({ ...createAppDriver(page, fontScale), problems });
    expect(problems.filter((text) => !LIBRARY_MESSAGE_PATTERN.test(text))).toEqual([]);
  },
});
