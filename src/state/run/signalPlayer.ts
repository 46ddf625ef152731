import { AccessibilityInfo } from 'react-native';

import { findNextStep, getCurrentStep, isRunCompleted } from '@/core/run/runPosition';
import type { BoundarySignal, RunSignal, StepSignal } from '@/core/run/runSignals';
import type { Run } from '@/core/run/runState';
import type { Round } from '@/core/timer/flattenTimer';
import type { SoundId } from '@/core/timer/sounds';
import { formatSpokenRound } from '@/i18n/formatRun';
import { formatStepName } from '@/i18n/formatTimer';
import { ignoreFailure } from '@/services/ignoreFailure';
import type { VibrationId } from '@/services/vibrator';

import type { RunEnvironment } from './runEnvironment';

export type PlaySignal = (signal: RunSignal, run: Run) => void;

/** Turns signals into sound, vibration and speech, subject to the settings. Never throws. */
export const createSignalPlayer = ({ services, i18n, getSettings }: RunEnvironment): PlaySignal => {
  const { soundPlayer, vibrator, speechSynthesizer } = services;
  const { t } = i18n;
  let lastAnnouncedRound: Round | null = null;

  const getVolume = (run: Run): number => (run.isMuted ? 0 : getSettings().volume);

  const playSound = (soundId: SoundId, run: Run): void => {
    const volume = getVolume(run);
    if (volume > 0) void ignoreFailure(() => soundPlayer.playSound(soundId, volume));
  };

  const playVibration = (vibrationId: VibrationId): void => {
    if (getSettings().vibrationOn) void ignoreFailure(() => vibrator.playVibration(vibrationId));
  };

  const speakText = (text: string, run: Run): void => {
    const options = { languageTag: i18n.language, volume: getVolume(run) };
    if (getSettings().isSpeechEnabled && options.volume > 0) {
      void ignoreFailure(() => speechSynthesizer.speakText(text, options));
    }
  };

  const createBoundaryAnnouncement = (run: Run): string => {
    if (isRunCompleted(run)) return t('speech.finished');
    const flatStep = getCurrentStep(run);
    const { round } = flatStep;
    const isNewRound = round !== null && round !== lastAnnouncedRound;
    lastAnnouncedRound = round;
    const roundPhrases = isNewRound ? formatSpokenRound(t, round) : [];
    return [formatStepName(t, flatStep), ...roundPhrases].join('. ');
  };

  const playBoundarySignal = (signal: BoundarySignal, run: Run): void => {
    playSound(signal.soundId, run);
    playVibration(signal.vibrationPattern);
    const announcement = createBoundaryAnnouncement(run);
    speakText(announcement, run);
    void ignoreFailure(() => AccessibilityInfo.announceForAccessibility(announcement));
  };

  const playStepSignal = (signal: StepSignal, run: Run): void => {
    if (signal.isTick) playSound('tick', run);
    for (const soundId of signal.soundIds) playSound(soundId, run);

    if (signal.vibrationPattern) playVibration(signal.vibrationPattern);
    else if (signal.isTick) playVibration('tick');

    const nextStep = findNextStep(run);
    if (signal.isNextStepNotice && nextStep) {
      speakText(t('speech.nextStep', { name: formatStepName(t, nextStep) }), run);
    }
  };

  return (signal, run) => {
    if (signal.kind === 'boundary') playBoundarySignal(signal, run);
    else playStepSignal(signal, run);
  };
};
