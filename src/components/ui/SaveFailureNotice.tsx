import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCause } from '@/storage/storageError';

import { Notice } from './Notice';

export const SaveFailureNotice = ({ error }: { error: Error | null }): ReactNode => {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      variant="error"
      title={t('storage.saveFailed')}
      message={t(`storage.causes.${getFailureCause(error)}`)}
    />
  );
};
