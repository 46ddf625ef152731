import { pauseRun, toggleMute } from '@/core/run/runTransitions';

import { shiftWallClock, startRuntime } from './runtimeHarness';
import { createFakeNotificationScheduler } from '../../fakes/fakeNotificationScheduler';
import {
  buildCountdownCue,
  buildIntervalTimer,
  buildLongestTimer,
  buildSteps,
  buildTimer,
} from '../../helpers/builders';

const TIMER = buildIntervalTimer({ name: 'Tabata', progressMode: 'rounds' });

const startAndLeave = async (timer, options) => {
  const runtime = startRuntime(timer, options);
  await runtime.setAppActive(false);
  return runtime;
};

it('schedules each boundary with its step, progress, sound and time', async () => {
  const runtime = await startAndLeave(TIMER);

  expect(runtime.listNotifications()[3]).toMatchObject({
    title: 'Rest · 0:10',
    body: 'Round 2/3 · Tabata',
    alert: { soundId: 'stepStart', vibrationPattern: 'short' },
    epochMs: Date.parse('2027-01-09T12:01:00Z'),
  });
});

it('schedules one batch when iOS reports inactive and then background', async () => {
  const runtime = await startAndLeave(TIMER);

  await runtime.setAppActive(false);

  expect(runtime.listNotifications()).toHaveLength(7);
});

it('schedules nothing for a paused run', async () => {
  const runtime = startRuntime(TIMER);
  runtime.applyTransition(pauseRun);

  await runtime.setAppActive(false);

  expect(runtime.listNotifications()).toEqual([]);
});

it.each([
  [{ volume: 0 }, { soundId: null, vibrationPattern: 'short' }],
  [{ vibrationOn: false }, { soundId: 'stepStart', vibrationPattern: null }],
])('respects the settings %j', async (settings, expectedAlert) => {
  const runtime = await startAndLeave(TIMER, { settings });

  expect(runtime.listNotifications()[0].alert).toMatchObject(expectedAlert);
});

it('schedules silent notifications for a muted run', async () => {
  const runtime = startRuntime(TIMER);
  runtime.applyTransition(toggleMute);

  await runtime.setAppActive(false);

  expect(runtime.listNotifications()[0].alert.soundId).toBeNull();
});

it.each([60, 45])('keeps a 5,000-step run within a cap of %i', async (maxNotificationCount) => {
  const notificationScheduler = createFakeNotificationScheduler({ maxNotificationCount });

  const runtime = await startAndLeave(buildLongestTimer(), { notificationScheduler });

  expect(runtime.listNotifications()).toHaveLength(maxNotificationCount);
  expect(runtime.listNotifications().slice(-2)).toMatchObject([
    { body: 'Open Rondo to keep getting alerts' },
    { title: 'Done' },
  ]);
});

it('does not repeat on return a boundary that was just notified', async () => {
  const runtime = await startAndLeave(TIMER);

  shiftWallClock(10_300);
  await runtime.setAppActive(true);

  expect(runtime.listSounds()).toEqual(['stepStart']);
});

it('leaves nothing pending when the app returns while scheduling is in flight', async () => {
  const notificationScheduler = createFakeNotificationScheduler();
  const { scheduleNotifications } = notificationScheduler;
  notificationScheduler.scheduleNotifications = async (batch) => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    await scheduleNotifications(batch);
  };
  const runtime = await startAndLeave(TIMER, { notificationScheduler });

  await runtime.setAppActive(true);
  await jest.advanceTimersByTimeAsync(200);

  expect(scheduleNotifications).toHaveBeenCalledTimes(1);
  expect(runtime.listNotifications()).toEqual([]);
});

it('keeps signaling boundaries itself while it can when permission is denied', async () => {
  const notificationScheduler = createFakeNotificationScheduler({ permission: 'denied' });
  const runtime = await startAndLeave(TIMER, { notificationScheduler });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(runtime.listSounds()).toEqual(['stepStart', 'stepStart']);
});

describe('ten quick lock and unlock cycles', () => {
  // 13.4 s, which passes the boundaries at 4, 8 and 12 s and ten ticks.
  const runCycles = async () => {
    const runtime = startRuntime(
      buildTimer({ items: buildSteps(5, { durationSec: 4, cues: [buildCountdownCue()] }) }),
    );
    for (let cycle = 0; cycle < 10; cycle++) {
      await runtime.setAppActive(false);
      await jest.advanceTimersByTimeAsync(1310);
      await runtime.setAppActive(true);
      await jest.advanceTimersByTimeAsync(30);
    }
    return runtime;
  };

  it('leave no drift', async () => {
    expect((await runCycles()).getState()).toMatchObject({ flatIndex: 3, stepStartedAt: 12_000 });
  });

  it('signal each cue once, in the app or by notification', async () => {
    const runtime = await runCycles();
    const countSounds = (soundId) => runtime.listSounds().filter((id) => id === soundId).length;

    expect(countSounds('tick')).toBe(10);
    expect(countSounds('stepStart')).toBe(2);
    expect(runtime.notificationScheduler.listDeliveredTitles()).toHaveLength(2);
  });

  it('leave nothing pending', async () => {
    expect((await runCycles()).listNotifications()).toEqual([]);
  });
});
