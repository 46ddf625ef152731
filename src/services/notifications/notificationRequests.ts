import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

import { MS_PER_SECOND } from '@/core/duration';
import type { SoundId } from '@/core/timer/sounds';

import { ANDROID_VIBRATION_PATTERNS } from '../vibrator';
import type { BoundaryNotification, NotificationAlert } from './notificationScheduler';

/** A channel's sound and vibration are immutable. Increment this when either changes. */
const CHANNEL_VERSION = 1;
/** iOS rejects an interval that is not positive. */
const MIN_INTERVAL_SEC = 0.05;

/** Returns `undefined` in Expo Go, which does not contain the app's sound files. */
const findSoundFileName = (soundId: SoundId | 'silence'): string | undefined => {
  if (isRunningInExpoGo()) return undefined;
  return `cue_${soundId === 'stepStart' ? 'step_start' : soundId}.wav`;
};

/** Returns a file name, `true` for the system sound, or `false` for none. */
const getContentSound = (soundId: SoundId | null): string | boolean =>
  soundId !== null && (findSoundFileName(soundId) ?? true);

// On iOS, a notification without a sound does not vibrate.
const getIosSound = ({ soundId, vibrationPattern }: NotificationAlert): string | boolean =>
  !soundId && vibrationPattern ? (findSoundFileName('silence') ?? false) : getContentSound(soundId);

export const getChannelId = ({ soundId, vibrationPattern }: NotificationAlert): string =>
  `boundary-v${CHANNEL_VERSION}-${soundId ?? 'none'}-${vibrationPattern ?? 'none'}`;

export const createChannelInput = ({
  soundId,
  vibrationPattern,
  channelName,
}: NotificationAlert): Notifications.NotificationChannelInput => {
  const sound = soundId && findSoundFileName(soundId);
  return {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: vibrationPattern !== null,
    vibrationPattern: vibrationPattern && ANDROID_VIBRATION_PATTERNS[vibrationPattern],
    // `sound: null` is silent, and omitting the key selects the system sound.
    ...(sound !== undefined && { sound }),
  };
};

/** Uses a DATE trigger, because TIME_INTERVAL drops fractions of a second on Android. */
export const createAndroidRequest = ({
  epochMs,
  alert,
  ...content
}: BoundaryNotification): Notifications.NotificationRequestInput => ({
  content: {
    ...content,
    priority: Notifications.AndroidNotificationPriority.MAX,
    // The module silences content that has neither field, whatever its channel specifies.
    sound: getContentSound(alert.soundId),
    ...(alert.vibrationPattern && { vibrate: ANDROID_VIBRATION_PATTERNS[alert.vibrationPattern] }),
  },
  trigger: {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: epochMs,
    channelId: getChannelId(alert),
  },
});

/** Uses a TIME_INTERVAL trigger, because DATE drops fractions of a second on iOS. */
export const createIosRequest = ({
  epochMs,
  alert,
  ...content
}: BoundaryNotification): Notifications.NotificationRequestInput => ({
  content: { ...content, sound: getIosSound(alert), interruptionLevel: 'timeSensitive' },
  trigger: {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.max((epochMs - Date.now()) / MS_PER_SECOND, MIN_INTERVAL_SEC),
  },
});
