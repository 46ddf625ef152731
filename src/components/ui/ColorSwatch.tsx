import type { ReactNode } from 'react';

import { getForegroundColors } from '@/theme/contrast';
import { useTheme } from '@/theme/theme';

import { Circle } from './Circle';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { layoutStyles } from '../layout/layoutStyles';

const RING_WIDTH = 2;
const RING_GAP = 2;

interface ColorSwatchProps {
  color: string;
  label: string;
  size: number;
  isSelected: boolean;
  onPress: () => void;
}

export const ColorSwatch = ({
  color,
  label,
  size,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactNode => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={layoutStyles.centered}
    >
      <Circle
        size={size + 2 * (RING_WIDTH + RING_GAP)}
        style={isSelected && { borderWidth: RING_WIDTH, borderColor: colors.text }}
      >
        <Circle size={size} color={color}>
          {isSelected && <Icon name="checkmark" color={getForegroundColors(color).text} />}
        </Circle>
      </Circle>
    </Touchable>
  );
};
