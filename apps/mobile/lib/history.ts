import { historyPageSchema, type HistoryPage, type Ride } from '@dpr/domain/wire/ride';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { useSession } from '@/stores/session';
import { get } from './api';
import { cacheKey, readStored, writeCache } from './storage';

export interface History {
  /** Undefined until the server or the phone's copy has answered. */
  rides: Ride[] | undefined;
  /** The server cannot be reached, and `rides` is the last load. */
  stale: boolean;
  query: UseInfiniteQueryResult<InfiniteData<HistoryPage>>;
}

const PAGES_KEPT = 5;

export function useHistory(): History {
  const account = useSession(({ profile }) => profile?.id ?? '');
  const query = useInfiniteQuery({
    queryKey: ['history'],
    queryFn: ({ pageParam }) => get('/rides', historyPageSchema, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
  });
  const lastLoad = useQuery({
    queryKey: ['history-copy'],
    queryFn: () => readStored(cacheKey(account, 'history'), z.array(historyPageSchema)),
  });

  const loaded = query.data?.pages;
  useEffect(() => {
    if (account && loaded) void writeCache(account, 'history', loaded.slice(0, PAGES_KEPT));
  }, [account, loaded]);

  const rides = (loaded ?? lastLoad.data)?.flatMap((page) => page.rides);
  return { rides, stale: rides !== undefined && query.failureCount > 0, query };
}
