import { and, eq } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import { holidays, routes } from '../../db/schema/index.ts';

export type RouteRecord = typeof routes.$inferSelect;

export async function listAssumeDeliveredRouteIds({
  transaction,
  businessId,
}: ReadContext): Promise<string[]> {
  const rows = await transaction
    .select({ id: routes.id })
    .from(routes)
    .where(and(eq(routes.businessId, businessId), eq(routes.assumeDelivered, true)));
  return rows.map((row) => row.id);
}

export async function listRouteHolidayIds(
  { transaction, businessId }: ReadContext,
  routeId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: holidays.id })
    .from(holidays)
    .where(and(eq(holidays.businessId, businessId), eq(holidays.routeId, routeId)));
  return rows.map((row) => row.id);
}
