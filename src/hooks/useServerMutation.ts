import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { HttpClient } from '../api/client';
import { useDevice } from '../lib/DeviceContext';
import { useWorkspace } from './useRuntime';
import { refetchServerQueries } from './useServerQuery';
import { useSyncNow } from './useSync';

export type ServerMutation<Input, Result = unknown> = (input: Input) => Promise<Result>;

/**
 * For a change that needs the server. The outbox is pushed first, so that a bill includes this
 * phone's marks. The promise resolves once local rows and server queries show the result.
 */
export function useServerMutation<Input, Result>(
  mutate: (api: HttpClient, input: Input) => Promise<Result>,
): ServerMutation<Input, Result> {
  const { api, syncEngine } = useWorkspace();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return async (input) => {
    await syncEngine.push();
    const result = await mutate(api, input).catch((error: unknown) => {
      // The server may have applied a request whose response was lost.
      void syncNow();
      throw error;
    });
    await syncNow();
    await refetchServerQueries(queryClient);
    return result;
  };
}

/** One id per form, so that submitting again after a lost response applies nothing twice. */
export function useIdempotencyId(): string {
  const device = useDevice();
  const [id] = useState(() => device.createUuid());
  return id;
}
