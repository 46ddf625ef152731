import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { LOGO_ARCS, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX_SIZE } from '@/theme/logoMark';

interface LogoMarkProps {
  size: number;
  /** Draws all arcs in one color. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export const LogoMark = ({ size, color, style }: LogoMarkProps): ReactNode => (
  <Svg
    width={size}
    height={size}
    viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
    style={style}
    aria-hidden
  >
    {LOGO_ARCS.map((arc) => (
      <Path
        key={arc.color}
        d={arc.path}
        fill="none"
        stroke={color ?? arc.color}
        strokeWidth={LOGO_STROKE_WIDTH}
        strokeLinecap="round"
      />
    ))}
  </Svg>
);
