import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/modals/ToastProvider';
import { useClearSessions } from '@/data/sessionQueries';

import { useConfirmDeletion } from './useConfirmDeletion';

/** Returns a function that asks for confirmation and then deletes every session. */
export const useClearHistory = (): (() => void) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmDeletion = useConfirmDeletion();
  const { mutate: clearSessions } = useClearSessions();

  const confirmAndClear = async (): Promise<void> => {
    const isConfirmed = await confirmDeletion({
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clearConfirm'),
    });
    if (!isConfirmed) return;
    clearSessions(undefined, { onSuccess: () => showToast({ title: t('history.cleared') }) });
  };

  return () => void confirmAndClear();
};
