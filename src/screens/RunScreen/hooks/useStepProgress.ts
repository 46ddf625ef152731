import { useLayoutEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getNextSecondMs } from '@/core/run/runPosition';
import { getStepElapsedRatio } from '@/core/run/runProgress';
import type { RunSample } from '@/state/run/runController';

/** Animates from each sample's position to the next whole second, so it cannot drift. */
export const useStepProgress = ({ run, nowMs }: RunSample): SharedValue<number> => {
  const progress = useSharedValue(getStepElapsedRatio(run, nowMs));
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    progress.set(getStepElapsedRatio(run, nowMs));
    if (run.state.status !== 'running' || isMotionReduced) return;

    const nextSecondMs = getNextSecondMs(run, nowMs);
    const timing = { duration: nextSecondMs - nowMs, easing: Easing.linear };
    progress.set(withTiming(getStepElapsedRatio(run, nextSecondMs), timing));
  }, [isMotionReduced, nowMs, progress, run]);

  return progress;
};
