import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/modals/ConfirmationProvider';
import { type RunTransition, startRun, stopRun } from '@/core/run/runTransitions';
import { useRunController } from '@/state/run/runRuntime';

interface RunConfirmations {
  confirmStop: () => void;
  confirmRestart: () => void;
}

/** The clock keeps running while a confirmation is open. */
export const useRunConfirmations = (): RunConfirmations => {
  const { t } = useTranslation();
  const { applyTransition } = useRunController();
  const requestConfirmation = useConfirmation();

  const confirmAndApply = async (
    command: 'stop' | 'restart',
    transition: RunTransition,
  ): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t(`run.${command}Title`),
      message: t(`run.${command}Message`),
      confirmLabel: t(`run.${command}`),
      cancelLabel: t('run.keepGoing'),
      isDestructive: command === 'stop',
    });
    if (isConfirmed) applyTransition(transition);
  };

  return {
    confirmStop: () => void confirmAndApply('stop', stopRun),
    confirmRestart: () => void confirmAndApply('restart', startRun),
  };
};
