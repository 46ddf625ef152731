import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { useAndroidBackButton } from '@/components/layout/useAndroidBackButton';
import { getCurrentStep } from '@/core/run/runPosition';
import { getDisplayedColor } from '@/core/run/runProgress';
import type { RunSample } from '@/state/run/runController';
import { getForegroundColors } from '@/theme/contrast';
import { DURATIONS_MS, SPACING } from '@/theme/metrics';

import { useStepProgress } from '../hooks/useStepProgress';
import { RunDisplayContext } from '../RunDisplayContext';
import { LandscapeLayout } from './LandscapeLayout';
import { PortraitLayout } from './PortraitLayout';

/** The height below the status bar that each full-size layout needs. */
const MIN_FULL_SIZE_HEIGHTS = { portrait: 700, landscape: 380 };

export const ActiveRun = ({ sample }: { sample: RunSample }): ReactNode => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const stepProgress = useStepProgress(sample);
  const [isLocked, setIsLocked] = useState(false);
  // The touch lock also ignores Android's back gesture.
  useAndroidBackButton(() => undefined, isLocked);

  const backgroundColor = getDisplayedColor(sample.run, sample.nowMs);
  const foreground = getForegroundColors(backgroundColor);
  const orientation = width > height ? 'landscape' : 'portrait';
  const isCompact = height - insets.top < MIN_FULL_SIZE_HEIGHTS[orientation];

  const isStepColor = backgroundColor === getCurrentStep(sample.run).step.color;
  const duration = isStepColor ? DURATIONS_MS.stepColor : DURATIONS_MS.colorCue;
  const backgroundStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, { duration, reduceMotion: ReduceMotion.Never }),
  }));

  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, SPACING.sm),
    paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.md),
    paddingLeft: Math.max(insets.left, SPACING.lg),
    paddingRight: Math.max(insets.right, SPACING.lg),
  };

  return (
    <RunDisplayContext
      value={{
        ...sample,
        backgroundColor,
        foreground,
        stepProgress,
        isCompact,
        isLocked,
        setIsLocked,
      }}
    >
      <StatusBar style={foreground.isLight ? 'light' : 'dark'} />
      <Animated.View
        testID="run-background"
        style={[layoutStyles.flexible, safeAreaStyle, backgroundStyle]}
      >
        {orientation === 'landscape' ? <LandscapeLayout /> : <PortraitLayout />}
      </Animated.View>
    </RunDisplayContext>
  );
};
