import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/theme/theme';

import type { TextTone } from './Typography';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`, for an icon on a step color. */
  color?: string;
}

/** A decorative glyph. The control that contains it has the accessible name. */
export const Icon = ({ name, size = 20, tone = 'text', color }: IconProps): ReactNode => {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
};
