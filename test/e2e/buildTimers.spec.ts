import { expect } from '@playwright/test';

import { test } from '../browser/browserTest';

const fillDuration = async (app, name, duration) => {
  const [minutes, seconds] = duration.split(':');
  await app.fillField(`${name}, minutes`, minutes);
  await app.fillField(`${name}, seconds`, seconds);
};

/** Opens the last step named `name`, applies the given fields, and returns to the Editor. */
const editStep = async (app, name, { preset, label, duration }) => {
  await app.tapControl(name);
  if (preset) await app.tapControl(preset);
  if (label) await app.fillField('Step label', label);
  if (duration) await fillDuration(app, 'Duration', duration);
  await app.tapControl('Done');
};

const addGroup = async (app, workDuration, restDuration) => {
  await app.tapControl('Add repeat group');
  await editStep(app, 'Work', { duration: workDuration });
  await editStep(app, 'Rest', { duration: restDuration });
};

const saveTimer = async (app) => {
  await app.fillField('Timer name', 'My timer');
  await app.tapControl('Save');
  await app.getControl('Start').waitFor();
};

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.tapControl('New timer');
  await app.tapSheetControl('Build manually');
});

test.describe('Prep 10 s, then 3 × (20 s, 10 s) without the final rest', () => {
  test.beforeEach(async ({ app }) => {
    await editStep(app, 'Step 1', { preset: 'Prepare' });
    await addGroup(app, '0:20', '0:10');
    await app.tapControl('Skip final step', 'switch');
    await saveTimer(app);
  });

  test('2. totals 1:30', async ({ app }) => {
    await expect(app.getLabel('Total time: 1:30')).toBeVisible();
  });

  test('3. has 60 s red, 20 s blue and 10 s yellow', async ({ app }) => {
    await expect(app.getLabel('Work, Red, 1:00')).toBeVisible();
    await expect(app.getLabel('Rest, Blue, 0:20')).toBeVisible();
    await expect(app.getLabel('Prepare, Yellow, 0:10')).toBeVisible();
  });

  test('11. is unchanged after a reload', async ({ app, page }) => {
    const timers = await app.readStoredValue('timers');

    await page.reload();

    await expect(app.getControl('My timer')).toContainText('1:30');
    expect(await app.readStoredValue('timers')).toEqual(timers);
  });
});

test('12 × 3:00 boxing with a clap 10 s before each bell', async ({ app, page }) => {
  await addGroup(app, '3:00', '1:00');
  await app.tapControl('Work');
  await app.tapControl('3 s countdown');
  await app.tapControl('Sound', 'radio');
  await app.tapControl('Clap', 'radio');
  await app.fillField('Cue time in seconds', '10');
  await app.tapSheetControl('Done');
  await app.tapControl('Add cue');
  await app.tapControl('Before the end', 'radio');
  await app.tapSheetControl('Done');
  await app.tapControl('Done');
  await app.tapControl('3 rounds');
  await app.fillField('Rounds', '12');
  await app.tapControl('Done');
  await saveTimer(app);

  await expect(app.getLabel('Total time: 48:00')).toBeVisible();
  await expect(page.getByText('Clap 10 s before the end · Bell at the end')).toBeAttached();
});

test('a warm-up, 4 × 4:00 with 3:00 between, then straight into a cool-down', async ({ app }) => {
  await editStep(app, 'Step 1', { label: 'Warm-up', duration: '10:00' });
  await addGroup(app, '4:00', '3:00');
  await app.tapControl('Increase: Rounds');
  await app.tapControl('4 rounds');
  await app.tapControl('Skip the last step in the final round', 'switch');
  await app.tapControl('Done');
  await app.tapControl('Add step');
  await editStep(app, 'Work', { preset: 'Cool down', duration: '5:00' });
  await saveTimer(app);

  await expect(app.getLabel('Total time: 40:00')).toBeVisible();
});

test('4 sets of 6 × (7 s, 3 s) with 3:00 between sets', async ({ app }) => {
  await addGroup(app, '0:07', '0:03');
  await app.tapControl('3 rounds');
  await app.fillField('Rounds', '6');
  await app.fillField('Sets', '4');
  await fillDuration(app, 'Set rest', '3:00');
  await app.tapControl('Done');
  await saveTimer(app);

  await expect(app.getLabel('Total time: 13:00')).toBeVisible();
});

test('three untimed sets with timed rests', async ({ app }) => {
  await addGroup(app, '0:30', '1:30');
  await app.tapControl('Work');
  await app.tapControl('Wait for my tap', 'switch');
  await app.tapControl('Done');
  await saveTimer(app);

  await app.tapControl('Start');

  await expect(app.getControl('Continue')).toContainText('Next: Rest');
});

test('a held stepper button repeats', async ({ app }) => {
  await app.tapControl('Step 1');

  await app.holdControl('Increase: Duration');

  await expect(app.getControl('Duration, seconds', 'textbox')).not.toHaveValue(/^0[01]$/);
});

test('erasing a typed number restores the earlier value', async ({ app, page }) => {
  await app.tapControl('Add repeat group');
  await app.tapControl('Work');
  await app.tapControl('Duration, seconds', 'textbox');

  await page.keyboard.type('4');
  await page.keyboard.press('Backspace');
  await app.tapControl('Done');

  await expect(app.getControl('Work')).toContainText('0:30');
});
