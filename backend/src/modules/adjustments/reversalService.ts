import type { WriteContext } from '../../db/contexts.ts';
import { postDeliveryEffects } from '../deliveries/effectsService.ts';
import { postLedgerEntries } from '../ledger/service.ts';
import { findActiveAdjustments, markAdjustmentsReversed } from './repository.ts';

/**
 * Call this before changing delivery rows. An adjustment is a difference from the row as it was
 * locked, and outlives a void; once the row changes, that difference would count twice.
 */
export async function reverseDeliveryAdjustments(
  context: WriteContext,
  deliveryIds: readonly string[],
): Promise<void> {
  if (deliveryIds.length === 0) return;
  const adjustments = await findActiveAdjustments(context, deliveryIds);
  if (adjustments.length === 0) return;

  await markAdjustmentsReversed(
    context,
    adjustments.map((adjustment) => adjustment.id),
  );
  await postLedgerEntries(
    context,
    adjustments.map(({ id, customerId, amountPaise }) => ({
      customerId,
      date: context.today,
      reason: 'delivery_adjustment_reversal',
      amountPaise: -amountPaise,
      refId: id,
    })),
  );
  await postDeliveryEffects(
    context,
    adjustments.map(({ deliveryId, customerId, productId, date, previousQty, deliveredQty }) => ({
      id: deliveryId,
      customerId,
      productId,
      date,
      previousQty: deliveredQty,
      deliveredQty: previousQty,
    })),
  );
}
