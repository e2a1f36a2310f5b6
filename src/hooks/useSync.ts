import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { AppErrorCode } from '../api/appError';
import { useDevice } from '../lib/DeviceContext';
import type { SyncStatus } from '../store/syncSlice';
import { useAppSelector, useRuntime, useWorkspace } from './useRuntime';
import { refetchServerQueries } from './useServerQuery';

export function useSyncStatus(): SyncStatus {
  return useAppSelector(({ sync }) => sync);
}

/** Null unless the last sync failed because the app's and the server's format versions differ. */
export function useUpdateRequiredCode(): AppErrorCode | null {
  return useAppSelector(({ sync: { errorCode } }) =>
    errorCode === 'APP_UPDATE_REQUIRED' || errorCode === 'SERVER_UPDATE_REQUIRED'
      ? errorCode
      : null,
  );
}

/** The returned function never rejects: a failure appears in the sync status. */
export function useSyncNow(): () => Promise<void> {
  const { syncEngine } = useWorkspace();
  return useCallback(() => syncEngine.sync().catch(() => undefined), [syncEngine]);
}

/** Does nothing while no member is signed in. */
export function useSyncScheduler(): void {
  const device = useDevice();
  const syncScheduler = useRuntime().workspace?.syncScheduler;
  useEffect(() => syncScheduler?.start(device), [syncScheduler, device]);
}

/** Syncs, then refetches server queries even if nothing changed, which retries the failed ones. */
export function useServerRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return useCallback(async () => {
    await syncNow();
    await refetchServerQueries(queryClient);
  }, [queryClient, syncNow]);
}

/** For a screen whose balances are quoted to a customer, and should not wait for the next sync. */
export function useSyncOnMount(): void {
  const syncNow = useSyncNow();
  useEffect(() => {
    void syncNow();
  }, [syncNow]);
}
