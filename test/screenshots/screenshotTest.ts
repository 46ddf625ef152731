import { expect } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

import { listLayoutProblems } from './listLayoutProblems';
import { scaleText } from './scaleText';
import { test as browserTest } from '../browser/browserTest';

const SCREENSHOT_TIME = new Date('2027-01-09T07:42:00Z');
const ANIMATION_TIMEOUT_MS = 900;

const getSafeAreaInsets = ({ width, height }) => {
  const hasNotch = Math.max(width, height) > 700;
  if (width > height) return hasNotch ? { left: 47, right: 47, bottom: 21 } : {};
  return hasNotch ? { top: 44, bottom: 24 } : { top: 20 };
};

export const test = browserTest.extend({
  t: ({ locale }, provideFixture) => provideFixture(createI18n(locale).t),

  /** Emulates a phone's safe areas, text size and date. */
  device: [
    async ({ page, fontScale }, provideFixture) => {
      const session = await page.context().newCDPSession(page);
      const applyInsets = () =>
        session.send('Emulation.setSafeAreaInsetsOverride', {
          insets: getSafeAreaInsets(page.viewportSize()),
        });
      await applyInsets();
      await page.clock.install({ time: SCREENSHOT_TIME });
      if (fontScale !== 1) await page.addInitScript(scaleText, fontScale);

      await provideFixture({
        rotateDevice: async () => {
          const { width, height } = page.viewportSize();
          await page.setViewportSize({ width: height, height: width });
          await applyInsets();
        },
      });
    },
    { auto: true },
  ],

  captureScreen: ({ page }, provideFixture, testInfo) =>
    provideFixture(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      const variant = testInfo.project.name.replace('screens-', '');
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      expect.soft(await page.evaluate(listLayoutProblems), name).toEqual([]);
    }),

  scrollToEnd: ({ page }, provideFixture) =>
    provideFixture(async () => {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, 100_000);
    }),
});
