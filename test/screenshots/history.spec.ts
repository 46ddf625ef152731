import { SESSIONS, TIMERS } from './sampleData';
import { test } from './screenshotTest';

const openHistory = async (app, t, sessions) => {
  await app.openApp({ timers: TIMERS, 'sessions:2027-01': sessions });
  await app.tapControl(t('common.openMenu'));
  await app.tapControl(t('history.title'));
};

test('empty', async ({ app, t, captureScreen }) => {
  await openHistory(app, t, []);
  await captureScreen('history-empty');
});

test('sessions and their detail', async ({ app, t, captureScreen, scrollToEnd }) => {
  await openHistory(app, t, SESSIONS);
  await captureScreen('history');
  await app.tapControl('Morning circuit');
  await scrollToEnd();
  await captureScreen('history-session');
});

test('search', async ({ app, t, captureScreen }) => {
  await openHistory(app, t, SESSIONS);
  await app.tapControl(t('history.search'));
  await app.fillField(t('history.search'), 'bag');
  await captureScreen('history-search');
});
