import type { UnknownAction } from '@reduxjs/toolkit';

import type { Reader } from '../../db/database';
import { countOutboxItems } from '../../db/outbox';
import { findRow } from '../../db/rows';
import { readSyncState, saveClockOffset } from '../../db/syncState';
import { sessionActions, type Membership } from '../../store/sessionSlice';
import { syncActions } from '../../store/syncSlice';
import { reportFailure } from '../reportFailure';
import { runService } from '../serviceContext';
import type { FinalPushOutcome } from '../sync/finalPush';
import { createSyncEngine } from '../sync/syncEngine';
import { createSyncScheduler } from '../sync/syncScheduler';
import { createMemberClient, openMemberDatabase, releaseMemberDatabase } from './memberDatabase';
import type { Runtime, RuntimeDevice, Workspace } from './runtime';

/** Returns null until the first pull is complete: a partial copy would show a wrong round. */
async function readMembership(reader: Reader, memberId: string): Promise<Membership | null> {
  const { lastSyncedAt } = await readSyncState(reader);
  const member = lastSyncedAt === null ? null : await findRow(reader, 'members', memberId);
  const business = member && (await findRow(reader, 'businesses', member.businessId));
  return member && business && { member, business };
}

export function getWorkspace({ workspace }: Runtime): Workspace {
  if (!workspace) throw new Error('No member is signed in');
  return workspace;
}

export async function closeWorkspace(runtime: Runtime): Promise<void> {
  const { workspace, store } = runtime;
  runtime.workspace = null;
  await workspace?.close();
  store.dispatch(syncActions.resetStatus());
}

async function endMembership(
  runtime: Runtime,
  memberId: string,
  outcome: FinalPushOutcome,
): Promise<void> {
  const { store } = runtime;
  const hasDeletedBusiness = store.getState().session.membership?.member.role === 'owner';
  const notice = hasDeletedBusiness ? null : 'membershipEnded';
  store.dispatch(sessionActions.suspend());
  try {
    await closeWorkspace(runtime);
    await releaseMemberDatabase(runtime, memberId, outcome);
  } finally {
    store.dispatch(
      sessionActions.startConnecting(outcome === 'lostInRestore' ? 'membershipLost' : notice),
    );
  }
}

/** Opens the member's database, and keeps the store's session and sync status in step with it. */
export async function openWorkspace(runtime: Runtime, memberId: string): Promise<void> {
  const database = await openMemberDatabase(runtime, memberId);
  const api = createMemberClient(runtime, memberId);
  const { clock } = runtime;

  // A sync that is under way at sign-out fails on the closed database, which concerns nobody.
  let isOpen = true;
  function dispatchWhileOpen(action: UnknownAction): void {
    if (isOpen) runtime.store.dispatch(action);
  }
  const device: RuntimeDevice = {
    ...runtime.device,
    getNow: clock.getNow,
    reportError(error, context) {
      if (isOpen) runtime.device.reportError(error, context);
    },
  };

  async function publishOutboxCounts(reader: Reader): Promise<void> {
    dispatchWhileOpen(syncActions.updateStatus(await countOutboxItems(reader)));
  }
  async function publishMembership(reader: Reader): Promise<void> {
    dispatchWhileOpen(
      sessionActions.setMembership({
        memberId,
        membership: await readMembership(reader, memberId),
      }),
    );
  }
  function startPublishing(publish: (reader: Reader) => Promise<void>): void {
    database.read(publish).catch((error) => reportFailure(device, error, { operation: 'read' }));
  }

  clock.onReset = () => {
    database
      .write((transaction) => saveClockOffset(transaction, clock.offsetMs))
      .catch((error) => reportFailure(device, error, { operation: 'write' }));
  };
  database.addCommitListener((changedTables) => {
    if (changedTables.has('outbox')) startPublishing(publishOutboxCounts);
    if (changedTables.has('syncState')) startPublishing(publishMembership);
  });
  const syncEngine = createSyncEngine({
    api,
    database,
    clock,
    device,
    pushState: { serverErrorCount: 0 },
    onStatusChange: (change) => dispatchWhileOpen(syncActions.updateStatus(change)),
    onMembershipEnded: async (outcome) =>
      isOpen ? endMembership(runtime, memberId, outcome) : undefined,
  });
  const syncScheduler = createSyncScheduler(syncEngine);
  runtime.workspace = {
    memberId,
    device,
    database,
    api,
    syncEngine,
    syncScheduler,
    async runService(service, input) {
      const result = await runService({ database, memberId, device }, service, input);
      syncScheduler.requestSync();
      return result;
    },
    close() {
      isOpen = false;
      return database.close();
    },
  };

  await database.read(async (reader) => {
    const { lastSyncedAt, clockOffsetMs } = await readSyncState(reader);
    clock.offsetMs = clockOffsetMs;
    dispatchWhileOpen(syncActions.updateStatus({ lastSyncedAt }));
    await publishOutboxCounts(reader);
    await publishMembership(reader);
  });
}
