import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorRing } from '@/components/timers/ColorRing';
import { formatDuration } from '@/core/duration';
import { listColorSegments } from '@/core/timer/colorSegments';
import type { Timer } from '@/core/timer/timerSchema';
import { getTimerTotals } from '@/core/timer/timerTotals';
import { formatTimerSize, joinDetails } from '@/i18n/formatTimer';

import { TruncatedList } from './TruncatedList';

export const NewTimerList = ({ timers }: { timers: Timer[] }): ReactNode => {
  const { t } = useTranslation();
  return (
    <TruncatedList
      title={t('transfer.newTimers')}
      entries={timers}
      getRowProps={(timer) => {
        const totals = getTimerTotals(timer);
        return {
          leading: <ColorRing segments={listColorSegments(timer)} size={38} strokeWidth={6} />,
          title: timer.name,
          detail: joinDetails([formatTimerSize(t, totals), formatDuration(totals.durationSec)]),
        };
      }}
    />
  );
};
