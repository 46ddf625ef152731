import { clampNumber } from '../math';
import {
  defineColorCue,
  defineCountdownCue,
  defineSoundCue,
  defineVibrationCue,
} from '../timer/definitionFactories';
import type { CueDefinition, CueType } from '../timer/definitionSchema';
import { STEP_COLORS } from '../timer/stepColors';
import { DEFAULT_COUNTDOWN_SEC } from '../timer/stepPresets';
import type { Step } from '../timer/timerSchema';

export const NEW_CUE_DEFINITION = defineSoundCue('bell');

/** Returns `cue` as `type` with default settings. Only a countdown moves: to the step's end. */
export const convertCue = (cue: CueDefinition, type: CueType, step: Step): CueDefinition => {
  if (type === cue.type) return cue;
  const { anchor, offsetSec } = cue;
  switch (type) {
    case 'sound':
      return { ...NEW_CUE_DEFINITION, anchor, offsetSec };
    case 'vibration':
      return defineVibrationCue('short', anchor, offsetSec);
    case 'colorTransition': {
      const { yellow, red } = STEP_COLORS;
      return defineColorCue(step.color === yellow ? red : yellow, anchor, offsetSec);
    }
    case 'countdown': {
      const countdownSec = clampNumber(step.durationSec, 1, DEFAULT_COUNTDOWN_SEC);
      return step.isManualAdvance
        ? defineCountdownCue(countdownSec, 'start')
        : defineCountdownCue(countdownSec);
    }
  }
};
