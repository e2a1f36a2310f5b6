import { groupBy, sumBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { getMonth } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import type { PaymentMode, Shift } from '@domain/enums';
import { positiveLineQuantityField } from '@domain/fields';
import { getGstRatePercent } from '@domain/gst';
import { parseInput } from '@domain/httpError';
import { calculateLineAmountPaise } from '@domain/money';
import type { Product } from '@domain/product';
import { addQuantities, sumQuantities } from '@domain/quantities';
import { z } from 'zod';

import { listSalePayments, type SalePayment } from '../db/queries/doorSales';
import {
  buildLineInput,
  enqueueDeliveries,
  readCurrentLines,
  type LineInput,
} from './deliveryChanges';
import { enqueueWrite, type ServiceContext } from './serviceContext';
import { listLatestUndoTargets, listSoldLines } from './undoMarks';

export interface BasketItem {
  productId: string;
  quantity: number;
  /** A rate for this sale alone. */
  salePricePaise?: number;
}

export interface Basket {
  customerId: string;
  date: string;
  shift: Shift;
  items: readonly BasketItem[];
}

interface Sale extends Basket {
  /** The stop's own lines, which are handed over with the items. */
  pendingLines?: readonly Delivery[];
  /** Omitted for a sale on account. */
  payment?: { mode: PaymentMode; amountPaise: number; distinctFromIds?: string[] };
}

const itemSchema = z.object({ quantity: positiveLineQuantityField });

function buildOrderLines(context: ServiceContext, { items, shift }: Basket): LineInput[] {
  return items.map((item) => ({
    id: context.createUuid(),
    productId: item.productId,
    shift,
    expectedQty: parseInput(itemSchema, item).quantity,
    salePricePaise: item.salePricePaise,
  }));
}

/** Adds one pending one-off order for each item. */
export function orderBasket(context: ServiceContext, basket: Basket): Promise<void> {
  const { customerId, date } = basket;
  const lines = buildOrderLines(context, basket);
  return enqueueDeliveries(context, [{ customerId, date, markedAt: context.now, lines }], []);
}

/** Delivers the basket as one mark. The mark, the payment and the lines' `saleId` share one id. */
export async function sellBasket(context: ServiceContext, sale: Sale): Promise<void> {
  const { customerId, date, pendingLines = [], payment } = sale;
  const saleId = context.createUuid();
  const status = 'delivered' as const;
  const stopLines = await readCurrentLines(context.transaction, pendingLines);
  const lines = [
    ...stopLines.map((line) => buildLineInput(line, { status })),
    ...buildOrderLines(context, sale).map((line) => ({ ...line, status, saleId })),
  ];
  const input = { customerId, date, markId: saleId, markedAt: context.now, lines };
  await enqueueDeliveries(context, [input], stopLines);
  if (payment) {
    await enqueueWrite(context, 'payment', {
      ...payment,
      id: saleId,
      customerId,
      date: context.today,
    });
  }
}

/** Returns the payment of the sale that `undoStop` would withdraw, unless it is reversed. */
export async function findUndoPayment(
  context: ServiceContext,
  { lines }: { lines: readonly Delivery[] },
): Promise<SalePayment | undefined> {
  const { transaction, memberId } = context;
  const targets = listLatestUndoTargets(await readCurrentLines(transaction, lines), memberId);
  const [payment] = await listSalePayments(transaction, listSoldLines(targets), context);
  return payment;
}

export interface PricedItem {
  product: Product;
  quantity: number;
  pricePaise: number;
}

/**
 * Returns what the items add to the bill. A bill rounds each product and rate once, so the
 * quantity that is already unbilled can move the result by a paisa.
 */
export function calculateBasketPaise(
  { unbilledMonths }: Pick<Customer, 'unbilledMonths'>,
  date: string,
  items: readonly PricedItem[],
): number {
  const unbilledLines = unbilledMonths?.find(({ month }) => month === getMonth(date))?.lines ?? [];
  const groups = groupBy(items, ({ product, pricePaise }) => `${product.id}:${pricePaise}`);
  return sumBy([...groups.values()], (group) => {
    const [{ product, pricePaise }] = group;
    const unbilledQty =
      unbilledLines.find(
        (line) =>
          line.productId === product.id &&
          line.pricePaise === pricePaise &&
          line.gstRatePercent === getGstRatePercent(product, date),
      )?.qty ?? 0;
    const totalQty = addQuantities(unbilledQty, sumQuantities(group.map((item) => item.quantity)));
    return (
      calculateLineAmountPaise(totalQty, pricePaise) -
      calculateLineAmountPaise(unbilledQty, pricePaise)
    );
  });
}
