import { and, eq, type SQL, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/bulk.ts';
import type { MemberReadContext } from '../../db/contexts.ts';
import { customers } from '../../db/schema/index.ts';
import { isRouteInScope } from '../../db/scope.ts';
import { buildSearchIndex, getCustomerSearchTexts } from '../../domain/search/searchIndex.ts';
import { filterItems, searchItems } from '../../domain/search/searchItems.ts';
import { toLatinDigits } from '../../domain/typedInput.ts';

export interface CustomerFilter {
  customerId?: string;
  customerIds?: readonly string[];
  /** Null selects the customers without a route. */
  routeId?: string | null;
}

/**
 * A condition on the unaliased `customers` table. It includes the member's scope.
 * The caller filters by business, on only one table of a join: two such filters on a business
 * without statistics are each estimated at one row, and then joined by a nested loop.
 */
export function matchesCustomerFilter(
  { member }: MemberReadContext,
  { customerId, customerIds, routeId }: CustomerFilter,
): SQL {
  const conditions = [isRouteInScope(member, sql`customers.route_id`)];
  if (customerId) conditions.push(sql`customers.id = ${customerId}`);
  if (routeId) conditions.push(sql`customers.route_id = ${routeId}`);
  if (routeId === null) conditions.push(sql`customers.route_id is null`);
  if (customerIds) conditions.push(isAnyOf(sql`customers.id`, customerIds));
  return sql.join(conditions, sql` and `);
}

/**
 * Returns the customers in the member's scope that match `search` strongly, or whose name or phone
 * number contains it. The callers' lists are not ranked, so weak matches are only a fallback.
 */
export async function searchCustomerIds(
  context: MemberReadContext,
  search: string,
): Promise<string[]> {
  const { id, name, phone, building, flat, addressLine, landmark } = customers;
  const containsSearch = sql<boolean | null>`strpos(lower(${name}), lower(${search})) > 0
    or strpos(${phone}, ${toLatinDigits(search)}) > 0`;
  const rows = await context.transaction
    .select({ id, name, phone, building, flat, addressLine, landmark, containsSearch })
    .from(customers)
    .where(and(eq(customers.businessId, context.businessId), matchesCustomerFilter(context, {})));
  const index = buildSearchIndex(rows, getCustomerSearchTexts);
  const matches = [...rows.filter((row) => row.containsSearch), ...filterItems(index, search)];
  return (matches.length > 0 ? matches : searchItems(index, search)).map((row) => row.id);
}
