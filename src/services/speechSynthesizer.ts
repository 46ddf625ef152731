import * as Speech from 'expo-speech';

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
      if (requestNumber === requestCount) Speech.speak(text, { language: languageTag, volume });
    },
  };
};
