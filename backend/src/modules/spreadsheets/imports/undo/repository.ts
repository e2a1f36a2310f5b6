import { and, eq, gt, isNotNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { isAnyOf } from '../../../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../../../db/contexts.ts';
import * as tables from '../../../../db/schema/index.ts';
import { getBusinessDate } from '../../../../domain/dates.ts';
import type { ImportKind } from '../../../../domain/importFields.ts';

const { imports } = tables;

export type ImportRecord = typeof imports.$inferSelect;

function isUndoable(businessId: string, kind: ImportKind): SQL | undefined {
  return and(
    eq(imports.businessId, businessId),
    eq(imports.kind, kind),
    isNotNull(imports.undoPlan),
  );
}

/** Only the latest import of each kind keeps its undo plan. */
export async function insertImport(
  { transaction, businessId, syncVersion, now }: WriteContext,
  record: Pick<
    ImportRecord,
    'id' | 'kind' | 'fingerprint' | 'changeCount' | 'summary' | 'undoPlan'
  >,
): Promise<void> {
  await transaction
    .update(imports)
    .set({ undoPlan: null })
    .where(isUndoable(businessId, record.kind));
  await transaction.insert(imports).values({ ...record, businessId, syncVersion, createdAt: now });
}

export async function findLatestImport(
  { transaction, businessId }: ReadContext,
  kind: ImportKind,
): Promise<ImportRecord | undefined> {
  const [record] = await transaction.select().from(imports).where(isUndoable(businessId, kind));
  return record;
}

export async function deleteBusinessRows(
  { transaction, businessId }: WriteContext,
  table: PgTable & { businessId: PgColumn },
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  await transaction.delete(table).where(and(eq(table.businessId, businessId), ...conditions));
}

/** A line loses its `syncVersion` once phones no longer retain it, so its dates stand in for that. */
function isExpiredLineAfter(time: Date): SQL {
  return sql`(sync_version is null
    and (subscription_id is null or mark_source is not null or marks is not null)
    and (date >= ${getBusinessDate(time)} or marked_at > ${time}))`;
}

/** Whether a row of the import's customers, products or routes was written after it. */
export async function hasDependentRows(
  { transaction, businessId }: ReadContext,
  { syncVersion, createdAt }: ImportRecord,
  { customerIds, productIds, newRouteIds, effects }: tables.UndoPlan,
): Promise<boolean> {
  const { customers, subscriptions, subscriptionVersions, pauses, deliveries, priceVersions } =
    tables;
  const { products, productIssues, holidays, stockMovements, reviewItems } = tables;
  const newSubscriptionIds = effects
    .filter(({ table }) => table === 'subscriptions')
    .map(({ id }) => id);
  const isLater = (
    table: { syncVersion: PgColumn },
    ...references: (SQL | undefined)[]
  ): SQL | undefined => and(gt(table.syncVersion, syncVersion), or(...references));
  const refersToImport = (table: Record<'customerId' | 'productId', PgColumn>): SQL | undefined =>
    or(isAnyOf(table.customerId, customerIds), isAnyOf(table.productId, productIds));
  const isOfCustomers = (subscriptionId: PgColumn): SQL =>
    sql`${subscriptionId} in (select ${subscriptions.id} from ${subscriptions} where ${isAnyOf(subscriptions.customerId, customerIds)})`;

  // A payment, bill, deposit or container entry changes a balance on the customer's row.
  const conditionsByTable: [PgTable & { businessId: PgColumn }, SQL | undefined][] = [
    [
      customers,
      isLater(
        customers,
        isAnyOf(customers.id, customerIds),
        isAnyOf(customers.routeId, newRouteIds),
      ),
    ],
    [deliveries, isLater(deliveries, refersToImport(deliveries))],
    [deliveries, and(isExpiredLineAfter(createdAt), refersToImport(deliveries))],
    [
      deliveries,
      and(
        isAnyOf(deliveries.customerId, customerIds),
        isAnyOf(deliveries.subscriptionId, newSubscriptionIds),
        ne(deliveries.status, 'pending'),
      ),
    ],
    [subscriptions, isLater(subscriptions, refersToImport(subscriptions))],
    [
      subscriptionVersions,
      isLater(
        subscriptionVersions,
        isOfCustomers(subscriptionVersions.subscriptionId),
        isAnyOf(subscriptionVersions.productId, productIds),
      ),
    ],
    [pauses, isLater(pauses, isOfCustomers(pauses.subscriptionId))],
    [priceVersions, isLater(priceVersions, refersToImport(priceVersions))],
    [products, isLater(products, isAnyOf(products.id, productIds))],
    [productIssues, isLater(productIssues, isAnyOf(productIssues.productId, productIds))],
    [stockMovements, isLater(stockMovements, isAnyOf(stockMovements.productId, productIds))],
    [
      holidays,
      isLater(
        holidays,
        isAnyOf(holidays.productId, productIds),
        isAnyOf(holidays.routeId, newRouteIds),
      ),
    ],
    [
      reviewItems,
      and(isAnyOf(reviewItems.customerId, customerIds), eq(reviewItems.status, 'pending')),
    ],
  ];
  for (const [table, condition] of conditionsByTable) {
    const { rows } = await transaction.execute(
      sql`select 1 from ${table} where ${and(eq(table.businessId, businessId), condition)} limit 1`,
    );
    if (rows.length > 0) return true;
  }
  return false;
}

export async function listContainerEntryIds(
  { transaction, businessId }: ReadContext,
  syncVersion: number,
): Promise<string[]> {
  const { returnableTxns } = tables;
  const rows = await transaction
    .select({ id: returnableTxns.id })
    .from(returnableTxns)
    .where(
      and(eq(returnableTxns.businessId, businessId), eq(returnableTxns.syncVersion, syncVersion)),
    );
  return rows.map(({ id }) => id);
}
