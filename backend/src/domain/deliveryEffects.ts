import type { Change } from './changes.ts';
import { groupBy } from './collections.ts';
import type { Delivery } from './delivery.ts';
import { getReturnedCount } from './exchanges.ts';
import { planFirstDelivery, type Product } from './product.ts';
import { subtractQuantities, sumQuantities } from './quantities.ts';
import { countIssuedContainers, planContainerIssue } from './returnableTxn.ts';
import { planStockBalance } from './stockMovement.ts';
import type { RowLookup } from './writes.ts';

/** The quantity of the delivery `id` changed from `previousQty` to `deliveredQty`. */
export type QuantityChange = Pick<
  Delivery,
  'id' | 'customerId' | 'productId' | 'date' | 'deliveredQty'
> & {
  previousQty: number;
  /** The signed difference in the empties taken back. */
  returnedDifference: number;
};

export function changesQuantity({ deliveredQty, previousQty }: QuantityChange): boolean {
  return deliveredQty !== previousQty;
}

export function movesGoods(change: QuantityChange): boolean {
  return changesQuantity(change) || change.returnedDifference !== 0;
}

function createQuantityChange(
  { id, customerId, productId, date, deliveredQty }: Delivery,
  previousQty: number,
  returnedDifference: number,
): QuantityChange {
  return { id, customerId, productId, date, deliveredQty, previousQty, returnedDifference };
}

/** A line whose product changed returns all of the earlier product. */
export function listQuantityChanges(
  previous: Delivery | undefined,
  line: Delivery,
): QuantityChange[] {
  const previousQty = previous?.deliveredQty ?? 0;
  const previousCount = getReturnedCount(previous);
  const returnedCount = getReturnedCount(line);
  if (!previous || previous.productId === line.productId) {
    return [createQuantityChange(line, previousQty, returnedCount - previousCount)];
  }
  return [
    createQuantityChange({ ...previous, deliveredQty: 0 }, previousQty, -previousCount),
    createQuantityChange(line, 0, returnedCount),
  ];
}

function planStockEntries(product: Product, changes: readonly QuantityChange[]): Change[] {
  if (!product.tracksStock) return [];
  const entries = [...groupBy(changes, (change) => change.date)].map(([date, group]) => ({
    productId: product.id,
    date,
    qty: sumQuantities(
      group.map(({ previousQty, deliveredQty }) => subtractQuantities(previousQty, deliveredQty)),
    ),
  }));
  return [
    ...entries.map((entry): Change => ({ kind: 'stockEntry', entry })),
    ...planStockBalance(product, sumQuantities(entries.map((entry) => entry.qty))),
  ];
}

function planContainerEntries(
  { returnableType: type }: Product,
  changes: readonly QuantityChange[],
): Change[] {
  if (type === 'none') return [];
  return changes.flatMap(
    ({ id, customerId, date, previousQty, deliveredQty, returnedDifference: returned }) => {
      const issued = countIssuedContainers(deliveredQty) - countIssuedContainers(previousQty);
      return planContainerIssue({ deliveryId: id, customerId, date, type, issued, returned });
    },
  );
}

/** Posts each difference to the product's stock, and to the containers issued and returned. */
export function planQuantityChanges(
  allChanges: readonly QuantityChange[],
  getProduct: RowLookup<Product>,
): Change[] {
  const groups = groupBy(allChanges.filter(movesGoods), (change) => getProduct(change.productId));
  return [...groups].flatMap(([product, changes]) => {
    const stockChanges = changes.filter(changesQuantity);
    if (stockChanges.length === 0) return planContainerEntries(product, changes);
    return [
      ...planFirstDelivery(product, stockChanges),
      ...planStockEntries(product, stockChanges),
      ...planContainerEntries(product, changes),
    ];
  });
}
