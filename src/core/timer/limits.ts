/** The limits shared by the Editor, storage, import, the AI draft and the server. */
export const TIMER_LIMITS = {
  maxNameLength: 60,
  maxLabelLength: 40,
  maxDurationSec: 86_400,
  maxRepeatCount: 99,
  maxSetCount: 20,
  maxSetRestSec: 3600,
  /** Counts groups and all steps, including the steps inside groups. */
  maxItemCount: 200,
  maxFlatStepCount: 5000,
  maxCueCount: 10,
  maxCountdownSec: 10,
} as const;
