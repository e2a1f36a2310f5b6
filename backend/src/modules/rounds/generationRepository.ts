import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { listSyncedRows } from '../../db/rowSource.ts';
import { businesses, customers } from '../../db/schema/index.ts';
import { isAssumedOn, type Route } from '../../domain/route.ts';
import { getEarliestRetainedDate } from '../../domain/syncProtocol.ts';
import { selectRouteIdOn } from '../customers/index.ts';

/** Lists the businesses whose deliveries for `date` do not exist yet, except dormant ones. */
export async function listUngeneratedBusinessIds(
  database: Queryable,
  date: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: businesses.id })
    .from(businesses)
    .where(and(lt(businesses.generatedThroughDate, date), isNull(businesses.dormantSinceDate)))
    .orderBy(businesses.createdAt);
  return rows.map((row) => row.id);
}

/** Lists the routes that have, or have had, `assumeDelivered`. */
export async function listAssumedRoutes(context: ReadContext): Promise<Route[]> {
  const routes = await listSyncedRows(context, 'routes');
  return routes.filter((route) => route.assumeDeliveredVersions.length > 0);
}

export async function listAssumedCustomerIds(
  context: ReadContext,
  date: string,
): Promise<string[]> {
  const routes = (await listAssumedRoutes(context)).filter((route) => isAssumedOn(route, date));
  if (routes.length === 0) return [];
  const routeIds = routes.map((route) => route.id);
  const rows = await context.transaction
    .select({ id: customers.id })
    .from(customers)
    .where(
      and(
        eq(customers.businessId, context.businessId),
        isAnyOf(selectRouteIdOn(sql`${date}::date`), routeIds),
      ),
    );
  return rows.map((row) => row.id);
}

/** Removes the lines that phones no longer retain from the sync index. */
export async function clearExpiredSyncVersions({
  transaction,
  businessId,
  today,
}: WriteContext): Promise<void> {
  // IS TRUE rules out the date index, which holds the business's whole history.
  await transaction.execute(sql`
    update deliveries set sync_version = null
    where business_id = ${businessId} and sync_version is not null
      and (date < ${getEarliestRetainedDate(today)}) is true`);
}
