import { useCallback, useEffect } from 'react';

import { useDevice } from '../lib/DeviceContext';
import { startSyncScheduler } from '../services/sync/syncScheduler';
import type { SyncStatus } from '../store/syncSlice';
import { useAppSelector } from './useAppSelector';
import { useRuntime, useWorkspace } from './useRuntime';

export function useSyncStatus(): SyncStatus {
  return useAppSelector(({ sync }) => sync);
}

/** The returned function never rejects: a failure appears in the sync status. */
export function useSyncNow(): () => Promise<void> {
  const { syncEngine } = useWorkspace();
  return useCallback(() => syncEngine.sync().catch(() => undefined), [syncEngine]);
}

/** Does nothing while no member is signed in. */
export function useSyncScheduler(): void {
  const device = useDevice();
  const { store, workspace } = useRuntime();
  const syncEngine = workspace?.syncEngine;
  useEffect(
    () => syncEngine && startSyncScheduler({ syncEngine, store, device }),
    [syncEngine, store, device],
  );
}
