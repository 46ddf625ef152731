import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundPlayer } from '@/services/soundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let calls, nativePlayer;

beforeEach(() => {
  calls = [];
  nativePlayer = {
    play: () => calls.push('play'),
    pause: () => calls.push('pause'),
    seekTo: async (seconds) => calls.push(`seekTo ${seconds}`),
    addListener: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
});

it.each([true, false])(
  'mixes with music and passes playsInSilentMode: %s',
  async (canPlayInSilentMode) => {
    await createSoundPlayer().prepareSounds(canPlayInSilentMode);

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: canPlayInSilentMode,
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
  },
);

it('creates one player for each sound, which keeps the audio session active', async () => {
  const soundPlayer = createSoundPlayer();

  await soundPlayer.prepareSounds(false);
  await soundPlayer.prepareSounds(false);

  expect(createAudioPlayer).toHaveBeenCalledTimes(9);
  expect(createAudioPlayer).toHaveBeenLastCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
});

it('starts a sound synchronously, at the given volume', () => {
  createSoundPlayer().playSound('bell', 0.4);

  expect(calls).toEqual(['play']);
  expect(nativePlayer.volume).toBe(0.4);
});

it('rewinds a player as soon as it finishes', async () => {
  await createSoundPlayer().playSound('tick', 1);
  const [, reportStatus] = nativePlayer.addListener.mock.calls[0];

  reportStatus({ didJustFinish: true });

  expect(calls).toEqual(['play', 'pause', 'seekTo 0']);
});

it('restarts a sound that is still playing', async () => {
  const soundPlayer = createSoundPlayer();

  await soundPlayer.playSound('gong', 1);
  await soundPlayer.playSound('gong', 1);

  expect(calls).toEqual(['play', 'pause', 'seekTo 0', 'play']);
});
