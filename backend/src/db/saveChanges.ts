import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { isEffect, type Change, type Effect } from '../domain/changes.ts';
import { groupBy } from '../domain/collections.ts';
import { LEDGER_KIND_BY_REASON } from '../domain/ledgerEntry.ts';
import { SYNCED_ROW_SCHEMAS, SYNCED_TABLES, type SyncedTable } from '../domain/syncProtocol.ts';
import {
  isAnyOf,
  planIncrement,
  planInsert,
  runWrites,
  updateRows,
  upsertRows,
  type BulkWrite,
} from './bulk.ts';
import { DERIVED_FIELDS } from './businessRows.ts';
import { resyncCashBalances } from './cashResync.ts';
import type { WriteContext } from './contexts.ts';
import { resyncCustomers } from './customerResync.ts';
import { resyncChangedMonthlyAmounts } from './monthlyRates.ts';
import { getVersionedTable } from './rowSource.ts';
import {
  depositEntries,
  IS_DAILY_STOCK_TOTAL,
  ledgerEntries,
  returnableTxns,
  stockMovements,
} from './schema/index.ts';

type TableWriter = (
  context: WriteContext,
  tableName: SyncedTable,
  effects: readonly Effect[],
) => Promise<void>;

/** In foreign key order. */
function groupByTable<Item extends { table: SyncedTable }>(
  items: readonly Item[],
): [SyncedTable, Item[]][] {
  return [...groupBy(items, (item) => item.table)].sort(
    ([first], [second]) => SYNCED_TABLES.indexOf(first) - SYNCED_TABLES.indexOf(second),
  );
}

const putRows: TableWriter = ({ transaction, businessId, syncVersion }, tableName, effects) => {
  const fields = Object.keys(SYNCED_ROW_SCHEMAS[tableName].shape);
  const keys = [
    ...fields.filter((key) => !DERIVED_FIELDS.includes(key)),
    'businessId',
    'syncVersion',
  ];
  const rows = effects
    .filter((effect) => effect.kind === 'put')
    .map(({ row }) => ({ ...row, businessId, syncVersion }));
  return upsertRows(transaction, getVersionedTable(tableName), keys, rows, ['id']);
};

const patchRows: TableWriter = async (context, tableName, effects) => {
  const patches = effects.filter((effect) => effect.kind === 'patch');
  for (const group of groupBy(patches, ({ fields }) => Object.keys(fields).join()).values()) {
    const keys = [...Object.keys(group[0].fields), 'syncVersion'];
    const rows = group.map(({ id, fields }) => ({
      ...fields,
      id,
      syncVersion: context.syncVersion,
    }));
    await updateRows(context, getVersionedTable(tableName), keys, rows);
  }
};

function planIncrements(
  { syncVersion }: WriteContext,
  changes: readonly Change[],
  resyncedCustomerIds: readonly string[],
): BulkWrite[] {
  const increments: { table: SyncedTable; row: { id: string; syncVersion: number } }[] = [
    ...changes
      .filter((change) => change.kind === 'increment')
      .map(({ table, id, field, amount }) => ({
        table,
        row: { [field]: amount, id, syncVersion },
      })),
    ...resyncedCustomerIds.map((id) => ({ table: 'customers' as const, row: { id, syncVersion } })),
  ];
  return groupByTable(increments).map(([tableName, group]) =>
    planIncrement(
      getVersionedTable(tableName),
      group.map(({ row }) => row),
    ),
  );
}

/** Leaves a tombstone for each deleted row, which tells phones to delete their copy. */
const deleteRows: TableWriter = async (
  { transaction, businessId, syncVersion },
  tableName,
  effects,
) => {
  const table = getVersionedTable(tableName);
  const ids = effects.filter((effect) => effect.kind === 'delete').map((effect) => effect.id);
  if (ids.length === 0) return;
  await transaction.execute(sql`
    with deleted as (
      delete from ${table} where business_id = ${businessId} and ${isAnyOf(table.id, ids)} returning id)
    insert into tombstones (business_id, table_name, id, sync_version)
    select ${businessId}, ${tableName}, id, ${syncVersion} from deleted
    on conflict (business_id, table_name, id) do update set sync_version = excluded.sync_version`);
};

