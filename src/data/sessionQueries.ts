import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';

import { countStreakDays } from '@/core/history/countStreakDays';
import type { Session } from '@/core/history/sessionSchema';

import { useRepositories } from './queryClient';
import { type StorageMutation, useStorageMutation } from './useStorageMutation';

const SESSIONS_KEY = ['sessions'];
/** A week can span two months, so the first page always covers the current week. */
const MONTH_COUNT_PER_PAGE = 2;

interface SessionPage {
  sessions: Session[];
  nextMonthIndex: number | null;
}

/** Loads the stored months on demand, newest first. */
export const useSessionsQuery = (): UseInfiniteQueryResult<InfiniteData<SessionPage>> => {
  const { sessionRepository } = useRepositories();
  return useInfiniteQuery({
    queryKey: [...SESSIONS_KEY, 'pages'],
    initialPageParam: 0,
    queryFn: async ({ pageParam: startIndex }): Promise<SessionPage> => {
      const monthIds = await sessionRepository.listMonthIds();
      const endIndex = startIndex + MONTH_COUNT_PER_PAGE;
      return {
        sessions: await sessionRepository.listSessions(monthIds.slice(startIndex, endIndex)),
        nextMonthIndex: endIndex < monthIds.length ? endIndex : null,
      };
    },
    getNextPageParam: ({ nextMonthIndex }) => nextMonthIndex,
  });
};

/** A long streak reads many months, so it loads apart from the list. `undefined` until then. */
export const useStreakDayCount = (todayStartMs: number): number | undefined => {
  const { sessionRepository } = useRepositories();
  return useQuery({
    queryKey: [...SESSIONS_KEY, 'streak', todayStartMs],
    queryFn: () =>
      countStreakDays((monthId) => sessionRepository.listSessions([monthId]), todayStartMs),
  }).data;
};

export const useAddSession = (): StorageMutation<Session> =>
  useStorageMutation({
    queryKey: SESSIONS_KEY,
    writeValue: useRepositories().sessionRepository.addSession,
    shouldReportFailure: false,
  });

export const useDeleteSession = (): StorageMutation<Session> =>
  useStorageMutation({
    queryKey: SESSIONS_KEY,
    writeValue: useRepositories().sessionRepository.deleteSession,
  });

export const useClearSessions = (): StorageMutation =>
  useStorageMutation({
    queryKey: SESSIONS_KEY,
    writeValue: useRepositories().sessionRepository.clearSessions,
  });
