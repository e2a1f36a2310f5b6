import { getErrorCode } from '../../api/appError';
import { createMutex } from '../../db/database';
import { isMembershipEnded, pushFinalItems, type FinalPushOutcome } from './finalPush';
import { exchangeChanges, type PullDependencies } from './pull';
import { pushOutbox, sendBatch } from './push';

interface SyncDependencies extends PullDependencies {
  /** Called once the server has refused the membership and will accept no more queued items. */
  onMembershipEnded(outcome: FinalPushOutcome): Promise<void>;
}

/** Runs one operation at a time. Both reject with the error that ended them. */
export interface SyncEngine {
  push(): Promise<void>;
  /** Resolves after a push and a pull that both started after this call. */
  sync(): Promise<void>;
}

async function pushAndPull(dependencies: SyncDependencies): Promise<void> {
  try {
    await exchangeChanges(dependencies);
  } catch (error) {
    if (getErrorCode(error) === 'TEAM_UNCONFIRMED') {
      // The pull is refused, so an empty push fetches the `restoreVersion` that starts the replay.
      await sendBatch(dependencies, [], false);
      await pushOutbox(dependencies);
    }
    if (!isMembershipEnded(error)) throw error;
    const outcome = await pushFinalItems(dependencies);
    if (outcome === 'incomplete') throw error;
    await dependencies.onMembershipEnded(outcome);
  }
}

async function runSync(dependencies: SyncDependencies): Promise<void> {
  dependencies.onStatusChange({ isSyncing: true });
  try {
    await pushAndPull(dependencies);
    dependencies.onStatusChange({ isSyncing: false, errorCode: null });
  } catch (error) {
    dependencies.onStatusChange({ isSyncing: false, errorCode: getErrorCode(error) });
    throw error;
  }
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const runExclusively = createMutex();
  let waitingSync: Promise<void> | null = null;
  return {
    push: () => runExclusively(() => pushOutbox(dependencies)),
    sync() {
      // Calls made during one sync share the next one.
      waitingSync ??= runExclusively(() => {
        waitingSync = null;
        return runSync(dependencies);
      });
      return waitingSync;
    },
  };
}
