import { and, eq, lt } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { businesses, customers, routes } from '../../db/schema/index.ts';

/** Lists the businesses whose deliveries for `date` do not exist yet. */
export async function listUngeneratedBusinessIds(
  database: Queryable,
  date: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: businesses.id })
    .from(businesses)
    .where(lt(businesses.generatedThroughDate, date))
    .orderBy(businesses.createdAt);
  return rows.map((row) => row.id);
}

export async function listAssumeDeliveredCustomerIds({
  transaction,
  businessId,
}: ReadContext): Promise<string[]> {
  const rows = await transaction
    .select({ id: customers.id })
    .from(routes)
    .innerJoin(customers, eq(customers.routeId, routes.id))
    .where(and(eq(routes.businessId, businessId), eq(routes.assumeDelivered, true)));
  return rows.map((row) => row.id);
}
