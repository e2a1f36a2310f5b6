import { and, eq, gt, isNotNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { isAnyOf } from '../../../../db/bulk.ts';
import { getOnlyRow } from '../../../../db/businessRows.ts';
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

/** A payment and its reversal leave the balance as it was, so these rows are counted too. */
const CUSTOMER_ENTRY_TABLES = [
  tables.ledgerEntries,
  tables.depositEntries,
  tables.returnableTxns,
  tables.accountClosures,
];

/**
 * Changes when one of the customers is edited, gets an entry or opens their page. Their `syncVersion`
 * cannot show that: it also changes whenever their unbilled amounts are recalculated.
 */
export async function hashCustomers(
  { transaction }: ReadContext,
  customerIds: readonly string[],
): Promise<string> {
  const entryCounts = CUSTOMER_ENTRY_TABLES.map(
    (table) => sql`(select count(*) from ${table} where ${isAnyOf(table.customerId, customerIds)})`,
  );
  const { rows } = await transaction.execute<{ hash: string }>(sql`
    select md5(json_build_array(
      array(select md5((to_jsonb(customers) - 'sync_version')::text) from customers
        where ${isAnyOf(sql`id`, customerIds)} order by id),
      array(select customer_links from customer_links
        where ${isAnyOf(sql`customer_id`, customerIds)} order by customer_id),
      ${sql.join(entryCounts, sql`, `)})::text) as hash`);
  return getOnlyRow(rows).hash;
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
  context: ReadContext,
  { syncVersion, createdAt }: ImportRecord,
  { customerIds, customerHash, productIds, newRouteIds, effects }: tables.UndoPlan,
): Promise<boolean> {
  const { transaction, businessId } = context;
  const { customers, subscriptions, subscriptionVersions, pauses, deliveries, priceVersions } =
    tables;
  const { products, productIssues, holidays, stockMovements, reviewItems } = tables;
  const { paymentClaims, customerRequests } = tables;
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

  const hasRow = async (
    table: PgTable & { businessId: PgColumn },
    condition: SQL | undefined,
  ): Promise<boolean> => {
    const { rows } = await transaction.execute(
      sql`select 1 from ${table} where ${and(eq(table.businessId, businessId), condition)} limit 1`,
    );
    return rows.length > 0;
  };

  const isImported = isAnyOf(customers.id, customerIds);
  const conditionsByTable: Parameters<typeof hasRow>[] = [
    [customers, isLater(customers, and(isAnyOf(customers.routeId, newRouteIds), not(isImported)))],
    [paymentClaims, isLater(paymentClaims, isAnyOf(paymentClaims.customerId, customerIds))],
    [
      customerRequests,
      isLater(customerRequests, isAnyOf(customerRequests.customerId, customerIds)),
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
    if (await hasRow(table, condition)) return true;
  }
  return (
    (await hasRow(customers, isLater(customers, isImported))) &&
    (await hashCustomers(context, customerIds)) !== customerHash
  );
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
