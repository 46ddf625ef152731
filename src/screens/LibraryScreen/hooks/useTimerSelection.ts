import { useCallback, useState } from 'react';

import type { Timer } from '@/core/timer/timerSchema';

export interface TimerSelection {
  isActive: boolean;
  timers: Timer[];
  /** Enters selection mode if it is not active. */
  toggleTimer: (timer: Timer) => void;
  selectAll: () => void;
  exitSelection: () => void;
}

export const useTimerSelection = (visibleTimers: readonly Timer[]): TimerSelection => {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleTimer = useCallback(({ id }: Timer) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  return {
    isActive: selectedIds !== null,
    timers: visibleTimers.filter(({ id }) => selectedIds?.has(id)),
    toggleTimer,
    selectAll: () => setSelectedIds(new Set(visibleTimers.map(({ id }) => id))),
    exitSelection: () => setSelectedIds(null),
  };
};
