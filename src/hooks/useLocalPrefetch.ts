import { QueryObserver, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Reader } from '../db/database';
import { getLocalQueryOptions } from './useLocalQuery';
import { useWorkspace } from './useRuntime';

/** Covers the time from the start of a press until the screen has mounted. */
const OBSERVATION_DURATION_MS = 1_000;

type LocalPrefetch = <Data>(key: QueryKey, readData: (reader: Reader) => Promise<Data>) => void;

/**
 * Returns a function that starts a screen's `useLocalQuery` early, so that the screen renders once,
 * with its data. Unlike `prefetchQuery` with a `gcTime`, an observer keeps the result current, and
 * leaves nothing cached for a later visit.
 */
export function useLocalPrefetch(): LocalPrefetch {
  const queryClient = useQueryClient();
  const { database } = useWorkspace();
  return useCallback(
    (key, readData) => {
      const options = getLocalQueryOptions(database, key, readData, {});
      const unsubscribe = new QueryObserver(queryClient, options).subscribe(() => undefined);
      setTimeout(unsubscribe, OBSERVATION_DURATION_MS);
    },
    [queryClient, database],
  );
}
