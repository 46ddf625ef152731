import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { VibrationPattern } from '@/core/timer/definitionSchema';

/** A cue's pattern, a countdown tick, or feedback for a touch. */
export type VibrationId = VibrationPattern | 'tick' | 'touch';

export interface Vibrator {
  playVibration: (vibrationId: VibrationId) => Promise<void>;
}

/** Alternating off and on times, in milliseconds. */
export const ANDROID_VIBRATION_PATTERNS: Record<VibrationPattern, number[]> = {
  short: [0, 200],
  long: [0, 800],
  double: [0, 200, 150, 200],
};

/** iOS has one fixed 400 ms vibration. The entries are the delays between its starts. */
const IOS_LONG_PATTERN = [0, 400];
const IOS_DOUBLE_INTERVAL_MS = 160;

const playSystemVibration = (pattern: number[]): void => {
  // iOS ignores a call made during a pattern.
  Vibration.cancel();
  Vibration.vibrate(pattern);
};

const playIosPattern = async (pattern: VibrationPattern): Promise<void> => {
  if (pattern === 'long') {
    playSystemVibration(IOS_LONG_PATTERN);
    return;
  }
  await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
  if (pattern === 'double') {
    await new Promise((resolve) => setTimeout(resolve, IOS_DOUBLE_INTERVAL_MS));
    await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
  }
};

export const vibrator: Vibrator = {
  playVibration: async (vibrationId) => {
    if (vibrationId === 'touch') await Haptics.selectionAsync();
    else if (vibrationId === 'tick') await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    else if (Platform.OS === 'ios') await playIosPattern(vibrationId);
    // expo-haptics has no duration option and is too faint on Android to be felt in a pocket.
    else playSystemVibration(ANDROID_VIBRATION_PATTERNS[vibrationId]);
  },
};
