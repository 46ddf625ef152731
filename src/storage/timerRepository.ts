import type { Timer } from '@/core/timer/timerSchema';
import { validateTimer } from '@/core/timer/validateTimer';

import type { JsonStore } from './jsonStore';
import { StorageError } from './storageError';
import { defineStoredList } from './storedValue';

/** The fields that change outside the Editor. */
export type TimerChanges = Partial<Pick<Timer, 'runControls' | 'isFavorite' | 'lastRunAt'>>;

export interface TimerRepository {
  listTimers: () => Promise<Timer[]>;
  /** Adds `timer`, or replaces the timer that has its id. */
  saveTimer: (timer: Timer) => Promise<void>;
  updateTimer: (timerId: string, changes: TimerChanges) => Promise<void>;
  deleteTimers: (timerIds: readonly string[]) => Promise<void>;
}

export const STORED_TIMERS = defineStoredList('timers', (json) => {
  const validation = validateTimer(json);
  return validation.isOk ? validation.value : undefined;
});

export const applyTimerChanges = (
  timers: readonly Timer[],
  timerId: string,
  changes: TimerChanges,
): Timer[] => timers.map((timer) => (timer.id === timerId ? { ...timer, ...changes } : timer));

export const createTimerRepository = (jsonStore: JsonStore): TimerRepository => ({
  listTimers: () => jsonStore.readValue(STORED_TIMERS),

  saveTimer: async (timer) => {
    const validation = validateTimer(timer);
    if (!validation.isOk) {
      const message = `Timer "${timer.id}" is invalid: ${JSON.stringify(validation.error)}`;
      throw new StorageError('invalidValue', message);
    }
    await jsonStore.updateValue(STORED_TIMERS, (timers) =>
      timers.some(({ id }) => id === timer.id)
        ? applyTimerChanges(timers, timer.id, validation.value)
        : [...timers, validation.value],
    );
  },

  updateTimer: (timerId, changes) =>
    jsonStore.updateValue(STORED_TIMERS, (timers) => applyTimerChanges(timers, timerId, changes)),

  deleteTimers: (timerIds) =>
    jsonStore.updateValue(STORED_TIMERS, (timers) =>
      timers.filter(({ id }) => !timerIds.includes(id)),
    ),
});
