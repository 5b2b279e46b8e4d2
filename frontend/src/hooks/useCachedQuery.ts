import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { type QueryLoader, type QueryState, runQuery, useCacheStore } from '@/store/cache';

const MAX_AGE_MS = 30_000;
const EMPTY_QUERY: QueryState = {};

export interface QueryOptions {
  /** Keep a copy on the device for offline use. */
  isPersistent?: boolean;
  isEnabled?: boolean;
}

/**
 * The revalidation policy behind `useQuery`, `useEntityQuery` and `usePagedList`: show what is cached,
 * and reload on mount, after a write, and when the screen or the app returns to the front.
 */
export function useCachedQuery(
  key: string,
  loadPages: (pageCount: number) => ReturnType<QueryLoader>,
  { isPersistent, isEnabled = true }: QueryOptions = {},
) {
  const query = useCacheStore((state) => state.queries[key]) ?? EMPTY_QUERY;
  const isActive = useIsFocused() && isEnabled;

  const revalidateQuery = useEffectEvent((isMounting: boolean) => {
    const {
      staleness,
      requestId,
      result,
      fetchedAt = 0,
    } = useCacheStore.getState().queries[key] ?? EMPTY_QUERY;
    const pageCount = isMounting ? 1 : (result?.pageCount ?? 1);
    const isExpired = isMounting || staleness === 'expired' || Date.now() - fetchedAt > MAX_AGE_MS;
    // A list that was scrolled past its first page keeps its position until a write changes it.
    if (staleness === 'invalidated' || (isExpired && !requestId && pageCount === 1)) {
      void runQuery(key, () => loadPages(pageCount), isPersistent);
    }
  });
  useEffect(() => {
    if (isEnabled) revalidateQuery(true);
  }, [key, isEnabled]);
  useEffect(() => {
    if (isActive) revalidateQuery(false);
  }, [isActive, query.staleness]);

  return { ...query, refetch: () => runQuery(key, () => loadPages(1), isPersistent) };
}
