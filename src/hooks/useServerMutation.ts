import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { HttpClient } from '../api/client';
import { useWorkspace } from './useRuntime';
import { refetchServerQueries } from './useServerQuery';
import { useSyncNow } from './useSync';

/**
 * For a change that needs the server. The outbox is pushed first, so that a bill includes this
 * phone's marks. The promise resolves once local rows and server queries show the result.
 */
export function useServerMutation<Input = void, Result = void>(
  mutate: (api: HttpClient, input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const { api, syncEngine } = useWorkspace();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return useCallback(
    async (input) => {
      await syncEngine.push();
      const result = await mutate(api, input).catch((error: unknown) => {
        // The server may have applied a request whose response was lost.
        void syncNow();
        throw error;
      });
      await syncNow();
      await refetchServerQueries(queryClient);
      return result;
    },
    [api, syncEngine, queryClient, syncNow, mutate],
  );
}
