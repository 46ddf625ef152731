import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdjacentDuration, padTwoDigits, SECONDS_PER_MINUTE } from '@/core/duration';
import { clampNumber } from '@/core/math';

import type { StepDirection } from '../ui/StepperButton';

export interface DurationControlProps {
  label: string;
  durationSec: number;
  maxDurationSec: number;
  /** The buttons stay in range. A typed value may not, so that the caller can name the limit. */
  onChange: (durationSec: number) => void;
}

export interface DurationFieldProps {
  label: string;
  displayText: string;
  maxLength: number;
  onChangeNumber: (value: number) => void;
  onBlur: () => void;
}

interface DurationParts {
  minutes: number;
  seconds: number;
}

interface DurationFields {
  minutesField: DurationFieldProps;
  secondsField: DurationFieldProps;
  stepDuration: (direction: StepDirection) => void;
}

/** Splits a duration into two fields. They normalize on blur only, when 0:90 becomes 1:30. */
export const useDurationFields = ({
  label,
  durationSec,
  maxDurationSec,
  onChange,
}: DurationControlProps): DurationFields => {
  const { t } = useTranslation();
  const [typedParts, setTypedParts] = useState<DurationParts | null>(null);
  const parts = typedParts ?? {
    minutes: Math.floor(durationSec / SECONDS_PER_MINUTE),
    seconds: durationSec % SECONDS_PER_MINUTE,
  };

  const createField = (unit: keyof DurationParts, maxLength: number): DurationFieldProps => ({
    label: t(`units.${unit}Of`, { name: label }),
    displayText: padTwoDigits(parts[unit]),
    maxLength,
    onChangeNumber: (value) => {
      const nextParts = { ...parts, [unit]: value };
      setTypedParts(nextParts);
      onChange(nextParts.minutes * SECONDS_PER_MINUTE + nextParts.seconds);
    },
    onBlur: () => setTypedParts(null),
  });

  return {
    minutesField: createField('minutes', 4),
    secondsField: createField('seconds', 3),
    stepDuration: (direction) => {
      setTypedParts(null);
      onChange(clampNumber(getAdjacentDuration(durationSec, direction), 0, maxDurationSec));
    },
  };
};
