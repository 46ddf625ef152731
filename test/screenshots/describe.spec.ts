import { test } from './screenshotTest';
import { INTERVAL_DESCRIPTION } from '../../dev/drafts/fixedDrafts';

test.describe('with a draft client', () => {
  test.beforeEach(async ({ app, t }) => {
    await app.openApp();
    await app.tapControl(t('create.describe'));
  });

  test('from an empty field to a draft with an error', async ({ app, t, captureScreen }) => {
    await captureScreen('describe-empty');
    await app.fillField(t('describe.question'), INTERVAL_DESCRIPTION);
    await captureScreen('describe');
    await app.tapControl(t('describe.generate'));
    await app.tapControl('Rest');
    await app.fillField(t('units.secondsOf', { name: t('step.duration') }), '0');
    await app.tapControl(t('common.done'));
    await app.tapControl(t('common.save'));
    await captureScreen('editor-draft-error');
  });

  test('generating', async ({ app, t, captureScreen }) => {
    await app.fillField(t('describe.question'), 'Ten slow breaths');
    await app.tapControl(t('describe.generate'));
    await captureScreen('describe-generating');
  });

  test('error', async ({ app, t, captureScreen }) => {
    await app.fillField(t('describe.question'), 'Some nonsense');
    await app.tapControl(t('describe.generate'));
    await app.getText(t('describe.failed')).waitFor();
    await captureScreen('describe-error');
  });

  test('offline', async ({ context, captureScreen }) => {
    await context.setOffline(true);
    await captureScreen('describe-offline');
  });

  test('at the length limit', async ({ app, t, captureScreen }) => {
    await app.fillField(t('describe.question'), 'Run 40 s, walk 20 s. '.repeat(50).slice(0, 1000));
    await captureScreen('describe-limit');
  });
});

test('no server configured', async ({ app, t, captureScreen }) => {
  await app.openApp({}, { draftServer: 'none' });
  await app.tapControl(t('create.describe'));
  await captureScreen('describe-no-server');
});
