import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { type ColorSegment, listColorRanges } from '@/core/timer/colorSegments';
import { createArcPath } from '@/theme/arcPath';

import { Circle } from '../ui/Circle';

const FULL_ANGLE = 360;

interface ColorRingProps {
  segments: readonly ColorSegment[];
  size: number;
  strokeWidth: number;
  children?: ReactNode;
}

/** Joins the arcs of each color into one path, since each path is a native view. */
const getPathsByColor = ({ segments, size, strokeWidth }: ColorRingProps): Map<string, string> => {
  const ranges = listColorRanges(segments);
  const radius = (size - strokeWidth) / 2;
  const gapLength = ranges.length > 1 ? 0.6 + strokeWidth / 10 : 0;
  const gapAngle = (gapLength / (2 * Math.PI * radius)) * FULL_ANGLE;

  const pathsByColor = new Map<string, string>();
  for (const { color, startRatio, endRatio } of ranges) {
    // A gap takes at most half of a short segment.
    const insetAngle = Math.min(gapAngle / 2, ((endRatio - startRatio) * FULL_ANGLE) / 4);
    const path = createArcPath({
      center: size / 2,
      radius,
      startAngle: startRatio * FULL_ANGLE + insetAngle,
      endAngle: endRatio * FULL_ANGLE - insetAngle,
    });
    pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}${path} `);
  }
  return pathsByColor;
};

export const ColorRing = (props: ColorRingProps): ReactNode => (
  <Circle size={props.size}>
    <Svg width={props.size} height={props.size} style={StyleSheet.absoluteFill} aria-hidden>
      {[...getPathsByColor(props)].map(([color, path]) => (
        <Path key={color} d={path} fill="none" stroke={color} strokeWidth={props.strokeWidth} />
      ))}
    </Svg>
    {props.children}
  </Circle>
);
