import { requireRow } from '../../db/businessRows.ts';
import type { MemberReadContext, MemberRecord } from '../../db/contexts.ts';
import { routes } from '../../db/schema/index.ts';
import { canAccessRoute } from '../../domain/permissions.ts';
import { HttpError } from '../../http/httpError.ts';

/** A null `routeId` needs `view_all_routes`. */
export function requireRouteAccess(member: MemberRecord, routeId: string | null): void {
  if (canAccessRoute(member, routeId)) return;
  throw new HttpError(403, 'ROUTE_NOT_ASSIGNED', `route is not assigned to member ${member.id}`);
}

/** For a `routeId` that a client sent: also checks that it belongs to the business. */
export async function requireRouteInScope(
  context: MemberReadContext,
  routeId: string | null,
): Promise<void> {
  if (routeId) await requireRow(context, routes, routeId);
  requireRouteAccess(context.member, routeId);
}
