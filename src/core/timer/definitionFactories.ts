import type {
  CueAnchor,
  CueDefinition,
  GroupDefinition,
  StepDefinition,
  VibrationPattern,
} from './definitionSchema';
import type { CueSoundId } from './sounds';

const EMPTY_CUE_SETTINGS = {
  soundId: null,
  vibrationPattern: null,
  targetColor: null,
  countdownSec: null,
};

export const defineSoundCue = (
  soundId: CueSoundId,
  anchor: CueAnchor = 'start',
  offsetSec = 0,
): CueDefinition => ({ type: 'sound', anchor, offsetSec, ...EMPTY_CUE_SETTINGS, soundId });

export const defineVibrationCue = (
  vibrationPattern: VibrationPattern,
  anchor: CueAnchor = 'start',
  offsetSec = 0,
): CueDefinition => ({
  type: 'vibration',
  anchor,
  offsetSec,
  ...EMPTY_CUE_SETTINGS,
  vibrationPattern,
});

export const defineColorCue = (
  targetColor: string,
  anchor: CueAnchor,
  offsetSec: number,
): CueDefinition => ({
  type: 'colorTransition',
  anchor,
  offsetSec,
  ...EMPTY_CUE_SETTINGS,
  targetColor,
});

/** By default, the countdown ends with the step whatever its length. */
export const defineCountdownCue = (
  countdownSec: number,
  anchor: CueAnchor = 'beforeEnd',
  offsetSec = 0,
): CueDefinition => ({ type: 'countdown', anchor, offsetSec, ...EMPTY_CUE_SETTINGS, countdownSec });

export const defineStep = (
  label: string,
  durationSec: number,
  color: string,
  cues: CueDefinition[] = [],
): StepDefinition => ({ kind: 'step', label, durationSec, color, isManualAdvance: false, cues });

export const defineGroup = (repeat: number, steps: StepDefinition[]): GroupDefinition => ({
  kind: 'group',
  label: '',
  repeat,
  skipFinalStep: false,
  numberOfSets: 1,
  restBetweenSetsSec: 0,
  steps,
});
