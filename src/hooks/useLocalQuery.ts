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
}

/** Reads SQLite, and again after each write or pull. Unchanged parts keep their identity. */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (reader: Reader) => Promise<Data>,
  { tables = SYNCED_TABLES, ...options }: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useWorkspace();
  return useQuery({
    ...useFocusedQueryOptions(options),
    queryKey: ['local', ...key],
    queryFn: () => database.read(readData),
    staleTime: Infinity,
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
