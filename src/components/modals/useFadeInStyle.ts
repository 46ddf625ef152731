import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/metrics';

/** Fades a view in when it mounts. Fades remain with Reduce Motion. */
export const useFadeInStyle = (): AnimatedStyle<ViewStyle> => {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(
      withTiming(1, { duration: DURATIONS_MS.overlay, reduceMotion: ReduceMotion.Never }),
    );
  }, [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
};
