import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/modals/Dialog';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { Circle } from '@/components/ui/Circle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatDuration } from '@/core/duration';
import { getCurrentStep } from '@/core/run/runPosition';
import { getTotalRemainingSec } from '@/core/run/runProgress';
import { formatProgress } from '@/i18n/formatRun';
import { formatStepName, joinDetails } from '@/i18n/formatTimer';

import { useInterruptedRun } from '../hooks/useInterruptedRun';

export const InterruptedRunDialog = (): ReactNode => {
  const { t } = useTranslation();
  const offer = useInterruptedRun();
  if (!offer) return null;

  const { run, nowMs } = offer.sample;
  const flatStep = getCurrentStep(run);
  const time = formatDuration(getTotalRemainingSec(run, nowMs));
  return (
    <Dialog
      title={t('run.interruptedTitle', { name: run.timer.name })}
      message={t('run.interruptedMessage')}
      onDismiss={offer.continueRun}
    >
      <ListCard>
        <ListRow
          leading={<Circle size={26} color={flatStep.step.color} />}
          title={formatStepName(t, flatStep)}
          detail={joinDetails([formatProgress(t, run), t('run.totalRemaining', { time })])}
        />
      </ListCard>
      <ButtonRow>
        <CapsuleButton variant="secondary" label={t('run.endRun')} onPress={offer.endRun} />
        <CapsuleButton label={t('common.continue')} onPress={offer.continueRun} />
      </ButtonRow>
    </Dialog>
  );
};
