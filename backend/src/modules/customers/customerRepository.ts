import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import * as tables from '../../db/schema/index.ts';
import { createCustomerInUseError } from '../../domain/customerDeletion.ts';

const { customers } = tables;

export const ROUTE_HISTORY_COLUMNS = {
  routeId: customers.routeId,
  sequence: customers.sequence,
  formerRoutes: customers.formerRoutes,
};

/** `getRouteIdOn` for a row of the unaliased `customers` table. */
export function selectRouteIdOn(date: SQLWrapper): SQL {
  return sql`case when ${date} <= (customers.former_routes -> -1 ->> 'toDate')::date then (
      select "routeId" from jsonb_to_recordset(customers.former_routes) as former ("routeId" uuid, "toDate" date)
      where ${date} <= "toDate" order by "toDate" limit 1)
    else customers.route_id end`;
}

/** Includes the customers who have left the route. */
export async function listRouteCustomerIds(
  { transaction, businessId }: ReadContext,
  routeId: string,
): Promise<string[]> {
  const wasOnRoute = sql`${customers.formerRoutes} @> ${JSON.stringify([{ routeId }])}::jsonb`;
  const rows = await transaction
    .select({ id: customers.id })
    .from(customers)
    .where(
      and(eq(customers.businessId, businessId), or(eq(customers.routeId, routeId), wasOnRoute)),
    );
  return rows.map((row) => row.id);
}

/** Checks the books that phones do not hold, which deleting the customer would erase. */
export async function requireNoEntries(
  { transaction, businessId }: ReadContext,
  customerId: string,
): Promise<void> {
  for (const table of [
    tables.ledgerEntries,
    tables.depositEntries,
    tables.invoices,
    tables.reviewItems,
  ]) {
    const isMatch = and(eq(table.businessId, businessId), eq(table.customerId, customerId));
    if ((await transaction.$count(table, isMatch)) > 0) throw createCustomerInUseError(customerId);
  }
}
