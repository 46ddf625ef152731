import { CIRCUIT, HANGBOARD, LARGEST, LONG_NAMES, STRENGTH } from './sampleData';
import { test } from './screenshotTest';
import { buildCue, buildGroup, buildStep, buildSteps, buildTimer } from '../helpers/builders';

const openEditor = async (app, t, timer) => {
  await app.openApp({ timers: [timer] });
  await app.tapControl(timer.name);
  await app.tapControl(t('common.edit'));
};

test('a stored timer and its row menu', async ({ app, t, captureScreen }) => {
  await openEditor(app, t, CIRCUIT);
  await captureScreen('editor');
  await app.tapControl(t('common.optionsFor', { name: 'Prepare' }));
  await captureScreen('editor-row-menu');
});

test('a new timer', async ({ app, t, captureScreen, scrollToEnd }) => {
  await app.openApp();
  await app.tapControl(t('create.manual'));
  await captureScreen('editor-one-empty-step');
  await app.tapControl(t('timer.numberedStep', { number: 1 }));
  await scrollToEnd();
  await captureScreen('step-no-cues');
  await app.tapControl(t('step.delete'));
  await app.tapControl(t('common.save'));
  await captureScreen('editor-no-steps');
  await app.tapControl(t('common.back'));
  await captureScreen('editor-discard');
});

test('dragging', async ({ app, page, t, captureScreen }) => {
  await openEditor(app, t, CIRCUIT);
  const handle = app.getControl(t('editor.reorder', { name: 'Prepare' }));
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(x + 22, y + 170, { steps: 20 });
  await captureScreen('editor-dragging');
});

test('group options', async ({ app, t, captureScreen }) => {
  await openEditor(app, t, HANGBOARD);
  await captureScreen('editor-sets');
  await app.tapControl('Repeaters');
  await captureScreen('editor-group-options');
  await app.fillField(t('group.rounds'), '100');
  await app.fillField(t('group.sets'), '21');
  await app.fillField(t('units.minutesOf', { name: t('timer.setRest') }), '61');
  await captureScreen('editor-limit-group');
});

test('item limit', async ({ app, t, captureScreen }) => {
  await openEditor(app, t, LARGEST);
  await app.tapControl(t('common.optionsFor', { name: t('timer.numberedStep', { number: 2 }) }));
  await app.tapSheetControl(t('common.duplicate'));
  await captureScreen('editor-limit-items');
});

test('flattened step limit', async ({ app, t, captureScreen }) => {
  const group = buildGroup({ repeat: 50, numberOfSets: 20, steps: buildSteps(5) });
  await openEditor(app, t, buildTimer({ items: [group] }));
  await app.tapControl(t('common.increase', { name: t('group.rounds') }));
  await captureScreen('editor-limit-steps');
});

test('name, label and duration limits', async ({ app, t, captureScreen }) => {
  await openEditor(app, t, LONG_NAMES);
  await app.fillField(t('editor.name'), `${LONG_NAMES.name}s`);
  await captureScreen('editor-limit-name');
  const { label } = LONG_NAMES.items[0];
  await app.tapControl(label);
  await app.fillField(t('step.label'), `${label}!`);
  await app.fillField(t('units.minutesOf', { name: t('step.duration') }), '1441');
  await captureScreen('step-limits');
});

test('failed save', async ({ app, t, captureScreen }) => {
  await openEditor(app, t, CIRCUIT);
  await app.failWrites();
  await app.tapControl(t('common.save'));
  await captureScreen('editor-save-failed');
});

test('Step Detail and the cue sheet', async ({ app, t, captureScreen }) => {
  await openEditor(app, t, CIRCUIT);
  await app.tapControl('Squats');
  await captureScreen('step');
  await app.tapControl(t('sounds.bell'));
  for (const type of ['sound', 'vibration', 'colorTransition', 'countdown']) {
    await app.tapControl(t(`cue.types.${type}`), 'radio');
    await captureScreen(`step-cue-${type}`);
  }
});

test('a flagged cue', async ({ app, t, captureScreen, scrollToEnd }) => {
  await openEditor(app, t, CIRCUIT);
  await app.tapControl('Squats');
  await app.fillField(t('units.secondsOf', { name: t('step.duration') }), '15');
  await scrollToEnd();
  await captureScreen('step-flagged-cue');
});

test('the area above an open keyboard', async ({ app, page, t, captureScreen }) => {
  // A browser has no on-screen keyboard, so the window loses the keyboard's height instead.
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.round(height * 0.62) });
  await openEditor(app, t, CIRCUIT);
  await app.tapControl('Squats');
  await app.fillField(t('units.secondsOf', { name: t('step.duration') }), '90');
  await captureScreen('step-keyboard');
});

test('ten cues', async ({ app, t, captureScreen, scrollToEnd }) => {
  const cues = Array.from({ length: 10 }, (_, offsetSec) =>
    buildCue({ soundId: 'beep', offsetSec }),
  );
  await openEditor(app, t, buildTimer({ items: [buildStep({ label: 'Plank', cues })] }));
  await app.tapControl('Plank');
  await scrollToEnd();
  await captureScreen('step-ten-cues');
});

test('an untimed step', async ({ app, t, captureScreen }) => {
  await openEditor(app, t, STRENGTH);
  await app.tapControl('8 deadlifts');
  await captureScreen('step-untimed');
});

test('Quick timer', async ({ app, t, captureScreen }) => {
  await app.openApp({ timers: [CIRCUIT] });
  await app.tapControl(t('quickTimer.title'));
  await captureScreen('editor-quick-timer');
});
