import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DurationStepper } from '@/components/timers/DurationStepper';
import { Circle } from '@/components/ui/Circle';
import { ControlRow } from '@/components/ui/ControlRow';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { NumberStepper } from '@/components/ui/NumberStepper';
import { groupDefinitionSchema } from '@/core/timer/definitionSchema';
import { TIMER_LIMITS } from '@/core/timer/limits';
import { STEP_COLORS } from '@/core/timer/stepColors';
import type { RepeatGroup } from '@/core/timer/timerSchema';
import { formatFieldIssue } from '@/i18n/formatTimer';
import { setGroupFields } from '@/state/editorActions';

const { shape } = groupDefinitionSchema;

export const SetOptions = ({ group }: { group: RepeatGroup }): ReactNode => {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ControlRow
        leading={<Icon name="layers-outline" size={18} tone="accentText" />}
        title={t('group.sets')}
        hint={t('group.setsHint')}
        error={formatFieldIssue(t, shape.numberOfSets, group.numberOfSets)}
      >
        <NumberStepper
          label={t('group.sets')}
          value={group.numberOfSets}
          minimum={1}
          maximum={TIMER_LIMITS.maxSetCount}
          onChange={(numberOfSets) => setGroupFields(group.id, { numberOfSets })}
        />
      </ControlRow>
      <ControlRow
        leading={<Circle size={18} color={STEP_COLORS.teal} />}
        title={t('timer.setRest')}
        hint={t('group.setRestHint')}
        error={formatFieldIssue(t, shape.restBetweenSetsSec, group.restBetweenSetsSec)}
      >
        <DurationStepper
          label={t('timer.setRest')}
          durationSec={group.restBetweenSetsSec}
          maxDurationSec={TIMER_LIMITS.maxSetRestSec}
          onChange={(restBetweenSetsSec) => setGroupFields(group.id, { restBetweenSetsSec })}
        />
      </ControlRow>
    </ListCard>
  );
};
