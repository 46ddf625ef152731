import { useEffect, useMemo } from 'react';

import { groupSessionsByDay, type SessionDay } from '@/core/history/sessionCalendar';
import type { Session } from '@/core/history/sessionSchema';
import { createTextMatcher } from '@/core/text';
import { useSessionsQuery } from '@/data/sessionQueries';

/** Fewer days than this may not fill the screen, so scrolling could not request more. */
const MIN_DAY_COUNT = 8;

/** `partial` means that older months may remain to be loaded. */
export type HistoryStatus = 'partial' | 'complete' | 'failed';

interface SessionDays {
  /** All loaded sessions, whatever the search query. */
  sessions: Session[];
  days: SessionDay[];
  status: HistoryStatus;
  loadMore: () => void;
  retryLoad: () => unknown;
}

export const useSessionDays = (query: string): SessionDays => {
  const { data, hasNextPage, isError, isFetching, isSuccess, fetchNextPage, refetch } =
    useSessionsQuery();

  const sessions = useMemo(() => data?.pages.flatMap((page) => page.sessions) ?? [], [data]);
  const days = useMemo(() => {
    const isMatch = createTextMatcher(query);
    return groupSessionsByDay(sessions.filter(({ timerName }) => isMatch(timerName)));
  }, [query, sessions]);

  const canLoadMore = hasNextPage && !isFetching;
  const shouldLoadMore = canLoadMore && !isError && days.length < MIN_DAY_COUNT;
  useEffect(() => {
    if (shouldLoadMore) void fetchNextPage();
  }, [shouldLoadMore, data, fetchNextPage]);

  const loadedStatus = isSuccess && !hasNextPage ? 'complete' : 'partial';
  return {
    sessions,
    days,
    status: isError ? 'failed' : loadedStatus,
    loadMore: () => {
      if (canLoadMore) void fetchNextPage();
    },
    retryLoad: refetch,
  };
};
