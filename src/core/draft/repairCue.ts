import {
  parseColor,
  parseNumber,
  parseOption,
  repairInteger,
  type RepairState,
} from './repairValues';
import {
  defineColorCue,
  defineCountdownCue,
  defineSoundCue,
  defineVibrationCue,
} from '../timer/definitionFactories';
import { CUE_ANCHORS, type CueDefinition, VIBRATION_PATTERNS } from '../timer/definitionSchema';
import { TIMER_LIMITS } from '../timer/limits';
import { CUE_SOUND_IDS } from '../timer/sounds';

/** Returns `undefined` if `cue` lacks a value that has no safe default, such as its anchor. */
export const repairCue = (
  cue: Record<string, unknown>,
  stepDurationSec: number,
  state: RepairState,
): CueDefinition | undefined => {
  const anchor = parseOption(cue.anchor, CUE_ANCHORS);
  if (!anchor) return undefined;
  const offsetSec = repairInteger(cue.offsetSec, 0, stepDurationSec, state);

  switch (cue.type) {
    case 'sound':
      return defineSoundCue(parseOption(cue.soundId, CUE_SOUND_IDS) ?? 'beep', anchor, offsetSec);
    case 'vibration': {
      const pattern = parseOption(cue.vibrationPattern, VIBRATION_PATTERNS) ?? 'short';
      return defineVibrationCue(pattern, anchor, offsetSec);
    }
    case 'colorTransition': {
      const targetColor = parseColor(cue.targetColor);
      return targetColor ? defineColorCue(targetColor, anchor, offsetSec) : undefined;
    }
    case 'countdown': {
      if (parseNumber(cue.countdownSec) === undefined) return undefined;
      const maxCountdownSec = Math.min(TIMER_LIMITS.maxCountdownSec, stepDurationSec);
      const countdownSec = repairInteger(cue.countdownSec, 1, maxCountdownSec, state);
      return defineCountdownCue(countdownSec, anchor, offsetSec);
    }
    default:
      return undefined;
  }
};
