import { and, eq, sql } from 'drizzle-orm';
import { findRows } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { customers, products } from '../../db/schema/index.ts';
import type { Activation } from '../../domain/changes.ts';
import type { Delivery } from '../../domain/delivery.ts';

type ActiveFlag = { id: string; active: boolean };

/** Call before `active` is stored. Of two phones' deactivations, the earlier date counts. */
export async function saveDeactivatedDate(
  { transaction, businessId }: WriteContext,
  { tableName, id, active, date }: Activation,
): Promise<void> {
  const table = { customers, products }[tableName];
  const earliestDate = sql`least(${date}::date, case when not ${table.active} then ${table.deactivatedDate} end)`;
  await transaction
    .update(table)
    .set({ deactivatedDate: active ? null : earliestDate })
    .where(and(eq(table.businessId, businessId), eq(table.id, id)));
}

export async function listDeactivatedProducts({
  transaction,
  businessId,
}: ReadContext): Promise<{ productId: string; date: string }[]> {
  const rows = await transaction
    .select({ productId: products.id, date: products.deactivatedDate })
    .from(products)
    .where(and(eq(products.businessId, businessId), eq(products.active, false)));
  return rows.flatMap(({ productId, date }) => (date ? { productId, date } : []));
}

function listInactiveIds(rows: readonly ActiveFlag[]): string[] {
  return rows.filter((row) => !row.active).map((row) => row.id);
}

/**
 * Returns a test for the orders that a deactivation of one of `stops` or `orderedProducts` covers.
 * Runs no statement if all of them are active.
 */
export async function loadDeactivationCheck(
  context: ReadContext,
  stops: readonly ActiveFlag[],
  orderedProducts: readonly ActiveFlag[],
): Promise<(order: Delivery) => boolean> {
  const inactiveRows = [
    ...(await findRows(context, customers, listInactiveIds(stops))),
    ...(await findRows(context, products, listInactiveIds(orderedProducts))),
  ];
  return ({ customerId, productId, date }) =>
    inactiveRows.some(
      ({ id, deactivatedDate }) =>
        (id === customerId || id === productId) &&
        deactivatedDate !== null &&
        deactivatedDate <= date,
    );
}
