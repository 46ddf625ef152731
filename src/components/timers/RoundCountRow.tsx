import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupDefinitionSchema } from '@/core/timer/definitionSchema';
import { TIMER_LIMITS } from '@/core/timer/limits';
import { formatFieldIssue } from '@/i18n/formatTimer';

import { ControlRow } from '../ui/ControlRow';
import { Icon } from '../ui/Icon';
import { NumberStepper } from '../ui/NumberStepper';

interface RoundCountRowProps {
  roundCount: number;
  onChange: (roundCount: number) => void;
}

export const RoundCountRow = ({ roundCount, onChange }: RoundCountRowProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <ControlRow
      leading={<Icon name="repeat" size={18} tone="accentText" />}
      title={t('group.rounds')}
      error={formatFieldIssue(t, groupDefinitionSchema.shape.repeat, roundCount)}
    >
      <NumberStepper
        label={t('group.rounds')}
        value={roundCount}
        minimum={1}
        maximum={TIMER_LIMITS.maxRepeatCount}
        onChange={onChange}
      />
    </ControlRow>
  );
};
