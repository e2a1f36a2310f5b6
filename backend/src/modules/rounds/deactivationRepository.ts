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

function listInactiveIds(rows: readonly ActiveFlag[]): string[] {
  return rows.filter((row) => !row.active).map((row) => row.id);
}

interface DeactivationChecks {
  /** True if the order's customer or product was deactivated by its date. */
  isCancelled: (order: Delivery) => boolean;
  /** True if both were still active on its date. A replaced product is inactive, and has no date. */
  wasActive: (order: Delivery) => boolean;
}

/** Runs no statement if all of `stops` and `orderedProducts` are active. */
export async function loadDeactivationChecks(
  context: ReadContext,
  stops: readonly ActiveFlag[],
  orderedProducts: readonly ActiveFlag[],
): Promise<DeactivationChecks> {
  const inactiveRows = [
    ...(await findRows(context, customers, listInactiveIds(stops))),
    ...(await findRows(context, products, listInactiveIds(orderedProducts))),
  ];
  const listDeactivatedDates = ({ customerId, productId }: Delivery): (string | null)[] =>
    inactiveRows
      .filter(({ id }) => id === customerId || id === productId)
      .map((row) => row.deactivatedDate);
  return {
    isCancelled: (order) => listDeactivatedDates(order).some((date) => date && date <= order.date),
    wasActive: (order) => listDeactivatedDates(order).every((date) => date && date > order.date),
  };
}
