import type { SharedValue } from 'react-native-reanimated';

import { createRequiredContext } from '@/createRequiredContext';
import type { RunSample } from '@/state/run/runController';
import type { ForegroundColors } from '@/theme/contrast';

/** What every part of the Run screen draws from. */
export interface RunDisplay extends RunSample {
  backgroundColor: string;
  foreground: ForegroundColors;
  /** The elapsed share of the current step, from 0 to 1, animated on the UI thread. */
  stepProgress: SharedValue<number>;
  /** True on a small phone, where type and spacing must shrink. */
  isCompact: boolean;
  isLocked: boolean;
  setIsLocked: (isLocked: boolean) => void;
}

export const [RunDisplayContext, useRunDisplay] =
  createRequiredContext<RunDisplay>('RunDisplayContext');
