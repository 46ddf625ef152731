import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  getControl,
  launchApp,
  launchWithTimer,
  tapControl,
  tapControls,
} from '../helpers/appHarness';
import { buildIntervalTimer } from '../helpers/builders';

it('saves a control toggle at once', async () => {
  const { keyValueStore } = await launchWithTimer(buildIntervalTimer());
  await tapControl('Intervals');

  await tapControl('Skip', 'switch');

  expect(keyValueStore.getValue('timers')).toMatchObject([{ runControls: { allowSkip: false } }]);
});

it('reverts a control toggle whose write fails', async () => {
  const { keyValueStore } = await launchWithTimer(buildIntervalTimer());
  await tapControl('Intervals');
  keyValueStore.failWrites();

  await tapControl('Skip', 'switch');

  expect(getControl('Skip', 'switch')).toBeChecked();
});

it('returns to the Library after deleting the timer', async () => {
  await launchWithTimer(buildIntervalTimer());

  await tapControls('Intervals', 'Options for Intervals', 'Delete', 'Delete');

  expect(screen.getByText('No timers yet')).toBeOnTheScreen();
});

it('opens Settings from the note about the mute setting', async () => {
  await launchApp();
  await tapControl('Tabata');

  await tapControl(/mute setting/, 'link');

  expect(getControl('Play in silent mode', 'switch')).not.toBeChecked();
});

describe('a template', () => {
  it("lists each step's cues", async () => {
    await launchApp();

    await tapControl('Boxing rounds');

    expect(
      screen.getByText('Bell at the start · Clap 10 s before the end · Bell at the end'),
    ).toBeOnTheScreen();
  });

  it('saves a copy with the chosen controls on Start', async () => {
    const { keyValueStore } = await launchApp();
    await tapControl('Tabata');
    await tapControl('Restart', 'switch');

    await tapControl('Start');

    expect(keyValueStore.getValue('timers')).toMatchObject([
      {
        source: 'template',
        templateId: 'tabata',
        runControls: { allowRestart: false },
        lastRunAt: expect.any(String),
      },
    ]);
  });

  it('reuses its copy on the next Start', async () => {
    const { keyValueStore } = await launchApp();
    await tapControls('Tabata', 'Start');
    await advanceSeconds(240);

    await tapControls('Back to Library', 'Tabata', 'Start');

    expect(keyValueStore.getValue('timers')).toHaveLength(1);
  });

  it('does not reuse a copy whose text differs', async () => {
    await launchWithTimer(buildIntervalTimer({ name: 'Boxeo', templateId: 'boxing' }));

    await tapControl('Boxing rounds');

    expect(getControl('Boxing rounds', 'heading')).toBeOnTheScreen();
  });

  it('becomes an ordinary timer when it is saved in the Editor', async () => {
    const { keyValueStore } = await launchApp();

    await tapControls('Tabata', 'Edit', 'Save');

    expect(keyValueStore.getValue('timers')).toMatchObject([{ name: 'Tabata', templateId: null }]);
  });
});
