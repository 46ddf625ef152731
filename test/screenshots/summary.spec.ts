import { CIRCUIT, HANGBOARD, LARGEST, LONG_NAMES } from './sampleData';
import { test } from './screenshotTest';

const TIMERS_BY_SCREEN_NAME = {
  summary: CIRCUIT,
  'summary-200-items': LARGEST,
  'summary-long-names': LONG_NAMES,
};

for (const [screenName, timer] of Object.entries(TIMERS_BY_SCREEN_NAME)) {
  test(screenName, async ({ app, captureScreen }) => {
    await app.openApp({ timers: [timer] });
    await app.tapControl(timer.name);
    await captureScreen(screenName);
  });
}

test('sets and skipped steps', async ({ app, captureScreen, scrollToEnd }) => {
  await app.openApp({ timers: [HANGBOARD] });
  await app.tapControl(HANGBOARD.name);
  await scrollToEnd();
  await captureScreen('summary-sets');
});

test('a template', async ({ app, t, captureScreen }) => {
  await app.openApp();
  await app.tapControl(t('templates.names.boxing'));
  await captureScreen('summary-template');
});

test('timer not found', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ timers: [CIRCUIT] });
  await app.tapControl(CIRCUIT.name);
  await page.evaluate(() => localStorage.setItem('timers', '[]'));
  await app.tapControl(t('runControls.showNext'), 'switch');
  await captureScreen('summary-not-found');
});
