import { addDays } from '@domain/dates';
import type { PlannedLine } from '@domain/deliveryLines';
import { getPlannedQuantity } from '@domain/marks';
import type { Product } from '@domain/product';
import { listReceivedLines, type Purchase } from '@domain/purchase';
import { sumQuantities } from '@domain/quantities';
import { calculateOrderQuantity, type SupplierOrder, type SupplyLine } from '@domain/supplierOrder';

export interface OrderLine {
  product: Product;
  neededQty: number;
  /** The stock that is expected when the rounds start. Never negative. */
  availableQty: number;
  suggestedQty: number;
}

export interface Demand {
  /** The lines of the order's date. */
  deliveries: readonly PlannedLine[];
  /** The lines from today until the order's date, which take stock first. */
  earlierDeliveries: readonly PlannedLine[];
  /** Ordered for those earlier dates, and not received yet. */
  incomingLines: readonly SupplyLine[];
}

export function sumProductQuantity(lines: readonly SupplyLine[], productId: string): number {
  return sumQuantities(lines.flatMap((line) => (line.productId === productId ? line.qty : [])));
}

function sumPendingQuantity(deliveries: readonly PlannedLine[], productId: string): number {
  return sumQuantities(
    deliveries
      .filter((line) => line.productId === productId && line.status === 'pending')
      .map(getPlannedQuantity),
  );
}

export function calculateOrderLine(product: Product, demand: Demand): OrderLine {
  const neededQty = sumPendingQuantity(demand.deliveries, product.id);
  const expectedBalance = sumQuantities([
    product.stockBalance,
    sumProductQuantity(demand.incomingLines, product.id),
    -sumPendingQuantity(demand.earlierDeliveries, product.id),
  ]);
  const availableQty = product.tracksStock ? Math.max(expectedBalance, 0) : 0;
  const suggestedQty = calculateOrderQuantity(neededQty, availableQty, product.packsPerCrate);
  return { product, neededQty, availableQty, suggestedQty };
}

export function listSuppliedProducts(products: readonly Product[], supplierId: string): Product[] {
  return products.filter((product) => product.active && product.supplierId === supplierId);
}

/**
 * Lists goods that may be `order`'s but were recorded for another date: its products, received
 * from the day before it onward, apart from the one receipt that closes each other order's line.
 */
export function listUnmatchedLines(
  { orders, purchases }: { orders: readonly SupplierOrder[]; purchases: readonly Purchase[] },
  order: SupplierOrder,
): SupplyLine[] {
  const { supplierId } = order;
  const sortedPurchases = [...purchases].sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  const dates = [...new Set(purchases.map(({ orderDate }) => orderDate))].filter(
    (date) => date !== order.date && date >= addDays(order.date, -1),
  );
  return order.lines.flatMap(({ productId }) => {
    const unmatchedLines = dates.flatMap((date) => {
      const otherOrder = orders.find((row) => row.supplierId === supplierId && row.date === date);
      const wasOrdered = sumProductQuantity(otherOrder?.lines ?? [], productId) > 0;
      return listReceivedLines(sortedPurchases, { supplierId, date })
        .filter((line) => line.productId === productId)
        .slice(wasOrdered ? 1 : 0);
    });
    const qty = sumProductQuantity(unmatchedLines, productId);
    return qty > 0 ? { productId, qty } : [];
  });
}
