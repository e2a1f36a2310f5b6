import type { MemberWriteContext } from '../../db/contexts.ts';
import type { ReviewedChange } from '../../db/schema/index.ts';
import { canUndoPayment } from '../../domain/paymentReversal.ts';
import { requirePermission } from '../../domain/permissions.ts';
import { restoreFormerAccess, setReviewStatus } from '../rounds/index.ts';
import { listUnacceptedWrites } from './reviewRepository.ts';

/** The other reversals repeat their entry's fields, so they apply before or after it. */
function findReversedEntry({
  entity,
  payload,
}: ReviewedChange): { entity: string; id: string } | null {
  if (entity === 'paymentReversal') return { entity: 'payment', id: payload.paymentId };
  return entity === 'stockReversal' ? { entity: 'stockMovement', id: payload.movementId } : null;
}

/**
 * Returns true if `change` reverses an entry that its sender has in Needs review. The two cancel
 * out, so the item is closed as accepted and neither is booked.
 */
export async function cancelHeldEntry(
  context: MemberWriteContext,
  change: ReviewedChange,
  madeAt: Date,
): Promise<boolean> {
  const { member, now } = context;
  const entry = findReversedEntry(change);
  if (!entry) return false;
  const record = (await listUnacceptedWrites(context, [entry.id])).find(
    (held) => held.memberId === member.id && held.change.entity === entry.entity,
  );
  if (!record) return false;

  const arrival = { recordedBy: record.memberId, createdAt: record.createdAt.toISOString() };
  if (entry.entity === 'payment' && !canUndoPayment(arrival, member.id, now)) {
    // An Undo that was made in time and arrived late is reviewed beside its cash.
    if (canUndoPayment(arrival, member.id, madeAt)) return false;
    requirePermission(restoreFormerAccess(member), 'manage_payments');
  }
  await setReviewStatus(context, [record], 'accepted');
  return true;
}
