import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { TextTone } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  accessibilityLabel: string;
  iconSize?: number;
  tone?: TextTone;
  color?: string;
}

export const IconButton = ({
  icon,
  accessibilityLabel,
  iconSize = 24,
  tone,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode => (
  <Touchable
    aria-label={accessibilityLabel}
    style={[layoutStyles.centered, style]}
    {...touchableProps}
  >
    <Icon name={icon} size={iconSize} tone={tone} color={color} />
  </Touchable>
);
