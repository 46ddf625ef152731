import type { TFunction } from 'i18next';

import type { Session } from '@/core/history/sessionSchema';

export const formatSessionOutcome = (t: TFunction, session: Session): string => {
  if (session.outcome === 'completed') return t('session.completed');
  return session.wasStoppedInRound
    ? t('session.stoppedInRound', { number: session.completedRoundCount + 1 })
    : t('session.stoppedInStep', { number: session.completedStepCount + 1 });
};
