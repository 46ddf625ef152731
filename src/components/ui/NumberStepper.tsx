import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { clampNumber } from '@/core/math';
import { SIZES } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

import { NumberInput } from './NumberInput';
import { StepperFrame } from './StepperFrame';
import { Typography } from './Typography';
import { Row } from '../layout/Stack';

interface NumberStepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  unit?: string;
  onFocus?: () => void;
  /** The buttons stay in range. A typed value may not, so that the caller can name the limit. */
  onChange: (value: number) => void;
}

export const NumberStepper = ({
  label,
  value,
  minimum,
  maximum,
  unit,
  onFocus,
  onChange,
}: NumberStepperProps): ReactNode => {
  const hasUnit = unit !== undefined;
  return (
    <StepperFrame
      valueName={label}
      onStep={(direction) => onChange(clampNumber(value + direction, minimum, maximum))}
    >
      <Row gap="xs">
        <NumberInput
          label={label}
          displayText={String(value)}
          maxLength={String(maximum).length + 1}
          textStyle={TEXT_STYLES.time}
          maxFontSizeMultiplier={1}
          style={[styles.input, hasUnit && styles.inputWithUnit]}
          onFocus={onFocus}
          onChangeNumber={onChange}
        />
        {hasUnit && (
          <Typography
            variant="time"
            tone="mutedText"
            maxFontSizeMultiplier={1}
            style={styles.unit}
            aria-hidden
          >
            {unit}
          </Typography>
        )}
      </Row>
    </StepperFrame>
  );
};

const styles = StyleSheet.create({
  input: { width: 96, minHeight: SIZES.touchTarget, textAlign: 'center' },
  inputWithUnit: { width: 66, textAlign: 'right' },
  unit: { minWidth: SIZES.touchTarget },
});
