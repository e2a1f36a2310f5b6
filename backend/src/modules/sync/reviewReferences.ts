import { and, eq, inArray } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import { findRow } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { createRowSource } from '../../db/rowSource.ts';
import { subscriptions, tombstones, type ReviewedChange } from '../../db/schema/index.ts';
import { groupBy } from '../../domain/collections.ts';
import type { OutboxEntity } from '../../domain/entities.ts';
import { listIds } from '../../domain/references.ts';
import type { SyncedTable } from '../../domain/syncProtocol.ts';
import { listUnacceptedWrites, type ReviewItemRecord } from './reviewRepository.ts';

/** The tables whose rows other payloads refer to, by the entity that creates them. */
const PARENT_TABLES: Partial<Record<OutboxEntity, SyncedTable>> = {
  route: 'routes',
  supplier: 'suppliers',
  product: 'products',
  customer: 'customers',
  subscription: 'subscriptions',
  pause: 'pauses',
  holiday: 'holidays',
  paymentClaim: 'paymentClaims',
};

export async function findCustomerId(
  context: ReadContext,
  { entity, payload }: ReviewedChange,
): Promise<string | null> {
  if (entity === 'customer') return payload.id;
  if ('customerId' in payload && payload.customerId) return payload.customerId;
  const subscriptionId =
    entity === 'subscription' ? payload.id : 'subscriptionId' in payload && payload.subscriptionId;
  const subscription = subscriptionId
    ? await findRow(context, subscriptions, subscriptionId)
    : undefined;
  return subscription?.customerId ?? null;
}

/** Returns the review items that create the missing rows which `change` names, oldest first. */
export async function listDependencies(
  context: ReadContext,
  change: ReviewedChange,
): Promise<ReviewItemRecord[]> {
  const writes = await listUnacceptedWrites(context, listIds(change.payload));
  const source = createRowSource(context);
  // A sale's mark has its payment's id too, and does not depend on it.
  const parentTables: typeof PARENT_TABLES =
    change.entity === 'paymentReversal' ? { ...PARENT_TABLES, payment: 'payments' } : PARENT_TABLES;
  const dependencies: ReviewItemRecord[] = [];
  for (const [rowId, [firstWrite]] of groupBy(writes, (write) => write.rowId)) {
    const table = parentTables[firstWrite.change.entity];
    if (table && rowId && !(await source.findRow(table, rowId))) dependencies.push(firstWrite);
  }
  return dependencies;
}

export async function refersToDeletedRow(
  { transaction, businessId }: ReadContext,
  change: ReviewedChange,
): Promise<boolean> {
  const isMatch = and(
    eq(tombstones.businessId, businessId),
    inArray(tombstones.tableName, ['customers', 'products']),
    isAnyOf(tombstones.id, listIds(change.payload)),
  );
  return (await transaction.$count(tombstones, isMatch)) > 0;
}
