import { and, eq, isNull, max, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import { customers } from '../../db/schema/index.ts';

export type CustomerRecord = typeof customers.$inferSelect;

function isOnRoute(businessId: string, routeId: string | null): SQL | undefined {
  return and(
    eq(customers.businessId, businessId),
    routeId === null ? isNull(customers.routeId) : eq(customers.routeId, routeId),
  );
}

/** In stop order. A null `routeId` lists the customers without a route. */
export function listRouteStops(
  { transaction, businessId }: ReadContext,
  routeId: string | null,
): Promise<Pick<CustomerRecord, 'id' | 'sequence'>[]> {
  return transaction
    .select({ id: customers.id, sequence: customers.sequence })
    .from(customers)
    .where(isOnRoute(businessId, routeId))
    .orderBy(customers.sequence, customers.id);
}

export async function listRouteCustomerIds(
  context: ReadContext,
  routeId: string,
): Promise<string[]> {
  return (await listRouteStops(context, routeId)).map((stop) => stop.id);
}

/** Returns 0 for a route without stops. */
export async function getLastSequence(
  { transaction, businessId }: ReadContext,
  routeId: string | null,
): Promise<number> {
  const [row] = await transaction
    .select({ sequence: max(customers.sequence) })
    .from(customers)
    .where(isOnRoute(businessId, routeId));
  return row?.sequence ?? 0;
}
