import type { Device, Unsubscribe } from '../../lib/device';
import type { SyncEngine } from './syncEngine';

const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
/** Lets the screen repaint first, and lets quick taps share one request. */
const WRITE_DELAY_MS = 500;
/** The taps of a building's doors come a second or two apart, and share a request too. */
const MIN_WRITE_INTERVAL_MS = 3_000;

export interface SyncScheduler {
  /** Syncs now, on reconnect, on foreground, after a failure and at an interval, until stopped. */
  start(device: Pick<Device, 'addNetworkListener' | 'addAppStateListener'>): Unsubscribe;
  /** Syncs after `WRITE_DELAY_MS`, at most once per `MIN_WRITE_INTERVAL_MS`, unless stopped. */
  requestSync(): void;
}

/** The jitter keeps phones from retrying together after a server outage. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(POLL_INTERVAL_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (maxDelayMs * (1 + Math.random())) / 2;
}

export function createSyncScheduler(syncEngine: Pick<SyncEngine, 'sync'>): SyncScheduler {
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let isPolling = false;
  let failureCount = 0;
  let lastWriteSyncMs = -Infinity;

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
    clearTimeout(writeTimer);
    writeTimer = undefined;
    void syncAndReschedule();
  }

  function startWriteSync(): void {
    lastWriteSyncMs = performance.now();
    startSync();
  }

  return {
    start(device) {
      isStarted = true;
      isPolling = true;
      const subscriptions = [
        device.addNetworkListener((isConnected) => {
          // In the background, the system runs the background task when it has a network.
          if (isConnected && isPolling) startSync();
        }),
        device.addAppStateListener((isForeground) => {
          isPolling = isForeground;
          if (!isForeground) clearTimeout(pollTimer);
          // Android stops timers in the background, so a write that is waiting for one is sent now.
          if (isForeground || writeTimer !== undefined) startSync();
        }),
      ];
      startSync();
      return () => {
        isStarted = false;
        isPolling = false;
        clearTimeout(pollTimer);
        clearTimeout(writeTimer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    requestSync() {
      clearTimeout(writeTimer);
      const remainingMs = lastWriteSyncMs + MIN_WRITE_INTERVAL_MS - performance.now();
      if (isStarted) writeTimer = setTimeout(startWriteSync, Math.max(WRITE_DELAY_MS, remainingMs));
    },
  };
}
