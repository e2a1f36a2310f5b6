import { sumBy } from '@domain/collections';
import { getBusinessDate } from '@domain/dates';
import { getEarliestRetainedDate, SYNCED_TABLES } from '@domain/syncProtocol';

import { confirmOutboxItems, getSyncPage, type SyncPage } from '../../api/sync';
import type { Transaction } from '../../db/database';
import { saveSubjectNames } from '../../db/queries/syncIssues';
import { rejectDisplacedItems, retainAcknowledgedItems } from '../../db/retainedItems';
import { storeServerRows } from '../../db/serverRows';
import {
  deleteRowsBefore,
  deleteStaleRows,
  markAllRowsStale,
  markRowsCurrent,
  readSyncState,
  saveCompletedPull,
  saveCursor,
  storeTombstones,
} from '../../db/syncState';
import type { SyncStatus } from '../../store/syncSlice';
import { reportFailure } from '../reportFailure';
import { isClockSkewed } from './clock';
import { correctClock } from './clockCorrection';
import { adoptServerState, pushOutbox, type PushDependencies, type ReceivedPage } from './push';

export interface PullDependencies extends PushDependencies {
  onStatusChange(change: Partial<SyncStatus>): void;
}

/** Acknowledged items may still have effects on rows that the server left unchanged. */
async function completePull(
  transaction: Transaction,
  { serverTime, syncVersion }: SyncPage,
): Promise<string[]> {
  const expiredClientIds = await retainAcknowledgedItems(transaction, serverTime);
  await deleteStaleRows(transaction);
  await deleteRowsBefore(transaction, getEarliestRetainedDate(getBusinessDate(serverTime)));
  await saveCompletedPull(transaction, serverTime, syncVersion);
  return expiredClientIds;
}

/**
 * Ignores the tables that this app does not know. A table that `page` omits has no changes.
 * Returns the `clientId`s of the outbox items that it deleted.
 */
async function storePage(transaction: Transaction, page: SyncPage): Promise<string[]> {
  await rejectDisplacedItems(transaction, page.tombstones);
  if (page.requiresFullSync || page.tombstones.length > 0) await saveSubjectNames(transaction);
  if (page.requiresFullSync) await markAllRowsStale(transaction);
  for (const table of SYNCED_TABLES) {
    const tombstones = page.tombstones.filter((tombstone) => tombstone.table === table);
    await storeTombstones(transaction, table, tombstones);
    const states = (page.changes[table] ?? []).map((row) => ({ id: row.id, row }));
    if (states.length === 0) continue;
    await storeServerRows(transaction, table, states);
    await markRowsCurrent(
      transaction,
      table,
      states.map(({ id }) => id),
    );
  }
  await saveCursor(transaction, page.cursor);
  return page.hasMore ? [] : completePull(transaction, page);
}

/** After a restore, replays the outbox first: the page would erase the rows that it puts back. */
async function fetchPage(dependencies: PullDependencies): Promise<SyncPage> {
  const { api, clock, database } = dependencies;
  const { cursor, restoreVersion } = await database.read(readSyncState);
  const sentAt = clock.getNow();
  const page = await getSyncPage(api, cursor);
  await adoptServerState(dependencies, { sentAt, restoreVersion }, page);
  if (page.restoreVersion === restoreVersion) return page;
  await pushOutbox(dependencies);
  return fetchPage(dependencies);
}

/** Stores the page that a push has `received`, or else fetches the next one. */
async function pullPage(
  dependencies: PullDependencies,
  received?: ReceivedPage,
): Promise<SyncPage> {
  const { api, clock, database, device, onStatusChange } = dependencies;
  try {
    if (received) await correctClock(dependencies, received.sentAt, received.page.serverTime);
    const page = received?.page ?? (await fetchPage(dependencies));
    onStatusChange({ isClockSkewed: isClockSkewed(clock.offsetMs) });
    const expiredClientIds = await database.write((transaction) => storePage(transaction, page));
    // Only a deleted item can never be replayed. If this fails, the server just keeps the results.
    await confirmOutboxItems(api, expiredClientIds).catch((error) =>
      reportFailure(device, error, { operation: 'push' }),
    );
    return page;
  } catch (error) {
    reportFailure(device, error, { operation: 'pull' });
    throw error;
  }
}

/** Pushes first: while a sent item has an unknown outcome, a page could count its effects twice. */
export async function exchangeChanges(dependencies: PullDependencies): Promise<void> {
  let page: SyncPage | undefined;
  await pushOutbox(dependencies, async (received) => {
    page = received && (await pullPage(dependencies, received));
  });
  let receivedRowCount = 0;
  page ??= await pullPage(dependencies);
  while (page.hasMore) {
    receivedRowCount += sumBy(Object.values(page.changes), (rows) => rows.length);
    dependencies.onStatusChange({ receivedRowCount });
    page = await pullPage(dependencies);
  }
  dependencies.onStatusChange({
    receivedRowCount: 0,
    lastSyncedAt: page.serverTime,
    serverVersion: page.syncVersion,
    isTeamConfirmed: page.isTeamConfirmed,
  });
}
