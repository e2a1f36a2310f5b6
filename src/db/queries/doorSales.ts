import type { Delivery } from '@domain/delivery';
import type { Payment } from '@domain/payment';
import { hasPermission } from '@domain/permissions';
import { getEarliestRetainedDate } from '@domain/syncProtocol';

import type { Reader } from '../database';
import { getRow, selectRows, selectRowsByIds } from '../rows';
import type { PricedProducts } from './catalogue';
import { listPriceVersions } from './masterData';

/** Orders the products by the customer's last one-off order, then by how often anyone ordered them. */
export async function getBasketProducts(
  reader: Reader,
  customerId: string,
): Promise<PricedProducts> {
  const recentOrders = await reader.getAll<{ productId: string }>(
    `SELECT productId FROM deliveries WHERE subscriptionId IS NULL AND expectedQty > 0
      GROUP BY productId ORDER BY max(iif(customerId = ?, date, '')) DESC, count(*) DESC`,
    [customerId],
  );
  const ranksById = new Map(recentOrders.map(({ productId }, index) => [productId, index]));
  const getRank = (productId: string): number => ranksById.get(productId) ?? ranksById.size;
  const products = await selectRows(reader, 'products', 'ORDER BY name COLLATE NOCASE');
  return {
    products: products.sort((first, second) => getRank(first.id) - getRank(second.id)),
    priceVersions: await listPriceVersions(reader, [customerId]),
  };
}

/** `unknown` stands for a payment that this phone would not hold if it existed. */
export type SalePayment = Payment | 'unknown';

/** Returns the unreversed payments of the sales among `lines`. Each has the id of its sale. */
export async function listSalePayments(
  reader: Reader,
  lines: readonly Pick<Delivery, 'saleId' | 'date' | 'markedBy'>[],
  { memberId, today }: { memberId: string; today: string },
): Promise<SalePayment[]> {
  const saleIds = lines.flatMap((line) => line.saleId ?? []);
  const payments = await selectRowsByIds(reader, 'payments', saleIds);
  const seesAllPayments = hasPermission(await getRow(reader, 'members', memberId), 'view_billing');
  const hasUnknownPayment = lines
    .filter(({ saleId }) => saleId !== null && !payments.some(({ id }) => id === saleId))
    .some(
      ({ date, markedBy }) =>
        date < getEarliestRetainedDate(today) || !(seesAllPayments || markedBy === memberId),
    );
  const unreversedPayments = payments.filter((payment) => payment.reversalReason === null);
  return hasUnknownPayment ? [...unreversedPayments, 'unknown'] : unreversedPayments;
}
