import type { Device, Unsubscribe } from '../../lib/device';
import type { AppStore } from '../../store/store';
import type { SyncEngine } from './syncEngine';

const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
/** Lets the screen repaint first, and lets quick taps share one request. */
const WRITE_DELAY_MS = 500;

interface SchedulerDependencies {
  syncEngine: Pick<SyncEngine, 'sync'>;
  store: AppStore;
  device: Pick<Device, 'addNetworkListener' | 'addAppStateListener'>;
}

/** The jitter keeps phones from retrying together after a server outage. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(POLL_INTERVAL_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Syncs now, after a write, on reconnect, on foreground, after a failure and at an interval. */
export function startSyncScheduler({
  syncEngine,
  store,
  device,
}: SchedulerDependencies): Unsubscribe {
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let isPolling = true;
  let failureCount = 0;
  let previousUnsyncedCount = store.getState().sync.unsyncedCount;

  async function syncAndReschedule(): Promise<void> {
    try {
      await syncEngine.sync();
      failureCount = 0;
    } catch {
      // The engine has put the error in the sync status.
      failureCount += 1;
    }
    clearTimeout(pollTimer);
    const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount);
    if (isPolling) pollTimer = setTimeout(startSync, delayMs);
  }

  function startSync(): void {
    void syncAndReschedule();
  }

  const subscriptions = [
    store.subscribe(() => {
      const { unsyncedCount } = store.getState().sync;
      if (unsyncedCount > previousUnsyncedCount) {
        clearTimeout(writeTimer);
        writeTimer = setTimeout(startSync, WRITE_DELAY_MS);
      }
      previousUnsyncedCount = unsyncedCount;
    }),
    device.addNetworkListener((isConnected) => {
      if (isConnected) startSync();
    }),
    device.addAppStateListener((isForeground) => {
      isPolling = isForeground;
      if (isForeground) startSync();
      else clearTimeout(pollTimer);
    }),
  ];
  startSync();

  return () => {
    isPolling = false;
    clearTimeout(pollTimer);
    clearTimeout(writeTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
