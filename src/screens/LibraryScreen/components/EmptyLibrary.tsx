import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { Card } from '@/components/ui/Card';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { NoMatchMessage } from '@/components/ui/NoMatchMessage';
import { ReadFailureMessage } from '@/components/ui/ReadFailureMessage';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTimersQuery } from '@/data/timerQueries';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useStackNavigation } from '@/navigation/routes';

import { styles } from '../styles';

const EmptyReason = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openBlankEditor } = useOpenEditor();
  const { isError, refetch } = useTimersQuery();

  if (isError) return <ReadFailureMessage title={t('library.readFailedTitle')} onRetry={refetch} />;
  return (
    <StateMessage title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
      <CapsuleButton icon="construct" label={t('create.manual')} onPress={openBlankEditor} />
      <CapsuleButton
        variant="secondary"
        icon="sparkles"
        label={t('create.describe')}
        onPress={() => navigation.navigate('Describe')}
      />
    </StateMessage>
  );
};

/** Says why the list has no cards: no match, still loading, unreadable, or really empty. */
export const EmptyLibrary = ({ isSearching }: { isSearching: boolean }): ReactNode => {
  const { t } = useTranslation();
  const { isPending } = useTimersQuery();
  if (isPending) return <LoadingIndicator label={t('library.loading')} />;
  if (isSearching) return <NoMatchMessage message={t('library.noMatchMessage')} />;
  return (
    <View style={styles.listItem}>
      <Card>
        <EmptyReason />
      </Card>
    </View>
  );
};
