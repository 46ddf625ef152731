import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADII, SIZES, SPACING } from '@/theme/metrics';

import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';
import { useIsTextLarge } from '../layout/useScaledWidth';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  disabledValue?: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  values,
  selectedValue,
  disabledValue,
  formatValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isTextLarge && styles.stacked]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            disabled={value === disabledValue}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Typography variant="label" tone={isSelected ? 'textOnAccent' : 'text'} isCentered>
                {formatValue(value)}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = defineStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: SIZES.control / 2,
    backgroundColor: colors.control,
  },
  stacked: { flexDirection: 'column', width: '100%' },
  target: { flexGrow: 1, flexShrink: 1, minWidth: 84, padding: 3 },
  segment: {
    ...layoutStyles.centered,
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.capsule,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
