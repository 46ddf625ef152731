import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechSynthesizer } from '@/services/speechSynthesizer';

import { listFirstArguments } from '../../helpers/mockCalls';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));

const OPTIONS = { languageTag: 'pt-BR', volume: 0.5 };

it('passes the language and volume', async () => {
  await createSpeechSynthesizer().speakText('Descanso', OPTIONS);

  expect(Speech.speak).toHaveBeenCalledWith('Descanso', {
    language: Platform.select({ ios: 'pt-BR', android: 'pt' }),
    volume: 0.5,
  });
});

it('stops earlier speech first', async () => {
  await createSpeechSynthesizer().speakText('Rest', OPTIONS);

  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});

it('speaks only the latest of two quick requests', async () => {
  const { speakText } = createSpeechSynthesizer();

  await Promise.all([speakText('Work', OPTIONS), speakText('Rest', OPTIONS)]);

  expect(listFirstArguments(Speech.speak)).toEqual(['Rest']);
});
