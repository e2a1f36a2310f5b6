import type { MemberWriteContext } from '../../db/contexts.ts';
import type { Payload } from '../../domain/payloads.ts';
import { listPaymentPermissions } from '../../domain/payments.ts';
import { requirePermission } from '../../http/authorization.ts';
import { requireCustomer } from '../customers/access.ts';
import { findAccessLoss, type ItemOutcome } from '../outbox/outcomes.ts';
import { createReviewItems } from '../reviews/intakeService.ts';
import { recordPayment } from './service.ts';

export async function applyPaymentItem(
  context: MemberWriteContext,
  payload: Payload<'payment'>,
): Promise<ItemOutcome> {
  const { member } = context;
  requirePermission(member, listPaymentPermissions(payload.mode));
  const customer = await requireCustomer(context, payload.customerId);
  const reason = findAccessLoss(member, customer.routeId);
  if (reason) {
    const change = { entity: 'payment', payload } as const;
    await createReviewItems(context, [{ memberId: member.id, reason, change }]);
    return reason;
  }
  await recordPayment(context, payload, member.id);
  return 'applied';
}
