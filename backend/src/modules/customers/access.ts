import { requireRow } from '../../db/businessRows.ts';
import type { MemberReadContext, MemberRecord, ReadContext } from '../../db/contexts.ts';
import { customers } from '../../db/schema/index.ts';
import { requirePermission } from '../../http/authorization.ts';
import { requireRouteAccess } from '../routes/access.ts';
import type { CustomerRecord } from './repository.ts';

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

export function requireMonthlyChargeAccess(member: MemberRecord): void {
  requirePermission(member, ['manage_payments', 'manage_billing']);
}
