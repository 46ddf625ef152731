import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Timer } from '@/core/timer/timerSchema';
import { applyTimerChanges, type TimerChanges } from '@/storage/timerRepository';

import { useRepositories } from './queryClient';
import {
  type StorageMutation,
  type StorageMutationOptions,
  useStorageMutation,
} from './useStorageMutation';

const TIMERS_KEY = ['timers'];
const NO_TIMERS: Timer[] = [];

interface TimerUpdate {
  timerId: string;
  changes: TimerChanges;
}

export const useTimersQuery = (): UseQueryResult<Timer[]> => {
  const { timerRepository } = useRepositories();
  return useQuery({
    queryKey: TIMERS_KEY,
    queryFn: timerRepository.listTimers,
    retryOnMount: false,
  });
};

/** Returns the stored timers, or none while they are loading or unreadable. */
export const useTimers = (): Timer[] => useTimersQuery().data ?? NO_TIMERS;

export const useSaveTimer = (options?: StorageMutationOptions): StorageMutation<Timer> =>
  useStorageMutation({
    ...options,
    queryKey: TIMERS_KEY,
    writeValue: useRepositories().timerRepository.saveTimer,
  });

export const useUpdateTimer = (options?: StorageMutationOptions): StorageMutation<TimerUpdate> => {
  const { timerRepository } = useRepositories();
  const queryClient = useQueryClient();
  return useStorageMutation({
    ...options,
    queryKey: TIMERS_KEY,
    writeValue: ({ timerId, changes }) => timerRepository.updateTimer(timerId, changes),
    updateCache: ({ timerId, changes }) => {
      queryClient.setQueryData<Timer[]>(
        TIMERS_KEY,
        (timers) => timers && applyTimerChanges(timers, timerId, changes),
      );
    },
  });
};

export const useDeleteTimers = (): StorageMutation<readonly string[]> =>
  useStorageMutation({
    queryKey: TIMERS_KEY,
    writeValue: useRepositories().timerRepository.deleteTimers,
  });
