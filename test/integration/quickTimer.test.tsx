import { screen } from '@testing-library/react-native';

import {
  fillField,
  getControl,
  launchApp,
  relaunchApp,
  tapControl,
  tapControls,
} from '../helpers/appHarness';

const launchIntoQuickTimer = async () => {
  const services = await launchApp();
  await tapControls('New timer', 'Quick timer');
  return services;
};

it('runs without saving a timer', async () => {
  const { keyValueStore } = await launchIntoQuickTimer();

  await tapControl('Start');

  expect(screen.getByText('Step 1/16')).toBeOnTheScreen();
  expect(keyValueStore.getValue('timers')).toBeNull();
});

it.each(['Start', 'Back'])('remembers its values after %s', async (controlName) => {
  const services = await launchIntoQuickTimer();
  await fillField('Work, seconds', '45');
  await tapControl(controlName);

  await relaunchApp(services);
  await tapControls('New timer', 'Quick timer');

  expect(screen.getByLabelText('Work, seconds')).toHaveDisplayValue('45');
});

it('does not start without a work duration', async () => {
  await launchIntoQuickTimer();

  await fillField('Work, seconds', '0');

  expect(screen.getByText('Set at least 1 second')).toBeOnTheScreen();
  expect(getControl('Start')).toBeDisabled();
});

it('opens in the Editor with a name', async () => {
  await launchIntoQuickTimer();

  await tapControl('Save as timer');

  expect(screen.getByLabelText('Timer name')).toHaveDisplayValue('8 × 0:30 work, 0:15 rest');
});
