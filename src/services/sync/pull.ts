import { sumBy } from '@domain/collections';
import { getBusinessDate } from '@domain/dates';
import { getEarliestRetainedDate, SYNCED_TABLES } from '@domain/syncProtocol';

import { getSyncPage, type SyncPage } from '../../api/sync';
import type { Transaction } from '../../db/database';
import { deleteOutboxItems, listOutboxItems } from '../../db/outbox';
import { storeServerRows } from '../../db/serverRows';
import {
  deleteRowsBefore,
  deleteStaleRows,
  markAllRowsStale,
  markRowsCurrent,
  readSyncState,
  saveCursor,
  saveLastSyncedAt,
  storeTombstones,
} from '../../db/syncState';
import type { SyncStatus } from '../../store/syncSlice';
import { reportFailure } from '../reportFailure';
import type { PushDependencies } from './push';

export interface PullDependencies extends PushDependencies {
  onStatusChange(change: Partial<SyncStatus>): void;
}

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** Acknowledged items may still have effects on rows that the server left unchanged. */
async function completePull(transaction: Transaction, serverTime: string): Promise<void> {
  const acknowledgedItems = await listOutboxItems(transaction, 'acknowledged');
  await deleteOutboxItems(
    transaction,
    acknowledgedItems.map((item) => item.clientId),
  );
  await deleteStaleRows(transaction);
  await deleteRowsBefore(transaction, getEarliestRetainedDate(getBusinessDate(serverTime)));
  await saveLastSyncedAt(transaction, serverTime);
}

/** Ignores the tables that this app does not know. A table that `page` omits has no changes. */
async function storePage(transaction: Transaction, page: SyncPage): Promise<void> {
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
  if (!page.hasMore) await completePull(transaction, page.serverTime);
}

async function pullPage({
  api,
  database,
  device,
  onStatusChange,
}: PullDependencies): Promise<SyncPage> {
  try {
    const { cursor } = await database.read(readSyncState);
    const page = await getSyncPage(api, cursor);
    const clockSkewMs = Math.abs(device.getNow().getTime() - Date.parse(page.serverTime));
    onStatusChange({ isClockSkewed: clockSkewMs > MAX_CLOCK_SKEW_MS });
    await database.write((transaction) => storePage(transaction, page));
    return page;
  } catch (error) {
    reportFailure(device, error, { operation: 'pull' });
    throw error;
  }
}

/** Call only when no sent item has an unknown outcome, or its effects could count twice. */
export async function pullChanges(dependencies: PullDependencies): Promise<void> {
  let receivedRowCount = 0;
  let page = await pullPage(dependencies);
  while (page.hasMore) {
    receivedRowCount += sumBy(Object.values(page.changes), (rows) => rows.length);
    dependencies.onStatusChange({ receivedRowCount });
    page = await pullPage(dependencies);
  }
  dependencies.onStatusChange({
    receivedRowCount: 0,
    lastSyncedAt: page.serverTime,
    serverVersion: page.syncVersion,
  });
}
