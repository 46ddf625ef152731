import { fireEvent, screen } from '@testing-library/react-native';

import {
  applyChange,
  fillField,
  launchApp,
  launchIntoEditor,
  tapControl,
  tapControls,
} from '../helpers/appHarness';
import { buildCue, buildStep, buildTimer } from '../helpers/builders';

const launchIntoStep = async (stepOverrides) => {
  const services = await launchIntoEditor(buildTimer({ items: [buildStep(stepOverrides)] }));
  await tapControl('Work');
  return services;
};

const saveAndReadStep = async ({ keyValueStore }) => {
  await tapControls('Done', 'Save');
  return keyValueStore.getValue('timers')[0].items[0];
};

const getDurationTexts = () =>
  screen.getAllByLabelText(/^Duration, /).map(({ props }) => props.value);

describe('90 typed as seconds', () => {
  const typeSeconds = async () => {
    const services = await launchIntoStep();
    await fillField('Duration, seconds', '90');
    return services;
  };

  it('stays as typed while the field has focus', async () => {
    await typeSeconds();

    expect(getDurationTexts()).toEqual(['00', '90']);
  });

  it('becomes 1:30 when the field is left', async () => {
    await typeSeconds();

    await applyChange(() => fireEvent(screen.getByLabelText('Duration, seconds'), 'blur'));

    expect(getDurationTexts()).toEqual(['01', '30']);
  });

  it('is kept when the user taps Done without leaving the field', async () => {
    const services = await typeSeconds();

    expect((await saveAndReadStep(services)).durationSec).toBe(90);
  });
});

it('fills a blank step from a preset', async () => {
  const services = await launchApp();
  await tapControl('Build manually');
  await fillField('Timer name', 'Walk');

  await tapControls('Step 1', 'Cool down');

  expect(await saveAndReadStep(services)).toMatchObject({
    label: 'Cool down',
    color: '#2CC7B5',
    durationSec: 120,
  });
});

it('plays a sound when it is chosen', async () => {
  const { soundPlayer } = await launchIntoStep();
  await tapControl('Add cue');

  await tapControl('Whistle', 'radio');

  expect(soundPlayer.playSound).toHaveBeenCalledWith('whistle', 0.8);
});

it('plays a vibration when it is chosen', async () => {
  const { vibrator } = await launchIntoStep();
  await tapControl('Add cue');
  await tapControl('Vibration', 'radio');

  await tapControl('Double', 'radio');

  expect(vibrator.playVibration).toHaveBeenLastCalledWith('double');
});

it('saves a color transition with its anchor and offset', async () => {
  const services = await launchIntoStep();
  await tapControl('Add cue');

  await tapControl('Color', 'radio');
  await tapControl('Green', 'radio');
  await tapControl('Before the end', 'radio');
  await fillField('Cue time in seconds', '5');
  await tapControl('Done');

  expect((await saveAndReadStep(services)).cues).toMatchObject([
    {
      type: 'colorTransition',
      targetColor: '#12854F',
      anchor: 'beforeEnd',
      offsetSec: 5,
      soundId: null,
    },
  ]);
});

it('flags a cue that no longer fits a shortened step', async () => {
  await launchIntoStep({ cues: [buildCue({ soundId: 'bell', offsetSec: 15 })] });

  await fillField('Duration, seconds', '10');
  await tapControls('Done', 'Save');

  expect(screen.getByText('A cue no longer fits in this step')).toBeOnTheScreen();
});