const ENTRY_KEYS = ['id', 'businessId', 'createdAt', 'date'] as const;

function planEntries(
  { businessId, syncVersion, now: createdAt }: WriteContext,
  changes: readonly Change[],
): BulkWrite[] {
  const stampEntry = <Entry>(
    entry: Entry,
  ): Entry & { id: string; businessId: string; createdAt: Date } => ({
    id: randomUUID(),
    businessId,
    createdAt,
    ...entry,
  });

  const ledgerInsert = planInsert(
    ledgerEntries,
    [...ENTRY_KEYS, 'customerId', 'kind', 'reason', 'debitPaise', 'creditPaise', 'refId', 'note'],
    changes
      .filter((change) => change.kind === 'ledgerEntry')
      .map(({ entry }) => ({
        ...stampEntry(entry),
        kind: LEDGER_KIND_BY_REASON[entry.reason],
        debitPaise: Math.max(entry.amountPaise, 0),
        creditPaise: Math.max(-entry.amountPaise, 0),
      })),
  );
  const depositInsert = planInsert(
    depositEntries,
    [...ENTRY_KEYS, 'customerId', 'kind', 'amountPaise', 'recordedBy'],
    changes
      .filter((change) => change.kind === 'depositEntry')
      .map(({ entry }) => stampEntry(entry)),
  );
  // An entry that a delivery posted has no `syncVersion`: phones hold the delivery itself.
  const containerInsert = planInsert(
    returnableTxns,
    [...ENTRY_KEYS, 'deliveryId', 'customerId', 'type', 'issued', 'returned', 'syncVersion'],
    changes
      .filter((change) => change.kind === 'containerEntry')
      .map(({ entry }) => ({
        ...stampEntry(entry),
        returned: entry.returned ?? 0,
        syncVersion: entry.deliveryId ? null : syncVersion,
      })),
  );
  return [ledgerInsert, depositInsert, containerInsert];
}

/** Stock is read by product and date, so their deliveries share one movement. */
function planDailyStockTotals({ now }: WriteContext, changes: readonly Change[]): BulkWrite {
  const createdAt = now.toISOString();
  return {
    kind: 'add to daily totals',
    table: stockMovements,
    keys: ['id', 'createdAt', 'date', 'productId', 'qty'],
    rows: changes
      .filter((change) => change.kind === 'stockEntry')
      .map(({ entry }) => ({ id: randomUUID(), createdAt, ...entry })),
    build: (_write, recordset, businessId) => sql`
      insert into stock_movements (business_id, type, id, created_at, date, product_id, qty)
      select ${businessId}, 'delivered', * from (${recordset}) as totals
      on conflict (product_id, date) where ${IS_DAILY_STOCK_TOTAL}
      do update set qty = stock_movements.qty + excluded.qty`,
  };
}

/** Unbilled deliveries are grouped by GST rate before they are rounded. */
function changesGstRate(change: Change): boolean {
  return change.kind === 'patch' && 'gstRatePercent' in change.fields;
}

/** These share the statement that stores a plan's increments and entries. */
interface SharedWrites {
  writes?: readonly BulkWrite[];
  /** As for `resyncCustomers`. */
  resyncedCustomerIds?: readonly string[];
}

/** Stores the rows and entries of a plan, with set-based statements in foreign key order. */
export async function saveChanges(
  context: WriteContext,
  changes: readonly Change[],
  { writes = [], resyncedCustomerIds = [] }: SharedWrites = {},
): Promise<void> {
  const groups = groupByTable(changes.filter(isEffect));
  await resyncChangedMonthlyAmounts(context, changes);
  for (const [tableName, effects] of groups) {
    await putRows(context, tableName, effects);
    await patchRows(context, tableName, effects);
    await resyncCashBalances(context, tableName, effects);
  }
  await runWrites(context, [
    ...writes,
    ...planIncrements(context, changes, resyncedCustomerIds),
    ...planEntries(context, changes),
    planDailyStockTotals(context, changes),
  ]);
  if (changes.some(changesGstRate)) await resyncCustomers(context);
  for (const [tableName, effects] of groups.reverse())
    await deleteRows(context, tableName, effects);
}
