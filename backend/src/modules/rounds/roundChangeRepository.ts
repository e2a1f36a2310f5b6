import { and, eq, sql } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import { customers, deliveries, members, routes, users } from '../../db/schema/index.ts';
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

/** One row for each route of each active member. */
export function listRouteMembers({ transaction, businessId }: ReadContext): Promise<RouteMember[]> {
  return transaction
    .select({
      memberId: members.id,
      language: users.language,
      routeId: routes.id,
      routeName: routes.name,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .innerJoin(
      routes,
      and(eq(routes.businessId, businessId), sql`${routes.id} = any(${members.routeIds})`),
    )
    .where(and(eq(members.businessId, businessId), eq(members.status, 'active')));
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
