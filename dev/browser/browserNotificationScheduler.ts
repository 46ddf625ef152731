import type {
  NotificationPermission,
  NotificationScheduler,
} from '@/services/notifications/notificationScheduler';

const STORAGE_KEY = 'notificationData';

/** Shows no notification. It keeps their data in the tab, so a reload acts as a killed process. */
export const createBrowserNotificationScheduler = (
  initialPermission: NotificationPermission,
): NotificationScheduler => {
  let permission = initialPermission;
  return {
    maxNotificationCount: 60,
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => {
      permission = 'granted';
      return Promise.resolve();
    },
    scheduleNotifications: (notifications) => {
      sessionStorage.setItem(STORAGE_KEY, JSON.stringify(notifications.map(({ data }) => data)));
      return Promise.resolve();
    },
    clearNotifications: () => {
      sessionStorage.removeItem(STORAGE_KEY);
      return Promise.resolve();
    },
    listNotificationData: () =>
      Promise.resolve(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]') as unknown[]),
  };
};
