import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/modals/ConfirmationProvider';

interface DeletionPrompt {
  title: string;
  message: string;
  confirmLabel?: string;
}

/** Returns a function that asks Keep or Delete, and resolves to `true` for Delete. */
export const useConfirmDeletion = (): ((prompt: DeletionPrompt) => Promise<boolean>) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return (prompt) =>
    requestConfirmation({
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.keep'),
      isDestructive: true,
      ...prompt,
    });
};
