/** Holds notifications as the system does: they outlive the app's process. */
export const createFakeNotificationScheduler = ({
  permission = 'granted',
  maxNotificationCount = 60,
} = {}) => {
  let notifications = [];
  const deliveredTitles = [];

  const listDueTitles = () =>
    notifications.filter(({ epochMs }) => epochMs <= Date.now()).map(({ title }) => title);

  return {
    maxNotificationCount,
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => undefined),
    scheduleNotifications: jest.fn(async (batch) => {
      notifications.push(...JSON.parse(JSON.stringify(batch)));
    }),
    clearNotifications: jest.fn(async () => {
      deliveredTitles.push(...listDueTitles());
      notifications = [];
    }),
    listNotificationData: jest.fn(async () => notifications.map(({ data }) => data)),

    /** Lists the pending notifications and the delivered ones that were not dismissed. */
    listNotifications: () => notifications,
    listDeliveredTitles: () => [...deliveredTitles, ...listDueTitles()],
  };
};
