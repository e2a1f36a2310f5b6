import { requireRow } from '../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../db/contexts.ts';
import { customers, routes } from '../../db/schema/index.ts';
import { requireRouteAccess } from '../../domain/permissions.ts';

/** For a `routeId` that a client sent: also checks that it belongs to the business. */
export async function requireRouteInScope(
  context: MemberReadContext,
  routeId: string | null,
): Promise<void> {
  if (routeId) await requireRow(context, routes, routeId);
  requireRouteAccess(context.member, routeId);
}

export type CustomerRecord = typeof customers.$inferSelect;

export function requireCustomer(context: ReadContext, id: string): Promise<CustomerRecord> {
  return requireRow(context, customers, id);
}

export async function requireCustomerInScope(
  context: MemberReadContext,
  id: string,
): Promise<CustomerRecord> {
  const customer = await requireCustomer(context, id);
  requireRouteAccess(context.member, customer.routeId);
  return customer;
}
