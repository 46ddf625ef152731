import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { createArcPath } from '@/theme/arcPath';
import { OPACITIES } from '@/theme/metrics';

import { useRunDisplay } from '../RunDisplayContext';

const SWEEP_ANGLE = 260;
const STROKE_WIDTH = 14;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** An open arc that fills as the step elapses. */
export const Gauge = ({ diameter, height }: { diameter: number; height: number }): ReactNode => {
  const { foreground, stepProgress } = useRunDisplay();
  const radius = (diameter - STROKE_WIDTH) / 2;
  const arcLength = (radius * SWEEP_ANGLE * Math.PI) / 180;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - stepProgress.get()),
  }));

  const arcProps = {
    d: createArcPath({
      center: diameter / 2,
      radius,
      startAngle: -SWEEP_ANGLE / 2,
      endAngle: SWEEP_ANGLE / 2,
    }),
    fill: 'none',
    stroke: foreground.text,
    strokeWidth: STROKE_WIDTH,
    strokeLinecap: 'round',
  } as const;

  return (
    <Svg width={diameter} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <Path {...arcProps} strokeOpacity={OPACITIES.track} />
      <AnimatedPath
        {...arcProps}
        // The gap exceeds the arc, so that no second dash shows its cap at the far end.
        strokeDasharray={[arcLength, 2 * arcLength]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
};
