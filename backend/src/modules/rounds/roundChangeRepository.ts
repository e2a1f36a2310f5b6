import { and, eq, sql } from 'drizzle-orm';
import { executeStatement, type CachedStatement } from '../../db/cachedStatements.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { customers, deliveries } from '../../db/schema/index.ts';
import type { Language } from '../../domain/enums.ts';
import type { LineFilter } from '../../domain/schedule.ts';
import { matchesLineFilter } from '../customers/index.ts';
import { isPendingLine } from './deliveryRepository.ts';

export interface RouteMember {
  memberId: string;
  language: Language;
  routeId: string;
  routeName: string;
}

const ROUTE_MEMBERS_STATEMENT: CachedStatement = {
  key: 'list route members',
  build: (bind) => sql`
    select members.id as "memberId", users.language, routes.id as "routeId", routes.name as "routeName"
    from members
    join users on users.id = members.user_id
    join routes on routes.business_id = members.business_id and routes.id = any(members.route_ids)
    where members.business_id = ${bind('businessId', 'uuid')} and members.status = 'active'`,
};

/** One row for each route of each active member. */
export function listRouteMembers({ transaction, businessId }: ReadContext): Promise<RouteMember[]> {
  return executeStatement(transaction, ROUTE_MEMBERS_STATEMENT, { businessId });
}

/** Hashes today's pending lines that match `filter`, by route id. */
export async function hashPendingLines(
  { transaction, businessId, today }: ReadContext,
  filter: LineFilter,
): Promise<Map<string | null, string>> {
  const { id, productId, shift, expectedQty, extraQty } = deliveries;
  const lineText = sql`concat_ws(':', ${id}, ${productId}, ${shift}, ${expectedQty} + ${extraQty})`;
  const rows = await transaction
    .select({
      routeId: customers.routeId,
      hash: sql<string>`md5(string_agg(${lineText}, ',' order by ${id}))`,
    })
    .from(deliveries)
    .innerJoin(
      customers,
      and(eq(customers.businessId, businessId), eq(customers.id, deliveries.customerId)),
    )
    .where(
      and(
        eq(deliveries.businessId, businessId),
        eq(deliveries.date, today),
        isPendingLine,
        matchesLineFilter(deliveries, filter),
      ),
    )
    .groupBy(customers.routeId);
  return new Map(rows.map(({ routeId, hash }) => [routeId, hash]));
}
