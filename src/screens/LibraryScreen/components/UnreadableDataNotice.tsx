import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { Notice } from '@/components/ui/Notice';
import { useTimersQuery } from '@/data/timerQueries';
import { useDiscardUnreadableData, useHasUnreadableData } from '@/data/unreadableDataQueries';
import { useConfirmDeletion } from '@/hooks/useConfirmDeletion';
import { useFileTransfers } from '@/hooks/useFileTransfers';

import { styles } from '../styles';

export const UnreadableDataNotice = (): ReactNode => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { isSuccess: areTimersLoaded } = useTimersQuery();
  const hasUnreadableData = useHasUnreadableData(isFocused && areTimersLoaded);
  const confirmDeletion = useConfirmDeletion();
  const { shareBackup } = useFileTransfers();
  const { mutate: discardUnreadableData } = useDiscardUnreadableData();
  if (!hasUnreadableData) return null;

  const confirmAndDiscard = async (): Promise<void> => {
    const isConfirmed = await confirmDeletion({
      title: t('library.discardUnreadableTitle'),
      message: t('library.discardUnreadableMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) discardUnreadableData();
  };

  return (
    <View style={styles.listItem}>
      <Notice
        variant="error"
        title={t('library.unreadableTitle')}
        message={t('library.unreadableMessage')}
      >
        <ButtonRow>
          <CapsuleButton variant="secondary" label={t('library.backUp')} onPress={shareBackup} />
          <CapsuleButton
            variant="secondaryDanger"
            label={t('common.discard')}
            onPress={() => void confirmAndDiscard()}
          />
        </ButtonRow>
      </Notice>
    </View>
  );
};
