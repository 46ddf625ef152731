import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { layoutStyles } from '../layout/layoutStyles';

interface CircleProps extends ViewProps {
  size: number;
  color?: string;
}

export const Circle = ({ size, color, style, ...viewProps }: CircleProps): ReactNode => (
  <View
    style={[
      layoutStyles.centered,
      { width: size, height: size, borderRadius: size / 2, backgroundColor: color },
      style,
    ]}
    {...viewProps}
  />
);
