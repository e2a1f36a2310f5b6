import { SYNCED_TABLES } from '@domain/syncProtocol';
import {
  useQuery,
  type FetchQueryOptions,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Database, Reader } from '../db/database';
import type { TableName } from '../db/tables';
import { useFocusedQueryOptions, type ScreenQueryOptions } from './useFocusedQueryOptions';
import { useRuntime, useWorkspace } from './useRuntime';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

interface LocalQueryOptions extends ScreenQueryOptions {
  /** The tables that the query reads. Defaults to every synced table. */
  tables?: readonly TableName[];
  /** Whether unchanged parts keep their identity across reads. Defaults to true. */
  structuralSharing?: boolean;
  /** How long the result stays cached after its last screen closes. Defaults to 0. */
  gcTime?: number;
}

export function getLocalQueryKey(key: QueryKey): QueryKey {
  return ['local', ...key];
}

/** The options that a screen's query and its prefetch share. */
export function getLocalQueryOptions<Data>(
  database: Database,
  key: QueryKey,
  readData: (reader: Reader) => Promise<Data>,
  { tables = SYNCED_TABLES, structuralSharing = true, gcTime = 0 }: LocalQueryOptions,
): FetchQueryOptions<Data> {
  return {
    queryKey: getLocalQueryKey(key),
    queryFn: () => database.read(readData),
    staleTime: Infinity,
    structuralSharing,
    gcTime,
    meta: { tables },
  };
}

/** Reads SQLite, and again after each write or pull. */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (reader: Reader) => Promise<Data>,
  options: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useWorkspace();
  return useQuery({
    ...getLocalQueryOptions(database, key, readData, options),
    ...useFocusedQueryOptions(getLocalQueryKey(key), options),
  });
}

export function useLocalQueryInvalidation(queryClient: QueryClient): void {
  const runtime = useRuntime();
  useEffect(
    () =>
      runtime.workspace?.database.addCommitListener((changedTables) => {
        void queryClient.invalidateQueries({
          predicate: ({ meta }) => meta?.tables.some((table) => changedTables.has(table)) ?? false,
        });
      }),
    [runtime, queryClient],
  );
}
