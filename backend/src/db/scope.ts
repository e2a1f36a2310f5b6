import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { hasPermission } from '../domain/permissions.ts';
import { isAnyOf } from './bulk.ts';
import type { Viewer } from './contexts.ts';

/** True for rows on the member's routes. Rows without a route need `view_all_routes`. */
export function isRouteInScope(member: Viewer, routeIdColumn: SQLWrapper): SQL {
  if (hasPermission(member, 'view_all_routes')) return sql`true`;
  return isAnyOf(routeIdColumn, member.routeIds);
}

/** True for rows of customers on the member's routes. The caller still filters by business. */
export function isCustomerInScope(member: Viewer, customerIdColumn: SQLWrapper): SQL {
  if (hasPermission(member, 'view_all_routes')) return sql`true`;
  if (member.readsFewRows) {
    return isRouteInScope(
      member,
      sql`(select scoped.route_id from customers as scoped where scoped.id = ${customerIdColumn})`,
    );
  }
  // ARRAY evaluates the subquery once. With IN, PostgreSQL picks a nested loop for a business that
  // its statistics do not cover yet.
  return sql`${customerIdColumn} = any(array(
    select scoped.id from customers as scoped
    where scoped.business_id = ${member.businessId}
      and ${isRouteInScope(member, sql`scoped.route_id`)}))`;
}
