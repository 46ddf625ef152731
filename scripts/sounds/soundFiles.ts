import { BELL, CHIME, CLAP, GONG, WHISTLE } from './acousticSounds';
import { BEEP, FINISH, SILENCE, STEP_START, TICK } from './electronicSounds';
import type { Sound } from './renderSound';

/** Each base name is also an Android resource name: lowercase letters, digits and underscores. */
export const SOUNDS_BY_FILE_NAME: Record<string, Sound> = {
  'cue_tick.wav': TICK,
  'cue_step_start.wav': STEP_START,
  'cue_finish.wav': FINISH,
  'cue_beep.wav': BEEP,
  'cue_bell.wav': BELL,
  'cue_chime.wav': CHIME,
  'cue_gong.wav': GONG,
  'cue_whistle.wav': WHISTLE,
  'cue_clap.wav': CLAP,
  'cue_silence.wav': SILENCE,
};
