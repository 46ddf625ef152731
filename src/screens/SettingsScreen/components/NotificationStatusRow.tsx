import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { LinkRow } from '@/components/ui/LinkRow';
import { ignoreFailure } from '@/services/ignoreFailure';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

export const NotificationStatusRow = (): ReactNode => {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  return (
    <LinkRow
      title={t('settings.notifications')}
      detail={permission && t(`settings.permissions.${permission}`)}
      onPress={() => void ignoreFailure(() => Linking.openSettings())}
    />
  );
};
