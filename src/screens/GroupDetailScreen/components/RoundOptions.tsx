import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundCountRow } from '@/components/timers/RoundCountRow';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { findStepSkippedByGroup } from '@/core/timer/skipRules';
import type { RepeatGroup } from '@/core/timer/timerSchema';
import { formatSkippedStep } from '@/i18n/formatTimer';
import { setGroupFields } from '@/state/editorActions';
import { useEditorStore } from '@/state/editorStore';

export const RoundOptions = ({ group }: { group: RepeatGroup }): ReactNode => {
  const { t } = useTranslation();
  const items = useEditorStore(({ timer }) => timer.items);
  const skippableStep = findStepSkippedByGroup({ ...group, skipFinalStep: true });
  return (
    <ListCard>
      <RoundCountRow
        roundCount={group.repeat}
        onChange={(repeat) => setGroupFields(group.id, { repeat })}
      />
      <SwitchRow
        title={t('group.skipFinalStep')}
        detail={
          skippableStep ? formatSkippedStep(t, items, skippableStep) : t('group.skipNeedsTwoSteps')
        }
        isOn={findStepSkippedByGroup(group) !== undefined}
        isDisabled={!skippableStep}
        onChange={(skipFinalStep) => setGroupFields(group.id, { skipFinalStep })}
      />
    </ListCard>
  );
};
