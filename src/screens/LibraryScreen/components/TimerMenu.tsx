import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/modals/ActionSheet';
import type { Timer } from '@/core/timer/timerSchema';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useTimerActions } from '@/hooks/useTimerActions';

interface TimerMenuProps {
  /** `null` while the menu is closed. The component stays mounted for a confirmation that follows. */
  timer: Timer | null;
  onSelect: (timer: Timer) => void;
  onClose: () => void;
}

export const TimerMenu = ({ timer, onSelect, onClose }: TimerMenuProps): ReactNode => {
  const { t } = useTranslation();
  const { openEditor } = useOpenEditor();
  const { listMenuActions } = useTimerActions();
  if (!timer) return null;
  return (
    <ActionSheet
      title={timer.name}
      onClose={onClose}
      actions={[
        {
          label: t('common.edit'),
          icon: 'create-outline',
          onSelect: () => openEditor(timer, 'stored'),
        },
        {
          label: t('timerActions.select'),
          icon: 'checkmark-circle-outline',
          onSelect: () => onSelect(timer),
        },
        ...listMenuActions(timer),
      ]}
    />
  );
};
