import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { Reader } from '../../db/database';
import { getRoundRows, type RoundRows } from '../../db/queries/rounds';
import { getLocalQueryKey, getLocalQueryOptions, useLocalQuery } from '../useLocalQuery';
import { useWorkspace } from '../useRuntime';

export interface RoundScope {
  date: string;
  /** Null selects the customers without a route, and undefined selects all. */
  routeId?: string | null;
}

const KEY_PREFIX = 'roundRows';

function getKey({ date, routeId }: RoundScope): unknown[] {
  return [KEY_PREFIX, date, { routeId }];
}

/** A route's rows outlive its screen, so that reopening it reads only the changed stops. */
function getCacheOptions({ routeId }: RoundScope): { gcTime: number } {
  return { gcTime: routeId === undefined ? 0 : Infinity };
}

function readRows(queryClient: QueryClient, reader: Reader, scope: RoundScope): Promise<RoundRows> {
  const previous = queryClient.getQueryData<RoundRows>(getLocalQueryKey(getKey(scope)));
  // Only the latest closed round stays in memory.
  if (!previous && scope.routeId !== undefined) {
    queryClient.removeQueries({
      queryKey: getLocalQueryKey([KEY_PREFIX]),
      fetchStatus: 'idle',
      predicate: (query) => query.getObserversCount() === 0,
    });
  }
  return getRoundRows(reader, scope.date, scope.routeId, previous);
}

/** `rows` is undefined while the cache holds only an outdated result of an earlier visit. */
export function useRoundRows({ date, routeId }: RoundScope): {
  query: UseQueryResult<RoundRows>;
  rows: RoundRows | undefined;
} {
  const queryClient = useQueryClient();
  const scope = useMemo(() => ({ date, routeId }), [date, routeId]);
  const outdatedRows = useMemo(() => {
    const state = queryClient.getQueryState(getLocalQueryKey(getKey(scope)));
    return state?.isInvalidated ? state.data : undefined;
  }, [queryClient, scope]);
  const query = useLocalQuery(
    getKey(scope),
    (reader) => readRows(queryClient, reader, scope),
    getCacheOptions(scope),
  );
  const isOutdated = query.data === outdatedRows && !query.isFetchedAfterMount;
  return { query, rows: isOutdated ? undefined : query.data };
}

/** Returns a function that reads a round ahead of its screen, which then opens without a spinner. */
export function useRoundPrefetch(): (scope: RoundScope) => void {
  const queryClient = useQueryClient();
  const { database } = useWorkspace();
  return useCallback(
    (scope) => {
      const readData = (reader: Reader): Promise<RoundRows> => readRows(queryClient, reader, scope);
      void queryClient.prefetchQuery(
        getLocalQueryOptions(database, getKey(scope), readData, getCacheOptions(scope)),
      );
    },
    [queryClient, database],
  );
}
