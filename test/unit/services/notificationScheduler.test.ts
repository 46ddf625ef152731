import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from '@/services/notifications/createNotificationScheduler';

import { createFakeAppLifecycle } from '../../fakes/fakeServices';
import { listFirstArguments } from '../../helpers/mockCalls';

let mockIsExpoGo = false;
jest.mock('expo', () => ({ isRunningInExpoGo: () => mockIsExpoGo }));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { MAX: 'max' },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = { soundId: 'stepStart', vibrationPattern: 'long', channelName: 'Tone' };
const CONTENT = { title: 'Rest · 0:10', body: 'Round 3/8 · Tabata', data: { runId: 'run-id' } };

const createScheduler = (platform = Platform.OS, appLifecycle = createFakeAppLifecycle()) => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
  const scheduler = createNotificationScheduler(appLifecycle);
  platformProperty.restore();
  return scheduler;
};

/** Schedules one notification and returns the request that the module received. */
const scheduleRequest = async (platform, { epochMs = 12_500, ...alertOverrides } = {}) => {
  await createScheduler(platform).scheduleNotifications([
    { ...CONTENT, epochMs, alert: { ...ALERT, ...alertOverrides } },
  ]);
  return listFirstArguments(Notifications.scheduleNotificationAsync)[0];
};

beforeEach(() => {
  mockIsExpoGo = false;
  jest.useFakeTimers({ now: 10_000 });
});

describe('on iOS', () => {
  it('schedules a time-sensitive notification after a fractional interval', async () => {
    expect(await scheduleRequest('ios')).toEqual({
      content: { ...CONTENT, sound: 'cue_step_start.wav', interruptionLevel: 'timeSensitive' },
      trigger: { type: 'timeInterval', seconds: 2.5 },
    });
  });

  it('keeps the interval positive for a boundary that just passed', async () => {
    expect((await scheduleRequest('ios', { epochMs: 9990 })).trigger.seconds).toBe(0.05);
  });

  it.each([
    ['long', 'cue_silence.wav'],
    [null, false],
  ])('gives a muted alert with vibration %s the sound %s', async (vibrationPattern, sound) => {
    expect((await scheduleRequest('ios', { soundId: null, vibrationPattern })).content.sound).toBe(
      sound,
    );
  });

  it('uses the system sound in Expo Go', async () => {
    mockIsExpoGo = true;

    expect((await scheduleRequest('ios')).content.sound).toBe(true);
  });
});

describe('on Android', () => {
  it("schedules at a date, on the alert's channel", async () => {
    expect((await scheduleRequest('android')).trigger).toEqual({
      type: 'date',
      date: 12_500,
      channelId: 'boundary-v1-stepStart-long',
    });
  });

  it('creates the channel with the sound and vibration', async () => {
    await scheduleRequest('android');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'boundary-v1-stepStart-long',
      {
        name: 'Tone',
        importance: 6,
        sound: 'cue_step_start.wav',
        enableVibrate: true,
        vibrationPattern: [0, 800],
      },
    );
  });

  it('keeps a muted alert vibrating', async () => {
    expect((await scheduleRequest('android', { soundId: null })).content).toMatchObject({
      sound: false,
      vibrate: [0, 800],
    });
  });

  it('creates a channel before it asks for permission', async () => {
    await createScheduler('android').requestPermission(ALERT);

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

it.each([
  ['ios', 60],
  ['android', 45],
])('caps a batch on %s at %i', (platform, expectedCount) => {
  expect(createScheduler(platform).maxNotificationCount).toBe(expectedCount);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createScheduler().getPermission()).toBe(expectedPermission);
});

it.each([true, false])(
  'presents a notification only if the app is not active (active: %s)',
  async (isActive) => {
    createScheduler(Platform.OS, { isActive: () => isActive });
    const [{ handleNotification }] = listFirstArguments(Notifications.setNotificationHandler);

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: !isActive,
      shouldPlaySound: !isActive,
    });
  },
);

it('clears pending notifications, delivered ones and the last response', async () => {
  await createScheduler().clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('finds data in pending notifications, delivered ones and the last response', async () => {
  const buildRequest = (data) => ({ content: { data } });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest('pending')]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: buildRequest('delivered') },
  ]);
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: buildRequest('tapped') },
  });

  expect(await createScheduler().listNotificationData()).toEqual([
    'pending',
    'delivered',
    'tapped',
  ]);
});
