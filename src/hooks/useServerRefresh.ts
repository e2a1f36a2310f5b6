import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { refetchServerQueries } from './useServerQuery';
import { useSyncNow } from './useSync';

/** Syncs, then refetches server queries even if nothing changed, which retries the failed ones. */
export function useServerRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return useCallback(async () => {
    await syncNow();
    await refetchServerQueries(queryClient);
  }, [queryClient, syncNow]);
}
