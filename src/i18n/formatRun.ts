import type { TFunction } from 'i18next';

import { getDisplayedRound } from '@/core/run/runProgress';
import type { Run } from '@/core/run/runState';
import type { Round } from '@/core/timer/flattenTimer';

import { joinDetails } from './formatTimer';

/** Returns "Step 3/12", "Round 2/5" or "Set 1/4 · Round 2/5". */
export const formatProgress = (t: TFunction, run: Run): string => {
  const round = getDisplayedRound(run);
  if (!round) {
    return t('run.stepProgress', { number: run.state.flatIndex + 1, total: run.flatSteps.length });
  }
  return joinDetails([
    round.setCount > 1 && t('run.setProgress', { number: round.setNumber, total: round.setCount }),
    t('run.roundProgress', { number: round.roundNumber, total: round.roundCount }),
  ]);
};

/** Returns the phrases that announce the start of `round`. A count of one is not announced. */
export const formatSpokenRound = (t: TFunction, round: Round): string[] => {
  const { roundNumber, roundCount, setNumber, setCount } = round;
  const phrases: string[] = [];
  if (setCount > 1 && roundNumber === 1) phrases.push(t('speech.set', { number: setNumber }));
  if (roundCount > 1) {
    const isLastRound = roundNumber === roundCount;
    phrases.push(isLastRound ? t('speech.lastRound') : t('speech.round', { number: roundNumber }));
  }
  return phrases;
};
