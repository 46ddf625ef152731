import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { SOUND_IDS, type SoundId } from '@/core/timer/sounds';

import { ignoreFailure } from './ignoreFailure';
import beep from '../../assets/sounds/cue_beep.wav';
import bell from '../../assets/sounds/cue_bell.wav';
import chime from '../../assets/sounds/cue_chime.wav';
import clap from '../../assets/sounds/cue_clap.wav';
import finish from '../../assets/sounds/cue_finish.wav';
import gong from '../../assets/sounds/cue_gong.wav';
import stepStart from '../../assets/sounds/cue_step_start.wav';
import tick from '../../assets/sounds/cue_tick.wav';
import whistle from '../../assets/sounds/cue_whistle.wav';

export interface SoundPlayer {
  /** Sets the audio mode and loads every sound. Call it before the first sound. */
  prepareSounds: (canPlayInSilentMode: boolean) => Promise<void>;
  playSound: (soundId: SoundId, volume: number) => Promise<void>;
  stopSounds: () => Promise<void>;
}

const SOUND_ASSETS = { tick, stepStart, finish, beep, bell, chime, gong, whistle, clap };

export const createSoundPlayer = (): SoundPlayer => {
  const playersBySoundId = new Map<SoundId, AudioPlayer>();
  const startedPlayers = new Set<AudioPlayer>();

  const rewindPlayer = async (player: AudioPlayer): Promise<void> => {
    // Without the pause, Android's player starts again as soon as the seek completes.
    player.pause();
    await player.seekTo(0, 0, 0);
    startedPlayers.delete(player);
  };

  const getPlayer = (soundId: SoundId): AudioPlayer => {
    const existingPlayer = playersBySoundId.get(soundId);
    if (existingPlayer) return existingPlayer;

    const player = createAudioPlayer(SOUND_ASSETS[soundId], { keepAudioSessionActive: true });
    // Rewinding ahead of time keeps the asynchronous seek out of the next cue's latency.
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) void ignoreFailure(() => rewindPlayer(player));
    });
    playersBySoundId.set(soundId, player);
    return player;
  };

  return {
    prepareSounds: async (canPlayInSilentMode) => {
      // The native defaults of omitted fields differ by platform, and Android's pauses music.
      await setAudioModeAsync({
        playsInSilentMode: canPlayInSilentMode,
        interruptionMode: 'mixWithOthers',
        shouldPlayInBackground: false,
      });
      SOUND_IDS.forEach(getPlayer);
    },
    playSound: async (soundId, volume) => {
      const player = getPlayer(soundId);
      if (startedPlayers.has(player)) await rewindPlayer(player);
      startedPlayers.add(player);
      player.volume = volume;
      player.play();
    },
    stopSounds: async () => {
      await Promise.all([...startedPlayers].map(rewindPlayer));
    },
  };
};
