import { LONG_NAMES, TIMERS } from './sampleData';
import { test } from './screenshotTest';

test('first launch', async ({ app, captureScreen, scrollToEnd }) => {
  await app.openApp();
  await captureScreen('library-empty');
  await scrollToEnd();
  await captureScreen('library-starting-points');
});

test('saved timers and Create Choice', async ({ app, t, captureScreen }) => {
  await app.openApp({ timers: TIMERS });
  await captureScreen('library');
  await app.tapControl(t('create.title'));
  await captureScreen('library-create-choice');
});

test('drawer', async ({ app, t, captureScreen }) => {
  await app.openApp({ timers: TIMERS });
  await app.tapControl(t('common.openMenu'));
  await captureScreen('library-drawer');
});

test('long-press menu and deletion', async ({ app, t, captureScreen }) => {
  await app.openApp({ timers: TIMERS });
  await app.holdControl('Heavy bag');
  await captureScreen('library-menu');
  await app.tapSheetControl(t('common.delete'));
  await app.getControl(t('common.keep')).waitFor();
  await captureScreen('library-delete');
});

test('multi-select', async ({ app, t, captureScreen }) => {
  await app.openApp({ timers: TIMERS });
  await app.holdControl('Heavy bag');
  await app.tapSheetControl(t('timerActions.select'));
  await captureScreen('library-select');
});

test('search', async ({ app, t, captureScreen }) => {
  await app.openApp({ timers: [...TIMERS, LONG_NAMES] });
  await app.tapControl(t('library.search'));
  await app.fillField(t('library.search'), 'ing');
  await captureScreen('library-search');
  await app.fillField(t('library.search'), 'swim');
  await captureScreen('library-search-no-match');
});

test('loading', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => (key === 'timers' ? new Promise(() => {}) : null);
  });
  await app.openApp();
  await captureScreen('library-loading');
});

test('failed read', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Injected read failure');
    };
  });
  await app.openApp();
  await captureScreen('library-read-failed');
});

test('unreadable data', async ({ app, t, captureScreen }) => {
  await app.openApp({ timers: [...TIMERS, { name: 'Invalid' }] });
  await app.getText(t('library.unreadableTitle')).waitFor();
  await captureScreen('library-unreadable');
});

test('offer to continue a run', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ timers: TIMERS });
  await app.tapControl(t('library.startTimer', { name: 'Thesis writing' }));
  await app.getControl(t('run.pause')).waitFor();
  await app.setVisibility('hidden');
  await page.clock.fastForward('12:00');
  await page.reload();
  await captureScreen('library-continue-run');
});

test('error boundary', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get: () => {
        throw new Error('Injected render failure');
      },
    });
  });
  await app.openApp({ timers: TIMERS });
  await captureScreen('library-crash');
  // React logs the injected failure.
  app.problems.length = 0;
});
