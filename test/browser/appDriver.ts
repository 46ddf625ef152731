import { expect } from '@playwright/test';

import { buildStoredTexts } from '../helpers/builders';

const LONG_PRESS_MS = 1000;

/** Drives the browser preview by role and accessible name. */
export const createAppDriver = (page, fontScale = 1) => {
  // Clicking a control of an opening sheet would scroll the sheet's container instead.
  const waitForSheetToOpen = async () => {
    const sheet = page.locator('[role=dialog][aria-label]');
    const getSheetTop = () =>
      sheet.evaluateAll(([element]) => element?.getBoundingClientRect().top);
    await expect(async () => {
      const top = await getSheetTop();
      if (top === undefined) return;
      await page.waitForTimeout(100);
      expect(await getSheetTop()).toBe(top);
      expect(top).toBeLessThan(page.viewportSize().height);
    }).toPass({ intervals: [50] });
  };

  const waitUntilTouchable = () =>
    page
      .getByTestId('double-tap-guard')
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'hidden' });

  // Sheets and dialogs come last in the document, above the screen that opened them.
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  const tapControl = async (name, role = 'button') => {
    await getControl(name, role).waitFor();
    await waitUntilTouchable();
    await waitForSheetToOpen();
    await getControl(name, role).click();
    await waitUntilTouchable();
  };

  return {
    getControl,
    tapControl,
    holdControl: (name) => getControl(name).click({ delay: LONG_PRESS_MS }),
    fillField: async (name, text) => {
      await tapControl(name, 'textbox');
      await getControl(name, 'textbox').fill(text);
    },
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    getLabel: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last(),

    /** Taps a control that closes its sheet, and waits until the sheet is gone. */
    tapSheetControl: async (name) => {
      await page.getByRole('dialog').waitFor();
      await tapControl(name);
      await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
    },

    /** `storedValues` seeds storage once, so that a reload keeps what the app wrote. */
    openApp: async (storedValues = {}, previewOptions = {}) => {
      await page.addInitScript((texts) => {
        if (localStorage.length === 0) Object.assign(localStorage, texts);
      }, buildStoredTexts(storedValues));
      await page.goto(`/?${new URLSearchParams({ ...previewOptions, fontScale })}`);
    },

    readStoredValue: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),

    pickFile: async (controlName, name, text) => {
      const fileChooser = page.waitForEvent('filechooser');
      await tapControl(controlName);
      await (
        await fileChooser
      ).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
    },

    setVisibility: (visibilityState) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState),

    failWrites: () =>
      page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Injected write failure');
        };
      }),
  };
};
