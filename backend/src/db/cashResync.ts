import { sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Effect } from '../domain/changes.ts';
import type { SyncedTable } from '../domain/syncProtocol.ts';
import { isAnyOf } from './bulk.ts';
import type { WriteContext } from './contexts.ts';
import { depositEntries, expenses, payments, settlements } from './schema/index.ts';

/** The tables that carried cash is derived from, with the column that names the member. */
const MEMBER_COLUMNS: Partial<Record<SyncedTable, PgColumn>> = {
  payments: payments.recordedBy,
  depositEntries: depositEntries.recordedBy,
  expenses: expenses.memberId,
  settlements: settlements.memberId,
};

/** Makes phones pull the carried cash that the stored `effects` of `tableName` can have changed. */
export async function resyncCashBalances(
  { transaction, businessId, syncVersion, lastSettlement }: WriteContext,
  tableName: SyncedTable,
  effects: readonly Effect[],
): Promise<void> {
  const memberColumn = MEMBER_COLUMNS[tableName];
  const hasNoSettlement = lastSettlement?.date === null && tableName !== 'settlements';
  if (!memberColumn || hasNoSettlement) return;
  const ids = effects.map((effect) => effect.id);
  await transaction.execute(sql`
    insert into cash_balances (id, business_id, sync_version)
    select distinct ${memberColumn}, business_id, ${syncVersion}::bigint from ${memberColumn.table}
    where business_id = ${businessId} and ${isAnyOf(sql`id`, ids)}
      and exists (select from settlements as closed where closed.member_id = ${memberColumn})
    on conflict (id) do update set sync_version = excluded.sync_version`);
}
