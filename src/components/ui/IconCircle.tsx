import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme';

import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  isAccented?: boolean;
}

export const IconCircle = ({ icon, size = 40, isAccented }: IconCircleProps): ReactNode => {
  const { colors } = useTheme();
  return (
    <Circle size={size} color={isAccented ? colors.accent : colors.control}>
      <Icon
        name={icon}
        size={Math.round(size * 0.47)}
        tone={isAccented ? 'textOnAccent' : 'text'}
      />
    </Circle>
  );
};
