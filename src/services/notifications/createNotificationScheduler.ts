import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';
import { ignoreFailure } from '../ignoreFailure';
import {
  createAndroidRequest,
  createChannelInput,
  createIosRequest,
  getChannelId,
} from './notificationRequests';
import type { NotificationAlert, NotificationScheduler } from './notificationScheduler';

// iOS keeps 64 pending requests, and Android shows 50 notifications for each app.
const MAX_IOS_NOTIFICATION_COUNT = 60;
const MAX_ANDROID_NOTIFICATION_COUNT = 45;

/** A notification whose channel could not be created uses the module's fallback channel. */
const createChannels = async (alerts: NotificationAlert[]): Promise<void> => {
  const alertsByChannelId = new Map(alerts.map((alert) => [getChannelId(alert), alert]));
  await Promise.all(
    [...alertsByChannelId].map(([channelId, alert]) =>
      ignoreFailure(() =>
        Notifications.setNotificationChannelAsync(channelId, createChannelInput(alert)),
      ),
    ),
  );
};

export const createNotificationScheduler = (appLifecycle: AppLifecycle): NotificationScheduler => {
  const isAndroid = Platform.OS === 'android';
  const createRequest = isAndroid ? createAndroidRequest : createIosRequest;

  Notifications.setNotificationHandler({
    handleNotification: () => {
      // While the app is active, it signals boundaries itself.
      const shouldPresent = !appLifecycle.isActive();
      return Promise.resolve({
        shouldShowBanner: shouldPresent,
        shouldShowList: shouldPresent,
        shouldPlaySound: shouldPresent,
        shouldSetBadge: false,
      });
    },
  });

  return {
    maxNotificationCount: isAndroid ? MAX_ANDROID_NOTIFICATION_COUNT : MAX_IOS_NOTIFICATION_COUNT,

    getPermission: async () => {
      // Android 13 and later report `denied` before the first prompt, so `canAskAgain` decides.
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
      return canAskAgain && !granted ? 'requestable' : 'denied';
    },

    requestPermission: async (alert) => {
      if (isAndroid) await createChannels([alert]);
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    scheduleNotifications: async (notifications) => {
      if (isAndroid) await createChannels(notifications.map(({ alert }) => alert));
      await Promise.allSettled(
        notifications.map((notification) =>
          Notifications.scheduleNotificationAsync(createRequest(notification)),
        ),
      );
    },

    clearNotifications: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },

    listNotificationData: async () => {
      const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
      const deliveredNotifications = await Notifications.getPresentedNotificationsAsync();
      const requests = [
        ...pendingRequests,
        ...deliveredNotifications.map(({ request }) => request),
        Notifications.getLastNotificationResponse()?.notification.request,
      ];
      return requests.flatMap((request) => (request ? [request.content.data] : []));
    },
  };
};
