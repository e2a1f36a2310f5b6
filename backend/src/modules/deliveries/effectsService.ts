import { randomUUID } from 'node:crypto';
import { loadRowLookup } from '../../db/businessRows.ts';
import type { WriteContext } from '../../db/contexts.ts';
import { products } from '../../db/schema/index.ts';
import { countIssuedContainers } from '../../domain/containers.ts';
import type { ReturnableType } from '../../domain/enums.ts';
import { subtractQuantities } from '../../domain/quantities.ts';
import type { Delivery } from '../../domain/rows.ts';
import { postReturnableTxns, type NewReturnableTxn } from '../returnables/service.ts';
import { postStockMovements, type NewStockMovement } from '../stock/service.ts';

/** The quantity of the delivery `id` changed from `previousQty` to `deliveredQty`. */
export type QuantityChange = Pick<
  Delivery,
  'id' | 'customerId' | 'productId' | 'date' | 'deliveredQty'
> & { previousQty: number };

function buildStockMovement(change: QuantityChange): NewStockMovement {
  const { id: deliveryId, productId, date } = change;
  const qty = subtractQuantities(change.previousQty, change.deliveredQty);
  return { id: randomUUID(), deliveryId, productId, type: 'delivered', qty, date, note: null };
}

function buildReturnableTxns(change: QuantityChange, type: ReturnableType): NewReturnableTxn[] {
  const { id: deliveryId, customerId, date, deliveredQty, previousQty } = change;
  const issued = countIssuedContainers(deliveredQty) - countIssuedContainers(previousQty);
  if (type === 'none' || issued === 0) return [];
  return [{ id: randomUUID(), deliveryId, customerId, type, issued, returned: 0, lost: 0, date }];
}

/** Posts each quantity difference to the product's stock and to the containers issued. */
export async function postDeliveryEffects(
  context: WriteContext,
  allChanges: readonly QuantityChange[],
): Promise<void> {
  const changes = allChanges.filter((change) => change.deliveredQty !== change.previousQty);
  const productIds = changes.map((change) => change.productId);
  const getProduct = await loadRowLookup(context, products, productIds);
  await postStockMovements(context, changes.map(buildStockMovement), getProduct);
  await postReturnableTxns(
    context,
    changes.flatMap((change) =>
      buildReturnableTxns(change, getProduct(change.productId).returnableType),
    ),
  );
}
