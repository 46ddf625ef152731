import { expect } from '@playwright/test';

import { test } from '../browser/browserTest';
import { buildCountdownCue, buildIntervalTimer, buildSteps, buildTimer } from '../helpers/builders';

test('20 steps of 4 s give exactly three ticks each, in real time', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.playedSounds = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function recordAndPlay() {
      window.playedSounds.push(this.src.match(/cue_(\w+)/)[1]);
      return play.call(this);
    };
  });
  await app.openApp({
    timers: [
      buildTimer({ items: buildSteps(20, { durationSec: 4, cues: [buildCountdownCue()] }) }),
    ],
  });

  await app.tapControl('Start Intervals');
  await expect(app.getLabel('Elapsed time: 1:20')).toBeVisible({ timeout: 100_000 });

  const expectedStepSounds = Array(20).fill(['step_start', 'tick', 'tick', 'tick']).flat();
  expect(await page.evaluate(() => window.playedSounds)).toEqual([...expectedStepSounds, 'finish']);
});

test('a new user is led from Tabata to Done', async ({ app, page }) => {
  await page.clock.install();
  await app.openApp();

  await app.tapControl('Tabata');
  await app.tapControl('Start');
  await app.getControl('Pause').waitFor();
  await page.clock.fastForward('04:00');

  await expect(app.getLabel('Elapsed time: 4:00')).toBeVisible();
});

test('a custom work/rest timer is saved and started in 8 taps', async ({ app }) => {
  await app.openApp();

  await app.tapControl('New timer');
  await app.tapSheetControl('Quick timer');
  await app.fillField('Work, seconds', '40');
  await app.fillField('Rest, seconds', '20');
  await app.fillField('Rounds', '5');
  await app.tapControl('Save as timer');
  await app.tapControl('Save');
  await app.tapControl('Start');

  await expect(app.getControl('Pause')).toBeVisible();
  expect(await app.readStoredValue('timers')).toMatchObject([{ name: '5 × 0:40 work, 0:20 rest' }]);
});

test('rotation keeps the position and the touch lock', async ({ app, page }) => {
  await app.openApp({ timers: [buildIntervalTimer()] });
  await app.tapControl('Start Intervals');
  await app.tapControl('Pause');
  await app.tapControl('Skip');
  await app.tapControl('Lock the screen');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('timer')).toHaveText('0:20');
  await expect(app.getControl('Hold to unlock')).toBeInViewport();
});

test('a double tap on Start does not reach the Skip button below it', async ({ app }) => {
  await app.openApp({ timers: [buildTimer({ items: buildSteps(2, { durationSec: 600 }) })] });
  await app.tapControl('Intervals');

  await app.getControl('Start').dblclick({ delay: 60 });

  await expect(app.getText('Step 1/2')).toBeVisible();
});
