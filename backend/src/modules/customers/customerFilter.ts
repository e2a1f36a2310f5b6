import { type SQL, sql } from 'drizzle-orm';

import type { MemberReadContext } from '../../db/contexts.ts';
import { isRouteInScope } from '../../db/scope.ts';
import { toLatinDigits } from '../../domain/typedInput.ts';

export interface CustomerFilter {
  customerId?: string;
  /** Null selects the customers without a route. */
  routeId?: string | null;
  /** Part of the name or phone number. */
  search?: string;
}

/**
 * A condition on the unaliased `customers` table. It includes the member's scope.
 * The caller filters by business, on only one table of a join: two such filters on a business
 * without statistics are each estimated at one row, and then joined by a nested loop.
 */
export function matchesCustomerFilter(
  { member }: MemberReadContext,
  { customerId, routeId, search }: CustomerFilter,
): SQL {
  const conditions = [isRouteInScope(member, sql`customers.route_id`)];
  if (customerId) conditions.push(sql`customers.id = ${customerId}`);
  if (routeId) conditions.push(sql`customers.route_id = ${routeId}`);
  if (routeId === null) conditions.push(sql`customers.route_id is null`);
  if (search) {
    conditions.push(sql`(strpos(lower(customers.name), lower(${search})) > 0
      or strpos(customers.phone, ${toLatinDigits(search)}) > 0)`);
  }
  return sql.join(conditions, sql` and `);
}
