import { SYNCED_TABLES } from '@domain/syncProtocol';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Reader } from '../db/database';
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
}

export function getLocalQueryKey(key: QueryKey): QueryKey {
  return ['local', ...key];
}

/** Reads SQLite, and again after each write or pull. */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (reader: Reader) => Promise<Data>,
  { tables = SYNCED_TABLES, structuralSharing = true, ...options }: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useWorkspace();
  return useQuery({
    ...useFocusedQueryOptions(getLocalQueryKey(key), options),
    queryFn: () => database.read(readData),
    staleTime: Infinity,
    structuralSharing,
    meta: { tables },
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
