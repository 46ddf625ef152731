import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/navigation/routes';

import { useConfirmDeletion } from './useConfirmDeletion';

/** Asks Discard or Keep before the header, the Android back button or the iOS swipe leaves. */
export const useDiscardGuard = (hasUnsavedWork: boolean): void => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirmDeletion = useConfirmDeletion();

  const confirmAndLeave = async (action: NavigationAction): Promise<void> => {
    const isConfirmed = await confirmDeletion({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) navigation.dispatch(action);
  };

  usePreventRemove(hasUnsavedWork, ({ data }) => void confirmAndLeave(data.action));
};
