import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { ignoreFailure } from '@/services/ignoreFailure';
import type { NotificationPermission } from '@/services/notifications/notificationScheduler';
import { useServices } from '@/services/services';

/** Reads the permission when the screen gains focus, and on return from the system settings. */
export const useNotificationPermission = (): NotificationPermission | undefined => {
  const { appLifecycle, notificationScheduler } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();

  useFocusEffect(
    useCallback(() => {
      const readPermission = (): void => {
        void ignoreFailure(() => notificationScheduler.getPermission().then(setPermission));
      };
      readPermission();
      return appLifecycle.subscribe(readPermission);
    }, [appLifecycle, notificationScheduler]),
  );

  return permission;
};
