import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import type { HttpClient } from '../api/client';
import {
  useFocusedQueryOptions,
  type QueryState,
  type ScreenQueryOptions,
} from './useFocusedQueryOptions';
import { useApi, useRuntime } from './useRuntime';

const SERVER_QUERY_KEY = ['server'];

interface Page {
  items: readonly unknown[];
  nextCursor: string | null;
}

export interface PagedItems<Item> {
  /** The state of the server's pages. `items` may also hold the phone's rows. */
  query: QueryState<unknown>;
  items: Item[];
  loadMore(): void;
}

export interface PagedQuery<Data extends Page> extends PagedItems<Data['items'][number]> {
  query: UseInfiniteQueryResult<InfiniteData<Data>>;
}

/** For data that the phone does not store. Offline, the error's `code` is `OFFLINE`. */
export function useServerQuery<Data>(
  key: QueryKey,
  fetchData: (api: HttpClient) => Promise<Data>,
  options: ScreenQueryOptions = {},
): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    ...useFocusedQueryOptions([...SERVER_QUERY_KEY, ...key], options),
    queryFn: () => fetchData(api),
  });
}

export function usePagedServerQuery<Data extends Page>(
  key: QueryKey,
  fetchPage: (api: HttpClient, cursor: string | undefined) => Promise<Data>,
  options: ScreenQueryOptions = {},
): PagedQuery<Data> {
  const api = useApi();
  const query = useInfiniteQuery({
    ...useFocusedQueryOptions([...SERVER_QUERY_KEY, 'paged', ...key], options),
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  const { data, hasNextPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  return { query, items, loadMore };
}

/** Joins a fetch that is under way. */
export function refetchServerQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SERVER_QUERY_KEY }, { cancelRefetch: false });
}

/** Refetches server queries when a pull shows that the business has changed, and on reconnecting. */
export function useServerQueryInvalidation(queryClient: QueryClient): void {
  const { store } = useRuntime();
  useEffect(() => {
    let previousStatus = store.getState().sync;
    return store.subscribe(() => {
      const status = store.getState().sync;
      const hasChanged = status.serverVersion !== previousStatus.serverVersion;
      const hasRecovered = previousStatus.errorCode !== null && status.errorCode === null;
      previousStatus = status;
      if (status.serverVersion === null || !(hasChanged || hasRecovered)) return;
      // A response that is still on its way may predate the change.
      void queryClient
        .cancelQueries({ queryKey: SERVER_QUERY_KEY })
        .then(() => refetchServerQueries(queryClient));
    });
  }, [store, queryClient]);
}
