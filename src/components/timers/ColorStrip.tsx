import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { type ColorSegment, listColorRanges } from '@/core/timer/colorSegments';
import { useTheme } from '@/theme/theme';

const LEFT_EDGE = { x: 0, y: 0 };
const RIGHT_EDGE = { x: 1, y: 0 };

interface ColorStripProps {
  segments: readonly ColorSegment[];
  height?: number;
}

export const ColorStrip = ({ segments, height = 8 }: ColorStripProps): ReactNode => {
  const { colors } = useTheme();
  const emptyRange = { color: colors.control, startRatio: 0, endRatio: 1 };
  const [firstRange = emptyRange, ...laterRanges] = listColorRanges(segments);
  // Two stops for each color make hard edges.
  return (
    <LinearGradient
      start={LEFT_EDGE}
      end={RIGHT_EDGE}
      colors={[
        firstRange.color,
        firstRange.color,
        ...laterRanges.flatMap(({ color }) => [color, color]),
      ]}
      locations={[
        firstRange.startRatio,
        firstRange.endRatio,
        ...laterRanges.flatMap(({ startRatio, endRatio }) => [startRatio, endRatio]),
      ]}
      style={{ height, borderRadius: height / 2 }}
    />
  );
};
