import type { SoundId } from '@/core/timer/sounds';
import { useSettings } from '@/data/settingsQueries';
import { ignoreFailure } from '@/services/ignoreFailure';
import { useServices } from '@/services/services';

/** Returns a function that plays one sound outside a run, by default at the stored volume. */
export const useSoundPreview = (): ((soundId: SoundId, volume?: number) => void) => {
  const { soundPlayer } = useServices();
  const settings = useSettings();
  return (soundId, volume = settings.volume) => {
    void ignoreFailure(async () => {
      await soundPlayer.prepareSounds(settings.canPlayInSilentMode);
      await soundPlayer.stopSounds();
      await soundPlayer.playSound(soundId, volume);
    });
  };
};
