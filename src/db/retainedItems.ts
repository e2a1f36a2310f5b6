import { addDays, getBusinessDate } from '@domain/dates';

import type { Reader, Transaction } from './database';
import { deleteEffects, isSentForReview, listOutboxItems, rejectOutboxItem } from './outbox';
import { JSON_LIST } from './rows';

const RETENTION_DAYS = 14;
const COPIED_COLUMNS = [
  'clientId',
  'entity',
  'payload',
  'state',
  'lastError',
  'createdAt',
  'replayVersion',
  'isUpdate',
  'subjectName',
];

/** An item that is accepted again keeps its first version. */
export function saveReplayVersions(
  transaction: Transaction,
  results: readonly { clientId: string; syncVersion: number }[],
): Promise<void> {
  return transaction.run(
    `UPDATE outbox SET replayVersion = coalesce(replayVersion, value ->> 'syncVersion')
     FROM json_each(?) WHERE clientId = value ->> 'clientId'`,
    [JSON.stringify(results)],
  );
}

export async function retainOutboxItems(
  transaction: Transaction,
  items: readonly { clientId: string }[],
): Promise<void> {
  if (items.length === 0) return;
  const clientIds = items.map((item) => item.clientId);
  await transaction.run(
    `UPDATE outbox SET state = 'retained', lastError = NULL WHERE clientId IN ${JSON_LIST}`,
    [JSON.stringify(clientIds)],
  );
  await deleteEffects(transaction, clientIds);
  transaction.changedTables.add('outbox');
}

/**
 * An item may have waited offline for weeks, so its period starts when the server has it. Deletes
 * the items whose period has ended, and returns their `clientId`s.
 */
export async function retainAcknowledgedItems(
  transaction: Transaction,
  serverTime: string,
): Promise<string[]> {
  await retainOutboxItems(transaction, await listOutboxItems(transaction, 'acknowledged'));
  const today = getBusinessDate(serverTime);
  await transaction.run(
    "UPDATE outbox SET retainedDate = ? WHERE state = 'retained' AND retainedDate IS NULL",
    [today],
  );
  const expiredRows = "outbox WHERE state = 'retained' AND retainedDate < ?";
  const parameters = [addDays(today, -RETENTION_DAYS)];
  const expiredItems = await transaction.getAll<{ clientId: string }>(
    `SELECT clientId FROM ${expiredRows}`,
    parameters,
  );
  if (expiredItems.length > 0) await transaction.run(`DELETE FROM ${expiredRows}`, parameters);
  return expiredItems.map((item) => item.clientId);
}

/** The server deletes a return or a refund only to move it to Needs review. */
const DISPLACEMENT_CODES = new Map([
  ['returnableTxns', 'RETURN_EXCEEDS_HELD'],
  ['depositEntries', 'AMOUNT_EXCEEDS_DEPOSIT'],
]);

/** Lists in Sync issues the accepted items whose entries `tombstones` delete. */
export async function rejectDisplacedItems(
  transaction: Transaction,
  tombstones: readonly { table: string; id: string }[],
): Promise<void> {
  for (const [table, code] of DISPLACEMENT_CODES) {
    const ids = tombstones.filter((tombstone) => tombstone.table === table).map(({ id }) => id);
    if (ids.length === 0) continue;
    const items = await transaction.getAll<{ clientId: string }>(
      `SELECT clientId FROM outbox
       WHERE state IN ('acknowledged', 'retained') AND payload ->> 'id' IN ${JSON_LIST}`,
      [JSON.stringify(ids)],
    );
    for (const { clientId } of items)
      await rejectOutboxItem(transaction, clientId, { code, details: { isSentForReview: true } });
  }
}

/** Queues everything that the server once had. It answers what it still has with the stored outcome. */
export async function queueReplay(transaction: Transaction, restoreVersion: number): Promise<void> {
  const rejectedItems = await listOutboxItems(transaction, 'rejected');
  const reviewedIds = rejectedItems.filter(isSentForReview).map((item) => item.clientId);
  await deleteEffects(transaction, reviewedIds);
  await transaction.run(
    `UPDATE outbox SET state = 'queued', retainedDate = NULL, replayVersion = coalesce(replayVersion, ?)
     WHERE state <> 'rejected' OR clientId IN ${JSON_LIST}`,
    [restoreVersion, JSON.stringify(reviewedIds)],
  );
  await transaction.run('UPDATE syncState SET restoreVersion = ?', [restoreVersion]);
  transaction.changedTables.add('outbox');
}

/** Returns every item, without its effects, for `importOutbox`. */
export function exportOutbox(reader: Reader): Promise<object[]> {
  return reader.getAll(`SELECT ${COPIED_COLUMNS.join()} FROM outbox ORDER BY sequence`);
}

/** Safe to repeat. Resets `restoreVersion`, so that the next sync replays the items. */
export async function importOutbox(
  transaction: Transaction,
  rows: readonly object[],
): Promise<void> {
  const values = COPIED_COLUMNS.map((name) => `value ->> '${name}'`);
  await transaction.run(
    `INSERT OR IGNORE INTO outbox (${COPIED_COLUMNS.join()})
     SELECT ${values.join()} FROM json_each(?) ORDER BY key`,
    [JSON.stringify(rows)],
  );
  await transaction.run('UPDATE syncState SET restoreVersion = 0');
}
