import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/modals/ActionSheet';
import { useToast } from '@/components/modals/ToastProvider';
import type { Timer } from '@/core/timer/timerSchema';
import { useDeleteTimers, useSaveTimer, useUpdateTimer } from '@/data/timerQueries';

import { useConfirmDeletion } from './useConfirmDeletion';
import { useFileTransfers } from './useFileTransfers';
import { useTimerFactory } from './useTimerFactory';

interface TimerActions {
  /** Lists the menu of a stored timer. */
  listMenuActions: (timer: Timer) => SheetAction[];
  confirmAndDelete: (timers: readonly Timer[]) => Promise<void>;
}

export const useTimerActions = (onDeleteConfirmed?: () => void): TimerActions => {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmDeletion = useConfirmDeletion();
  const { createDuplicate } = useTimerFactory();
  const { shareTimers } = useFileTransfers();
  const { mutate: saveTimer } = useSaveTimer();
  const { mutate: updateTimer } = useUpdateTimer();
  const { mutate: deleteTimers } = useDeleteTimers();

  const confirmAndDelete = async (timers: readonly Timer[]): Promise<void> => {
    const onlyTimer = timers.length === 1 ? timers[0] : undefined;
    const isConfirmed = await confirmDeletion({
      title: onlyTimer
        ? t('timerActions.deleteTitle', { name: onlyTimer.name })
        : t('timerActions.deleteManyTitle', { value: timers.length }),
      message: t(onlyTimer ? 'timerActions.deleteMessage' : 'timerActions.deleteManyMessage'),
    });
    if (!isConfirmed) return;
    deleteTimers(timers.map(({ id }) => id));
    onDeleteConfirmed?.();
  };

  const saveDuplicate = (timer: Timer): void => {
    const duplicate = createDuplicate(timer);
    saveTimer(duplicate, {
      onSuccess: () => showToast({ title: t('timerActions.duplicated', { name: duplicate.name }) }),
    });
  };

  const listMenuActions = (timer: Timer): SheetAction[] => [
    {
      label: t(timer.isFavorite ? 'timerActions.removeFavorite' : 'timerActions.addFavorite'),
      icon: timer.isFavorite ? 'star' : 'star-outline',
      onSelect: () =>
        updateTimer({ timerId: timer.id, changes: { isFavorite: !timer.isFavorite } }),
    },
    { label: t('common.duplicate'), icon: 'copy-outline', onSelect: () => saveDuplicate(timer) },
    { label: t('common.share'), icon: 'share-outline', onSelect: () => shareTimers([timer]) },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => confirmAndDelete([timer]),
    },
  ];

  return { listMenuActions, confirmAndDelete };
};
