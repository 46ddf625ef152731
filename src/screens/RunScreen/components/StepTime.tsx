import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { formatDuration } from '@/core/duration';
import { getDisplayedTimeSec, isCountdownRunning } from '@/core/run/runProgress';
import { createDisplayStyle, fitTimeFontSize } from '@/theme/typography';

import { useRunDisplay } from '../RunDisplayContext';
import { RunText } from './RunText';

const PULSE_SCALE = 1.08;

/** The large time, which pulses on each countdown tick. */
export const StepTime = ({
  width,
  maxFontSize,
}: {
  width: number;
  maxFontSize: number;
}): ReactNode => {
  const { run, nowMs } = useRunDisplay();
  const timeText = formatDuration(getDisplayedTimeSec(run, nowMs));
  const fontSize = fitTimeFontSize(timeText, width, maxFontSize);
  const isTicking = isCountdownRunning(run, nowMs);

  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (!isTicking) return;
    scale.set(
      withSequence(withTiming(PULSE_SCALE, { duration: 80 }), withTiming(1, { duration: 260 })),
    );
  }, [isTicking, scale, timeText]);

  // The explicit height lets the line box exceed a short area without clipping the digits.
  const { lineHeight } = createDisplayStyle(fontSize);
  return (
    <Animated.View style={[styles.time, { width, height: lineHeight }, pulseStyle]}>
      <RunText displaySize={fontSize} role="timer" isCentered>
        {timeText}
      </RunText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  time: { pointerEvents: 'none' },
});
