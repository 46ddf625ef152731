import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/core/duration';
import type { Session } from '@/core/history/sessionSchema';

import { StatisticRow } from '../ui/StatisticRow';

export const SessionStatistics = ({ session }: { session: Session }): ReactNode => {
  const { t } = useTranslation();
  const { completedStepCount, stepCount, completedRoundCount, roundCount, pausedSec } = session;
  const steps = { label: t('session.steps'), value: `${completedStepCount}/${stepCount}` };
  const rounds = { label: t('session.rounds'), value: `${completedRoundCount}/${roundCount}` };
  const paused = { label: t('session.paused'), value: formatDuration(pausedSec) };
  return <StatisticRow statistics={roundCount > 0 ? [steps, rounds, paused] : [steps, paused]} />;
};
