import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CapsuleButton } from './CapsuleButton';
import { StateMessage } from './StateMessage';

interface ReadFailureMessageProps {
  title: string;
  onRetry: () => unknown;
}

export const ReadFailureMessage = ({ title, onRetry }: ReadFailureMessageProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <StateMessage icon="warning-outline" title={title} message={t('library.readFailedMessage')}>
      <CapsuleButton label={t('common.tryAgain')} onPress={() => onRetry()} />
    </StateMessage>
  );
};
