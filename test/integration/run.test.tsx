import { screen } from '@testing-library/react-native';

import { createFakeNotificationScheduler } from '../fakes/fakeNotificationScheduler';
import {
  advanceSeconds,
  getControl,
  holdControl,
  launchIntoRun,
  launchWithTimer,
  pressHardwareBack,
  queryControl,
  setAppActive,
  tapControl,
  tapControls,
} from '../helpers/appHarness';
import { buildGroup, buildIntervalTimer, buildStep, buildTimer } from '../helpers/builders';

const TIMER = buildIntervalTimer();

const listButtonNames = () =>
  screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

it('ends on Done with the time really run', async () => {
  await launchIntoRun(TIMER);
  await tapControls('Skip', 'Pause');
  await advanceSeconds(60);
  await tapControl('Resume');

  await advanceSeconds(90);

  expect(getControl('Done', 'heading')).toBeOnTheScreen();
  expect(screen.getByLabelText('Elapsed time: 1:30')).toBeOnTheScreen();
});

it.each([
  [['Add 10 seconds'], '0:25'],
  [['Remove 10 seconds'], '0:05'],
  [['Back'], '0:10'],
  [['Restart', 'Restart'], '0:10'],
  [['Restart', 'Keep going'], '0:15'],
])('at 0:15 of the second step, %j shows %s', async (controlNames, expectedTime) => {
  await launchIntoRun(TIMER);
  await advanceSeconds(15);

  await tapControls(...controlNames);

  expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
});

it('titles a stopped run "Stopped"', async () => {
  await launchIntoRun(TIMER);

  await tapControls('Stop', 'Stop');

  expect(getControl('Stopped', 'heading')).toBeOnTheScreen();
});

it('asks before the hardware back button stops the run', async () => {
  await launchIntoRun(TIMER);

  await pressHardwareBack();

  expect(screen.getByText('Stop this run?')).toBeOnTheScreen();
});

it('closes an open confirmation when the run finishes', async () => {
  await launchIntoRun(TIMER);
  await tapControl('Stop');

  await advanceSeconds(100);

  expect(screen.queryByText('Stop this run?')).toBeNull();
});

it('always shows Pause and Stop, and no control that is off', async () => {
  const runControls = {
    showNext: false,
    showTotalRemaining: false,
    allowSkip: false,
    allowRestart: false,
  };

  await launchIntoRun({ ...TIMER, runControls });

  expect(listButtonNames()).toEqual(['Lock the screen', 'Mute', 'Stop', 'Pause']);
  expect(screen.queryByText('Next')).toBeNull();
});

it('shows the set and the round', async () => {
  await launchIntoRun(
    buildTimer({ progressMode: 'rounds', items: [buildGroup({ repeat: 5, numberOfSets: 4 })] }),
  );

  await advanceSeconds(30);

  expect(screen.getByText('Set 1/4 · Round 2/5')).toBeOnTheScreen();
});

it('starts the step after an untimed step at the tap on Continue', async () => {
  await launchIntoRun(
    buildTimer({ items: [buildStep({ isManualAdvance: true }), buildStep({ durationSec: 90 })] }),
  );
  await advanceSeconds(47);

  await tapControl('Continue');

  expect(screen.getByRole('timer')).toHaveTextContent('1:30');
});

describe('the touch lock', () => {
  it('leaves one control, which ignores a tap', async () => {
    await launchIntoRun(TIMER);

    await tapControls('Lock the screen', 'Hold to unlock');

    expect(listButtonNames()).toEqual(['Hold to unlock']);
  });

  it('is released by a long press', async () => {
    await launchIntoRun(TIMER);
    await tapControl('Lock the screen');

    await holdControl('Hold to unlock');

    expect(getControl('Pause')).toBeOnTheScreen();
  });
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with keepAwake %s acquires and releases the wake lock %i time(s)',
  async (keepAwake, callCount) => {
    const { screenWakeLock } = await launchIntoRun(TIMER, { settings: { keepAwake } });

    await advanceSeconds(100);

    expect(screenWakeLock.acquireLock).toHaveBeenCalledTimes(callCount);
    expect(screenWakeLock.releaseLock).toHaveBeenCalledTimes(callCount);
  },
);

it('passes "Play in silent mode" to the sound player', async () => {
  const { soundPlayer } = await launchIntoRun(TIMER, { settings: { canPlayInSilentMode: true } });

  expect(soundPlayer.prepareSounds).toHaveBeenCalledWith(true);
});

it('keeps time when audio, haptics, speech, keep-awake, notifications and storage all fail', async () => {
  const services = await launchWithTimer(TIMER, { settings: { isSpeechEnabled: true } });
  const methods = [
    services.soundPlayer,
    services.vibrator,
    services.speechSynthesizer,
    services.screenWakeLock,
    services.notificationScheduler,
    services.keyValueStore,
  ]
    .flatMap(Object.values)
    .filter(jest.isMockFunction);
  for (const method of methods) {
    method.mockImplementation(() => {
      throw new Error('Injected device failure');
    });
  }

  await tapControl('Start Intervals');
  await setAppActive(services, false);
  await setAppActive(services, true);
  await advanceSeconds(15);

  expect(screen.getByRole('timer')).toHaveTextContent('0:15');
});

describe('notification permission', () => {
  const startWithPermission = (permission) =>
    launchIntoRun(TIMER, {
      notificationScheduler: createFakeNotificationScheduler({ permission }),
    });

  it('is requested after an explanation, before the clock starts', async () => {
    const { notificationScheduler } = await startWithPermission('requestable');
    await advanceSeconds(5);
    expect(notificationScheduler.requestPermission).not.toHaveBeenCalled();

    await tapControl('Continue');

    expect(notificationScheduler.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('timer')).toHaveTextContent('0:10');
  });

  it('does not block a run once it is denied', async () => {
    await startWithPermission('denied');

    expect(queryControl('Pause')).toBeOnTheScreen();
  });
});
