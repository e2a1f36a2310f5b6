import type { Effect } from '@domain/changes';
import { v5 as createUuidV5 } from 'uuid';

import type { SqlConnection } from '../lib/device';
import { createDatabase, throwStorageError, type Database, type Transaction } from './database';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { ADD_BILL_MESSAGES } from './migrations/002-billMessages';
import { DATED_PRICES } from './migrations/003-datedPrices';
import { DATED_SCHEDULES } from './migrations/004-datedSchedules';
import { BUILDINGS } from './migrations/005-buildings';
import { MARK_HISTORY } from './migrations/006-markHistory';
import { RETAINED_ITEMS } from './migrations/007-retainedItems';
import { RUNNING_AMOUNTS } from './migrations/008-runningAmounts';
import { PRODUCT_OPTIONS } from './migrations/009-productOptions';
import { DOOR_SALES } from './migrations/010-doorSales';
import { COLLECTIONS } from './migrations/011-collections';
import { MONTHLY_RATES } from './migrations/012-monthlyRates';
import { LONGER_PATTERNS } from './migrations/013-longerPatterns';
import { BILLING_CYCLES } from './migrations/014-billingCycles';
import { CUSTOMER_REQUESTS } from './migrations/015-customerRequests';
import { SUPPLIERS } from './migrations/016-suppliers';
import { SETTLEMENTS } from './migrations/017-settlements';
import { DORMANCY } from './migrations/018-dormancy';
import { STOCK_HISTORY_INDEX } from './migrations/019-stockHistoryIndex';
import type { Migration, StoredItem } from './migrations/migration';
import { applyNewEffects } from './serverRows';

/** Append only: `PRAGMA user_version` is the number of migrations that a database has run. */
export const MIGRATIONS: readonly Migration[] = [
  { sql: INITIAL_SCHEMA },
  ADD_BILL_MESSAGES,
  DATED_PRICES,
  DATED_SCHEDULES,
  BUILDINGS,
  MARK_HISTORY,
  RETAINED_ITEMS,
  RUNNING_AMOUNTS,
  PRODUCT_OPTIONS,
  DOOR_SALES,
  COLLECTIONS,
  MONTHLY_RATES,
  LONGER_PATTERNS,
  BILLING_CYCLES,
  CUSTOMER_REQUESTS,
  SUPPLIERS,
  SETTLEMENTS,
  DORMANCY,
  STOCK_HISTORY_INDEX,
];

/** Uses the columns that `table` has now, which can differ from those of its row schema. */
async function replaceRows(transaction: Transaction, table: string, json: string): Promise<void> {
  const columns = await transaction.getAll<{ name: string }>(`PRAGMA table_info(${table})`);
  const values = columns.map(({ name }) => `value ->> '${name}'`);
  await transaction.run(
    `REPLACE INTO ${table} SELECT ${values.join()} FROM json_each(?) ORDER BY key`,
    [json],
  );
}

/** Moves `serverRows` back into the synced tables, where a migration's SQL reaches them. */
async function revertEffects(transaction: Transaction): Promise<void> {
  const tables = await transaction.getAll<{ tableName: string; json: string }>(
    `SELECT tableName, json_group_array(json(content)) FILTER (WHERE content IS NOT NULL) AS json
     FROM serverRows GROUP BY tableName`,
  );
  for (const { tableName, json } of tables) {
    await transaction.run(
      `DELETE FROM ${tableName} WHERE id IN (SELECT id FROM serverRows WHERE tableName = ?)`,
      [tableName],
    );
    await replaceRows(transaction, tableName, json);
  }
  await transaction.run('DELETE FROM serverRows');
}

async function reapplyEffects(transaction: Transaction): Promise<void> {
  const rows = await transaction.getAll<{ effect: string }>(
    `SELECT effect FROM outboxEffects JOIN outbox USING (clientId)
     WHERE state <> 'rejected' ORDER BY outboxEffects.sequence`,
  );
  const effects = rows.map(({ effect }) => JSON.parse(effect) as Effect);
  await applyNewEffects(transaction, effects);
}

async function rewriteOutbox(transaction: Transaction, { rewriteItem }: Migration): Promise<void> {
  if (!rewriteItem) return;
  const rows = await transaction.getAll<{ payload: string; effects: string }>(
    `SELECT *, (
       SELECT json_group_array(json(effect) ORDER BY sequence)
       FROM outboxEffects WHERE clientId = outbox.clientId
     ) AS effects FROM outbox ORDER BY sequence`,
  );
  const items = rows.map((row) => ({
    ...row,
    payload: JSON.parse(row.payload),
    effects: JSON.parse(row.effects),
  })) as StoredItem[];

  const newItems = [];
  for (const item of items) {
    const contents = await rewriteItem(item, { items, getAll: transaction.getAll });
    for (const [index, content] of contents.entries()) {
      const clientId = index === 0 ? item.clientId : createUuidV5(String(index), item.clientId);
      newItems.push({ ...item, ...content, clientId, sequence: null });
    }
  }
  const effectRows = newItems.flatMap(({ clientId, effects }) =>
    effects.map((effect) => ({ clientId, tableName: effect.table, id: effect.id, effect })),
  );
  await transaction.execute('DELETE FROM outbox; DELETE FROM outboxEffects');
  await replaceRows(transaction, 'outbox', JSON.stringify(newItems));
  await replaceRows(transaction, 'outboxEffects', JSON.stringify(effectRows));
}

async function addDefaultsToPutEffects(transaction: Transaction): Promise<void> {
  const columns = await transaction.getAll<{ tableName: string; name: string; value: string }>(
    `SELECT tableName, name, dflt_value AS value
     FROM (SELECT DISTINCT tableName FROM outboxEffects), pragma_table_info(tableName)
     WHERE dflt_value IS NOT NULL`,
  );
  for (const { tableName, name, value } of columns) {
    await transaction.run(
      `UPDATE outboxEffects SET effect = json_insert(effect, '$.row.${name}', ${value})
       WHERE tableName = ? AND effect ->> 'kind' = 'put'`,
      [tableName],
    );
  }
}

/** Runs in one transaction, so a failure leaves the database as it was. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  await database.write(async (transaction) => {
    const [pragma] = await transaction.getAll<{ user_version: number }>('PRAGMA user_version');
    const appliedCount = pragma?.user_version ?? 0;
    if (appliedCount >= migrations.length) return;

    if (appliedCount > 0) await revertEffects(transaction);
    for (const migration of migrations.slice(appliedCount)) {
      await rewriteOutbox(transaction, migration);
      await transaction.execute(migration.sql);
      await addDefaultsToPutEffects(transaction);
    }
    await reapplyEffects(transaction);
    // The full sync fetches the fields and tables that the earlier app received and ignored.
    await transaction.run('UPDATE syncState SET cursor = NULL');
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync('PRAGMA journal_mode = WAL').catch(throwStorageError);
  const database = createDatabase(connection);
  await migrateDatabase(database, MIGRATIONS);
  return database;
}
