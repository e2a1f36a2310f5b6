import type { MemberWriteContext } from '../../db/contexts.ts';
import type { Payload } from '../../domain/payloads.ts';
import { requirePermission } from '../../http/authorization.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import { requireDateNotInFuture } from '../outbox/checks.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { recordDepositEntries } from './service.ts';

export async function applyDepositEntryItem(
  context: MemberWriteContext,
  entry: Payload<'depositEntry'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_payments');
  await requireCustomerInScope(context, entry.customerId);
  requireDateNotInFuture(context, entry.date);
  await recordDepositEntries(context, [entry]);
  return 'applied';
}
