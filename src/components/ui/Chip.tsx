import type { ReactNode } from 'react';

import { defineStyles } from '@/theme/defineStyles';
import { RADII } from '@/theme/metrics';

import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';

interface ChipProps {
  label: string;
  leading?: ReactNode;
  /** Makes the chip a radio button. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  onPress: () => void;
}

export const Chip = ({ label, leading, isSelected, onPress }: ChipProps): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {leading}
      <Typography
        variant="label"
        tone={isSelected ? 'textOnAccent' : 'text'}
        style={layoutStyles.shrinkable}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

const useStyles = defineStyles((colors) => ({
  chip: {
    ...layoutStyles.centered,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.capsule,
    backgroundColor: colors.control,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
