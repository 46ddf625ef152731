/** The sounds that a user can choose for a cue. */
export const CUE_SOUND_IDS = ['beep', 'bell', 'chime', 'gong', 'whistle', 'clap'] as const;

export const SOUND_IDS = ['tick', 'stepStart', 'finish', ...CUE_SOUND_IDS] as const;

export type CueSoundId = (typeof CUE_SOUND_IDS)[number];
export type SoundId = (typeof SOUND_IDS)[number];

/** Maps a stored `soundId` to a bundled sound. An unknown id maps to the standard tone. */
export const resolveSoundId = (soundId: string | null): CueSoundId | 'stepStart' =>
  CUE_SOUND_IDS.find((id) => id === soundId) ?? 'stepStart';
