import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { StateMessage } from './StateMessage';

/** Stays at the top of the list, where the keyboard does not cover it. */
export const NoMatchMessage = ({ message }: { message: string }): ReactNode => {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <StateMessage icon="search" title={t('common.noMatchTitle')} message={message} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xxl },
});
