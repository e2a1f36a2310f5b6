import type { Payment } from '@domain/payment';

import type { Reader } from '../database';
import { selectRows, selectRowsByIds } from '../rows';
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

/** A sale's payment has the id of the sale. Omits those that are reversed. */
export async function listSalePayments(
  reader: Reader,
  saleIds: readonly string[],
): Promise<Payment[]> {
  const payments = await selectRowsByIds(reader, 'payments', saleIds);
  return payments.filter((payment) => payment.reversalReason === null);
}
