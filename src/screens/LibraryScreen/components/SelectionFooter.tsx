import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { useFileTransfers } from '@/hooks/useFileTransfers';
import { useTimerActions } from '@/hooks/useTimerActions';

import type { TimerSelection } from '../hooks/useTimerSelection';

export const SelectionFooter = ({ selection }: { selection: TimerSelection }): ReactNode => {
  const { t } = useTranslation();
  const { shareTimers } = useFileTransfers();
  const { confirmAndDelete } = useTimerActions(selection.exitSelection);
  const isEmpty = selection.timers.length === 0;
  return (
    <ButtonRow>
      <CapsuleButton
        variant="secondaryDanger"
        icon="trash-outline"
        label={t('common.delete')}
        disabled={isEmpty}
        onPress={() => void confirmAndDelete(selection.timers)}
      />
      <CapsuleButton
        icon="share-outline"
        label={t('library.export')}
        disabled={isEmpty}
        onPress={() => shareTimers(selection.timers)}
      />
    </ButtonRow>
  );
};
