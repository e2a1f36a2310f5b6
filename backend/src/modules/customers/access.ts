import { requireRow } from '../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../db/contexts.ts';
import { listSyncedRows } from '../../db/rowSource.ts';
import { customers, routes, subscriptions } from '../../db/schema/index.ts';
import { requireRouteAccess } from '../../domain/permissions.ts';
import type { SubscriptionRecord } from './scheduleRepository.ts';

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

export async function requireSubscriptionInScope(
  context: MemberReadContext,
  id: string,
): Promise<SubscriptionRecord> {
  const subscription = await requireRow(context, subscriptions, id);
  await requireCustomerInScope(context, subscription.customerId);
  return subscription;
}

export async function listRouteCustomerIds(
  context: ReadContext,
  routeId: string,
): Promise<string[]> {
  return (await listSyncedRows(context, 'customers', { routeId })).map((customer) => customer.id);
}
