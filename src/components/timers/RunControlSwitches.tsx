import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type RunControls, runControlsSchema } from '@/core/timer/timerSchema';

import { ListCard } from '../ui/ListCard';
import { SwitchRow } from '../ui/SwitchRow';

const CONTROL_NAMES = runControlsSchema.keyof().options;

interface RunControlSwitchesProps {
  runControls: RunControls;
  onChange: (runControls: RunControls) => void;
}

export const RunControlSwitches = ({
  runControls,
  onChange,
}: RunControlSwitchesProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <ListCard>
      {CONTROL_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`runControls.${name}`)}
          isOn={runControls[name]}
          onChange={(isOn) => onChange({ ...runControls, [name]: isOn })}
        />
      ))}
    </ListCard>
  );
};
