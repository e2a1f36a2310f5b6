import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { planWrite, type Payload, type SingleEntity } from '../domain/entities.ts';
import { requireRouteAccess } from '../domain/permissions.ts';
import { SYNCED_ROW_SCHEMAS, type SyncedRow, type SyncedTable } from '../domain/syncProtocol.ts';
import type { RowSource, WritePlan } from '../domain/writes.ts';
import { getColumn } from './bulk.ts';
import {
  findRow,
  getOnlyRow,
  isRepeatedWrite,
  joinAliasedColumns,
  requireRow,
  selectRowColumns,
  type IdentifiedTable,
  type VersionedTable,
} from './businessRows.ts';
import { executeStatement, type CachedStatement } from './cachedStatements.ts';
import type { MemberWriteContext, ReadContext } from './contexts.ts';
import * as tables from './schema/index.ts';

/** Every synced table but `businesses`, which no outbox item writes. */
export function getVersionedTable(tableName: SyncedTable): VersionedTable {
  if (tableName === 'businesses') throw new Error('businesses has no businessId column');
  return tables[tableName];
}

export async function listSyncedRows<Table extends SyncedTable>(
  { transaction, businessId }: ReadContext,
  tableName: Table,
  filter: Partial<SyncedRow<Table>> | { id: string } = {},
): Promise<SyncedRow<Table>[]> {
  const entries = Object.entries(filter);
  const statement: CachedStatement = {
    key: `list ${tableName} by ${entries.map(([key, value]) => `${key} ${value === null}`)}`,
    needsCustomPlan: entries.some(([key]) => key !== 'id'),
    build(bind) {
      const table = tableName === 'businesses' ? tables.businesses : getVersionedTable(tableName);
      const conditions = entries.map(([key, value]) => {
        const column = getColumn(table, key);
        return value === null ? isNull(column) : eq(column, bind(key, column.getSQLType()));
      });
      const businessIdColumn = 'businessId' in table ? table.businessId : table.id;
      const columns = selectRowColumns<z.ZodObject>(table, SYNCED_ROW_SCHEMAS[tableName]);
      return sql`select to_json(selected) as content from (
        select ${joinAliasedColumns(columns)} from ${table}
        where ${and(eq(businessIdColumn, bind('businessId', 'uuid')), ...conditions)}) as selected`;
    },
  };
  const values = { ...filter, businessId };
  const rows = await executeStatement<{ content: SyncedRow<Table> }>(
    transaction,
    statement,
    values,
  );
  return rows.map((row) => row.content);
}

export async function getLastSequence(
  { transaction, businessId }: ReadContext,
  routeId: string | null,
): Promise<number> {
  const statement: CachedStatement = {
    key: `get last sequence ${routeId === null}`,
    build: (bind) => sql`
      select coalesce(max(sequence), 0) as sequence from customers
      where business_id = ${bind('businessId', 'uuid')}
        and route_id ${routeId === null ? sql`is null` : sql`= ${bind('routeId', 'uuid')}`}`,
  };
  const values = { businessId, routeId };
  return getOnlyRow(await executeStatement<{ sequence: number }>(transaction, statement, values))
    .sequence;
}

const TOMBSTONE_STATEMENT: CachedStatement = {
  key: 'find tombstone',
  build: (bind) => sql`
    select from tombstones where business_id = ${bind('businessId', 'uuid')}
      and table_name = ${bind('tableName', 'text')} and id = ${bind('id', 'uuid')}`,
};

export function createRowSource(context: ReadContext): RowSource {
  return {
    listRows: (table, filter) => listSyncedRows(context, table, filter),
    findRow: async (table, id) => (await listSyncedRows(context, table, { id }))[0] ?? null,
    getLastSequence: (routeId) => getLastSequence(context, routeId),
    async wasDeleted(tableName, id) {
      const values = { businessId: context.businessId, tableName, id };
      return (await executeStatement(context.transaction, TOMBSTONE_STATEMENT, values)).length > 0;
    },
  };
}

/** The entities whose client supplies the id of an append-only row. */
const ENTRY_TABLES: Partial<Record<SingleEntity, IdentifiedTable>> = {
  payment: tables.payments,
  depositEntry: tables.depositEntries,
  returnableTxn: tables.returnableTxns,
  stockMovement: tables.stockMovements,
};

/** The stored values of these payment fields can differ from those that were sent. */
const ADJUSTABLE_FIELDS = ['roundOffPaise', 'distinctFromIds'];

async function isStoredEntry(
  context: MemberWriteContext,
  table: IdentifiedTable,
  payload: Record<string, unknown>,
): Promise<boolean> {
  const id = String(payload.id);
  const stored = await findRow(context, table, id);
  if (!stored) return false;
  if (typeof payload.customerId === 'string') {
    const customer = await requireRow(context, tables.customers, payload.customerId);
    requireRouteAccess(context.member, customer.routeId);
  }
  const storedFields = Object.entries(payload).filter(
    ([key]) => key in stored && !ADJUSTABLE_FIELDS.includes(key),
  );
  return isRepeatedWrite({ ...stored, id }, Object.fromEntries(storedFields));
}

/** Runs the entity's plan on the business's rows. An entry that is already stored changes nothing. */
export async function planServerWrite<Entity extends SingleEntity>(
  context: MemberWriteContext,
  entity: Entity,
  payload: Payload<Entity>,
): Promise<WritePlan> {
  const entryTable = ENTRY_TABLES[entity];
  if (entryTable && (await isStoredEntry(context, entryTable, payload))) return [];
  return planWrite(createRowSource(context), context, entity, payload);
}
