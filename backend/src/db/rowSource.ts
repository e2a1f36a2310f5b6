import { and, eq, isNull, max } from 'drizzle-orm';
import { z } from 'zod';
import { planWrite, type Payload, type SingleEntity } from '../domain/entities.ts';
import { requireRouteAccess } from '../domain/permissions.ts';
import { SYNCED_ROW_SCHEMAS, type SyncedRow, type SyncedTable } from '../domain/syncProtocol.ts';
import type { RowSource, WritePlan } from '../domain/writes.ts';
import { toIdentifier } from './bulk.ts';
import {
  findRow,
  isRepeatedWrite,
  requireRow,
  selectRowColumns,
  type IdentifiedTable,
  type VersionedTable,
} from './businessRows.ts';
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
  const table = tableName === 'businesses' ? tables.businesses : getVersionedTable(tableName);
  const businessIdColumn = 'businessId' in table ? table.businessId : table.id;
  const conditions = Object.entries(filter).map(([key, value]) =>
    value === null ? isNull(toIdentifier(key)) : eq(toIdentifier(key), value),
  );
  const rows = await transaction
    .select(selectRowColumns<z.ZodObject>(table, SYNCED_ROW_SCHEMAS[tableName]))
    .from(table)
    .where(and(eq(businessIdColumn, businessId), ...conditions));
  return rows as SyncedRow<Table>[];
}

export async function getLastSequence(
  { transaction, businessId }: ReadContext,
  routeId: string | null,
): Promise<number> {
  const { customers } = tables;
  const isOnRoute = routeId === null ? isNull(customers.routeId) : eq(customers.routeId, routeId);
  const [row] = await transaction
    .select({ sequence: max(customers.sequence) })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), isOnRoute));
  return row?.sequence ?? 0;
}

export function createRowSource(context: ReadContext): RowSource {
  return {
    listRows: (table, filter) => listSyncedRows(context, table, filter),
    findRow: async (table, id) => (await listSyncedRows(context, table, { id }))[0] ?? null,
    getLastSequence: (routeId) => getLastSequence(context, routeId),
    async wasDeleted(tableName, id) {
      const { tombstones } = tables;
      const isMatch = and(
        eq(tombstones.businessId, context.businessId),
        eq(tombstones.tableName, tableName),
        eq(tombstones.id, id),
      );
      return (await context.transaction.$count(tombstones, isMatch)) > 0;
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
