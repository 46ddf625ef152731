import { expect } from '@playwright/test';

import { test } from '../browser/browserTest';
import { buildGroup, buildIntervalTimer, buildStep, buildTimer } from '../helpers/builders';

const DROP_ANIMATION_TIMEOUT_MS = 600;

const LONG_TIMER = buildTimer({
  items: Array.from({ length: 80 }, (_, index) => buildStep({ label: `S${index + 1}` })),
});

const openEditor = async (app, timer) => {
  await app.openApp({ timers: [timer] });
  await app.tapControl(timer.name);
  await app.tapControl('Edit');
};

const startDrag = async (app, page, name, targetY) => {
  const handle = app.getControl(`Reorder ${name}`);
  await handle.hover();
  const { x, width } = await handle.boundingBox();
  await page.mouse.down();
  // The row grows once its drag has started.
  await expect.poll(async () => (await handle.boundingBox()).width).toBeGreaterThan(width);
  await page.mouse.move(x + width / 2, targetY, { steps: 25 });
};

const dropRow = async (page) => {
  await page.mouse.up();
  await page.waitForTimeout(DROP_ANIMATION_TIMEOUT_MS);
};

const dragOnto = async (app, page, name, targetName) => {
  const { y, height } = await app.getControl(`Reorder ${targetName}`).boundingBox();
  await startDrag(app, page, name, y + height / 2);
  await dropRow(page);
};

const saveAndReadItems = async (app) => {
  await app.tapControl('Save');
  await app.getControl('Start').waitFor();
  return (await app.readStoredValue('timers'))[0].items;
};

test('a step is dragged into a group', async ({ app, page }) => {
  await openEditor(app, buildIntervalTimer());

  await dragOnto(app, page, 'Prep', 'Work');

  expect(await saveAndReadItems(app)).toMatchObject([
    { steps: [{ label: 'Work' }, { label: 'Prep' }, { label: 'Rest' }] },
  ]);
});

test('a step is dragged out of a group', async ({ app, page }) => {
  await openEditor(app, buildIntervalTimer());

  await dragOnto(app, page, 'Rest', 'Prep');

  expect(await saveAndReadItems(app)).toMatchObject([
    { label: 'Rest' },
    { label: 'Prep' },
    { steps: [{ label: 'Work' }] },
  ]);
});

test('a group is dragged past a step, with its steps', async ({ app, page }) => {
  await openEditor(app, buildTimer({ items: [buildGroup(), buildStep({ label: 'Walk' })] }));

  await dragOnto(app, page, 'Rounds', 'Walk');

  expect(await saveAndReadItems(app)).toMatchObject([
    { label: 'Walk' },
    { steps: [{ label: 'Work' }, { label: 'Rest' }] },
  ]);
});

test('a step is dragged correctly after a group was moved', async ({ app, page }) => {
  await openEditor(app, buildIntervalTimer());
  await dragOnto(app, page, 'Rounds', 'Prep');

  await dragOnto(app, page, 'Prep', 'Rest');

  expect(await saveAndReadItems(app)).toMatchObject([
    { steps: [{ label: 'Work' }, { label: 'Prep' }, { label: 'Rest' }] },
  ]);
});

test('the list scrolls while a row is held at its edge', async ({ app, page }) => {
  await openEditor(app, LONG_TIMER);

  await startDrag(app, page, 'S1', 750);

  await expect(app.getControl('S2')).not.toBeInViewport();
});

test('Save scrolls to the first error, far outside the rendered rows', async ({ app, page }) => {
  await openEditor(app, LONG_TIMER);
  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(app.getControl('S78')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.tapControl('S78');
  await app.fillField('Duration, seconds', '0');
  await app.tapControl('Done');
  await app.getControl('Timer name', 'textbox').scrollIntoViewIfNeeded();

  await app.tapControl('Save');

  await expect(app.getText('Set at least 1 second')).toBeInViewport();
});

test('a group that is dropped on its own step returns to its position', async ({ app, page }) => {
  await openEditor(app, buildIntervalTimer());
  const positionBeforeDrag = await app.getControl('Reorder Rounds').boundingBox();

  await dragOnto(app, page, 'Rounds', 'Work');

  expect(await app.getControl('Reorder Rounds').boundingBox()).toEqual(positionBeforeDrag);
});
