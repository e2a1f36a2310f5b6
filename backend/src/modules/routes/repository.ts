import { and, eq } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import { holidays } from '../../db/schema/index.ts';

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
