import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Row } from '@/components/layout/Stack';
import { getProgressBarRange, type ProgressBarRange } from '@/core/run/runProgress';
import { OPACITIES, RADII } from '@/theme/metrics';

import { useRunDisplay } from '../RunDisplayContext';

const ProgressSegment = ({
  segmentIndex,
  segmentCount,
  startRatio,
  endRatio,
}: ProgressBarRange & { segmentIndex: number }): ReactNode => {
  const { foreground, stepProgress } = useRunDisplay();
  const colorStyle = { backgroundColor: foreground.text };

  // A translation, unlike a width, needs no layout pass for each frame.
  const fillPosition = useAnimatedStyle(() => {
    const barRatio = startRatio + (endRatio - startRatio) * stepProgress.get();
    const segmentRatio = Math.min(Math.max(barRatio * segmentCount - segmentIndex, 0), 1);
    return {
      opacity: segmentRatio > 0 ? 1 : 0,
      transform: [{ translateX: `${(segmentRatio - 1) * 100}%` }],
    };
  });

  return (
    <View style={styles.segment}>
      <View style={[styles.track, colorStyle]} />
      <Animated.View style={[styles.fill, colorStyle, fillPosition]} />
    </View>
  );
};

export const ProgressBar = (): ReactNode => {
  const range = getProgressBarRange(useRunDisplay().run);
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: range.segmentCount }, (_, segmentIndex) => (
        <ProgressSegment key={segmentIndex} segmentIndex={segmentIndex} {...range} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  segment: { flex: 1, height: 7, overflow: 'hidden', borderRadius: RADII.capsule },
  track: { ...StyleSheet.absoluteFill, opacity: OPACITIES.track },
  fill: { ...StyleSheet.absoluteFill, borderRadius: RADII.capsule },
});
