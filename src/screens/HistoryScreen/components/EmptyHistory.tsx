import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { NoMatchMessage } from '@/components/ui/NoMatchMessage';
import { ReadFailureMessage } from '@/components/ui/ReadFailureMessage';
import { StateMessage } from '@/components/ui/StateMessage';
import { useStackNavigation } from '@/navigation/routes';

import type { HistoryStatus } from '../hooks/useSessionDays';

interface EmptyHistoryProps {
  status: HistoryStatus;
  isSearching: boolean;
  onRetry: () => unknown;
}

export const EmptyHistory = ({ status, isSearching, onRetry }: EmptyHistoryProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  if (status === 'failed')
    return <ReadFailureMessage title={t('history.readFailedTitle')} onRetry={onRetry} />;
  if (status === 'partial') return <LoadingIndicator label={t('history.loading')} />;
  if (isSearching) return <NoMatchMessage message={t('history.noMatchMessage')} />;
  return (
    <StateMessage
      icon="time-outline"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <CapsuleButton
        label={t('history.chooseTimer')}
        onPress={() => navigation.navigate('Home', { screen: 'Library' })}
      />
    </StateMessage>
  );
};
