import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCause } from '@/storage/storageError';

import { Notice } from './Notice';

interface SaveFailureNoticeProps {
  error: Error | null;
  /** A sentence that precedes the cause and says what was not saved. */
  consequence?: string;
  /** An action, shown below the text. */
  children?: ReactNode;
}

export const SaveFailureNotice = ({
  error,
  consequence,
  children,
}: SaveFailureNoticeProps): ReactNode => {
  const { t } = useTranslation();
  if (!error) return null;
  const cause = t(`storage.causes.${getFailureCause(error)}`);
  return (
    <Notice
      variant="error"
      title={t('storage.saveFailed')}
      message={consequence ? `${consequence} ${cause}` : cause}
    >
      {children}
    </Notice>
  );
};
