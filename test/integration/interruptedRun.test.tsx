import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  getControl,
  launchApp,
  launchIntoRun,
  queryControl,
  relaunchApp,
  setAppActive,
  tapControl,
  tapControls,
} from '../helpers/appHarness';
import { buildStep, buildTimer } from '../helpers/builders';

const FOCUS = buildTimer({ name: 'Focus', items: [buildStep({ durationSec: 25 * 60 })] });

const leaveAtMinuteTen = async () => {
  const services = await launchIntoRun(FOCUS);
  await advanceSeconds(10 * 60);
  await setAppActive(services, false);
  return services;
};

it('shows Done with the right elapsed time for a run that ended in the background', async () => {
  const services = await leaveAtMinuteTen();

  jest.setSystemTime(Date.now() + 3_600_000);
  await setAppActive(services, true);

  expect(screen.getByLabelText('Elapsed time: 25:00')).toBeOnTheScreen();
});

describe('after the process is killed at minute 10 of 25', () => {
  it('continues at minute 12 with 13 minutes left', async () => {
    await relaunchApp(await leaveAtMinuteTen(), 120);

    await tapControl('Continue');

    expect(screen.getByRole('timer')).toHaveTextContent('13:00');
  });

  it('records 12 minutes when the run is ended at minute 12', async () => {
    const { keyValueStore } = await relaunchApp(await leaveAtMinuteTen(), 120);

    await tapControl('End run');

    expect(keyValueStore.getValue('sessions:2027-01')).toMatchObject([
      { outcome: 'stopped', elapsedSec: 720 },
    ]);
  });

  it.each(['Continue', 'End run'])(
    'leaves no notification behind after "%s"',
    async (controlName) => {
      const { notificationScheduler } = await relaunchApp(await leaveAtMinuteTen(), 120);

      await tapControl(controlName);

      expect(notificationScheduler.listNotifications()).toEqual([]);
    },
  );

  it('opens Done if the run has finished by the next launch', async () => {
    await relaunchApp(await leaveAtMinuteTen(), 3600);

    expect(getControl('Done', 'heading')).toBeOnTheScreen();
  });

  it('only clears the notifications if the timer no longer exists', async () => {
    const services = await leaveAtMinuteTen();
    await services.keyValueStore.setItem('timers', '[]');

    await relaunchApp(services, 120);

    expect(queryControl('Continue')).toBeNull();
    expect(services.notificationScheduler.listNotifications()).toEqual([]);
  });

  it('only clears the notifications if their snapshot is invalid', async () => {
    const services = await leaveAtMinuteTen();
    services.notificationScheduler.listNotificationData.mockResolvedValue([{ runId: 7 }]);

    await relaunchApp(services, 120);

    expect(queryControl('Continue')).toBeNull();
    expect(services.notificationScheduler.listNotifications()).toEqual([]);
  });
});

it('continues a killed Quick timer', async () => {
  const services = await launchApp();
  await tapControls('New timer', 'Quick timer', 'Start');
  await setAppActive(services, false);
  await relaunchApp(services, 60);

  await tapControl('Continue');

  expect(screen.getByText('Round 2/8')).toBeOnTheScreen();
});
