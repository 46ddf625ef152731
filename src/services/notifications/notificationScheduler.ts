import type { VibrationPattern } from '@/core/timer/definitionSchema';
import type { SoundId } from '@/core/timer/sounds';

/** `requestable` means not granted, but the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationAlert {
  soundId: SoundId | null;
  vibrationPattern: VibrationPattern | null;
  /** The name of this sound and vibration pair in Android's notification settings. */
  channelName: string;
}

export interface BoundaryNotification {
  epochMs: number;
  title: string;
  body: string;
  alert: NotificationAlert;
  data: Record<string, unknown>;
}

export interface NotificationScheduler {
  maxNotificationCount: number;
  getPermission: () => Promise<NotificationPermission>;
  /** Android shows its prompt only once a channel exists, so this creates the one for `alert`. */
  requestPermission: (alert: NotificationAlert) => Promise<void>;
  /** Issues all requests at once, in order. One that fails does not affect the others. */
  scheduleNotifications: (notifications: BoundaryNotification[]) => Promise<void>;
  /** Cancels pending notifications, dismisses delivered ones and clears the last response. */
  clearNotifications: () => Promise<void>;
  /** Lists the `data` of pending notifications, delivered ones and the last response. */
  listNotificationData: () => Promise<unknown[]>;
}
