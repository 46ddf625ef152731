import { CIRCUIT, HANGBOARD, LONG_NAMES, STRENGTH } from './sampleData';
import { test as screenshotTest } from './screenshotTest';

const test = screenshotTest.extend({
  startTimer: ({ app, page, t }, provideFixture) =>
    provideFixture(async (timer, elapsedSec) => {
      await app.openApp({ timers: [timer] });
      await app.tapControl(t('library.startTimer', { name: timer.name }));
      await app.getControl(t('run.pause')).waitFor();
      await page.clock.fastForward(elapsedSec * 1000);
    }),
});

test('from the first step to Done', async ({ app, page, t, startTimer, captureScreen }) => {
  await startTimer(CIRCUIT, 21);
  await captureScreen('run-outside-group');
  await page.clock.fastForward('02:00');
  await captureScreen('run');
  await page.clock.fastForward('01:14');
  await app.tapControl(t('run.pause'));
  await captureScreen('run-paused');
  await app.tapControl(t('run.resume'));
  await page.clock.fastForward('04:00');
  await captureScreen('run-last-step');
  await page.clock.fastForward('03:00');
  await captureScreen('done');
  await app.tapControl(t('common.share'));
  await captureScreen('done-share');
});

test('muted and locked', async ({ app, t, startTimer, captureScreen }) => {
  await startTimer(CIRCUIT, 85);
  await app.tapControl(t('run.mute'));
  await captureScreen('run-muted');
  await app.tapControl(t('run.lock'));
  await captureScreen('run-locked');
});

test('confirmations', async ({ app, t, startTimer, captureScreen }) => {
  await startTimer(CIRCUIT, 240);
  await app.tapControl(t('run.restart'));
  await captureScreen('run-confirm-restart');
  await app.tapControl(t('run.keepGoing'));
  await app.tapControl(t('run.stop'));
  await captureScreen('run-confirm-stop');
  await app.tapControl(t('run.stop'));
  await captureScreen('done-stopped');
});

test('failed session write', async ({ app, page, startTimer, captureScreen }) => {
  await startTimer(CIRCUIT, 1);
  await app.failWrites();
  await page.clock.fastForward('10:00');
  await captureScreen('done-save-failed');
});

test('every control off', async ({ startTimer, captureScreen }) => {
  const runControls = {
    showNext: false,
    showTotalRemaining: false,
    allowSkip: false,
    allowRestart: false,
  };
  await startTimer({ ...CIRCUIT, runControls }, 142);
  await captureScreen('run-controls-off');
});

const TIMERS_BY_SCREEN_NAME = {
  'run-sets': HANGBOARD,
  'run-untimed': STRENGTH,
  'run-long-names': LONG_NAMES,
};

for (const [screenName, timer] of Object.entries(TIMERS_BY_SCREEN_NAME)) {
  test(screenName, async ({ startTimer, captureScreen }) => {
    await startTimer(timer, 10);
    await captureScreen(screenName);
  });
}

test('notification permission', async ({ app, t, captureScreen }) => {
  await app.openApp({ timers: [CIRCUIT] }, { notifications: 'requestable' });
  await app.tapControl(t('library.startTimer', { name: CIRCUIT.name }));
  await captureScreen('run-permission');
});

test('landscape', async ({ app, t, device, startTimer, captureScreen }) => {
  await device.rotateDevice();
  await startTimer(CIRCUIT, 142);
  await captureScreen('landscape');
  await app.tapControl(t('run.pause'));
  await captureScreen('landscape-paused');
  await app.tapControl(t('run.lock'));
  await captureScreen('landscape-locked');
});

test('landscape with an untimed step', async ({ device, startTimer, captureScreen }) => {
  await device.rotateDevice();
  await startTimer(STRENGTH, 10);
  await captureScreen('landscape-untimed');
});
