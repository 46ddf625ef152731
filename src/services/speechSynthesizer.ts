import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

export interface SpeechOptions {
  languageTag: string;
  volume: number;
}

export interface SpeechSynthesizer {
  /** Interrupts any earlier text: both platforms would otherwise queue it and fall behind. */
  speakText: (text: string, options: SpeechOptions) => Promise<void>;
  stopSpeech: () => Promise<void>;
}

export const createSpeechSynthesizer = (): SpeechSynthesizer => {
  let requestCount = 0;

  const stopSpeech = (): Promise<void> => {
    requestCount += 1;
    return Speech.stop();
  };

  return {
    stopSpeech,
    speakText: async (text, { languageTag, volume }) => {
      const stopCompletion = stopSpeech();
      const requestNumber = requestCount;
      await stopCompletion;
      // The Android module reads the whole tag as a language code, so it must have no region.
      const language = Platform.OS === 'android' ? languageTag.split('-')[0] : languageTag;
      if (requestNumber === requestCount) Speech.speak(text, { language, volume });
    },
  };
};
