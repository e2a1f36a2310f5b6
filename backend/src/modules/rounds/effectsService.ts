import type { BulkWrite } from '../../db/bulk.ts';
import { findRows } from '../../db/businessRows.ts';
import type { WriteContext } from '../../db/contexts.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { products } from '../../db/schema/index.ts';
import {
  movesGoods,
  planQuantityChanges,
  type QuantityChange,
} from '../../domain/deliveryEffects.ts';
import { planLedgerEntry } from '../../domain/ledgerEntry.ts';
import type { Product } from '../../domain/product.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { raiseLowStockAlerts } from '../catalogue/index.ts';
import { findActiveAdjustments, markAdjustmentsReversed } from './adjustmentRepository.ts';
import { refreshSettlements } from './settlementService.ts';

interface EffectOptions {
  /** The changes of the delivery rows, which share a statement with their effects. */
  writes?: readonly BulkWrite[];
  /** These are not read again. */
  currentProducts?: readonly Product[];
  /** As for `raiseLowStockAlerts`. */
  alertedProductIds?: readonly string[];
}

export async function postDeliveryEffects(
  context: WriteContext,
  quantityChanges: readonly QuantityChange[],
  { writes, currentProducts = [], alertedProductIds }: EffectOptions = {},
): Promise<void> {
  const missingIds = quantityChanges
    .filter(movesGoods)
    .map((change) => change.productId)
    .filter((id) => !currentProducts.some((product) => product.id === id));
  const getProduct = createRowLookup<Product>('products', [
    ...currentProducts,
    ...(await findRows(context, products, missingIds)),
  ]);
  const changes = planQuantityChanges(quantityChanges, getProduct);
  // An unchanged quantity can have a new price.
  const resyncedCustomerIds = quantityChanges
    .filter((change) => change.deliveredQty > 0 || change.previousQty > 0)
    .map((change) => change.customerId);
  await saveChanges(context, changes, {
    writes,
    resyncedCustomerIds: [...new Set(resyncedCustomerIds)],
  });
  await raiseLowStockAlerts(context, changes, alertedProductIds);
  await refreshSettlements(
    context,
    quantityChanges.map((change) => change.date),
  );
}

/**
 * Call this before changing delivery rows. An adjustment is a difference from the row as it was
 * locked; once the row changes, that difference would count twice.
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
  await saveChanges(
    context,
    adjustments.flatMap(({ id, customerId, amountPaise }) =>
      planLedgerEntry({
        customerId,
        date: context.today,
        reason: 'delivery_adjustment_reversal',
        amountPaise: -amountPaise,
        refId: id,
      }),
    ),
  );
  await postDeliveryEffects(
    context,
    adjustments.map((adjustment) => ({
      ...adjustment,
      id: adjustment.deliveryId,
      previousQty: adjustment.deliveredQty,
      deliveredQty: adjustment.previousQty,
      returnedDifference: adjustment.previousReturnedCount - (adjustment.returnedCount ?? 0),
    })),
  );
}
