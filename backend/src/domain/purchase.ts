import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { createPatchEffect, createPutEffect, type Change } from './changes.ts';
import { dateField, idField, timestampField } from './fields.ts';
import { HttpError } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import type { Product } from './product.ts';
import { planMovementReversal, planStockMovement, type StockMovement } from './stockMovement.ts';
import {
  loadSuppliedProducts,
  supplyLinesField,
  type SupplierOrder,
  type SupplyLine,
} from './supplierOrder.ts';
import {
  createRowLookup,
  requireDateNotInFuture,
  type Author,
  type RowLookup,
  type WriteDefinition,
} from './writes.ts';

export const PURCHASE_TYPES = ['receipt', 'return'] as const;
export type PurchaseType = (typeof PURCHASE_TYPES)[number];

const purchaseFields = {
  id: idField,
  supplierId: idField,
  type: z.enum(PURCHASE_TYPES),
  date: dateField,
  lines: supplyLinesField.min(1),
};

export const purchaseSchema = z
  .object({
    ...purchaseFields,
    orderDate: dateField,
    isReversed: z.boolean(),
    createdAt: timestampField,
  })
  .meta({
    id: 'Purchase',
    description:
      'Goods received from a supplier, or returned. Their amount is derived from the costs on `date`.',
  });
export type Purchase = z.infer<typeof purchaseSchema>;

const purchasePayloadSchema = z.strictObject({
  ...purchaseFields,
  orderDate: dateField
    .optional()
    .describe('The `date` of the order that a receipt fulfils. Defaults to `date`.'),
  isReversed: z.boolean().default(false).describe('A reversal repeats the other fields.'),
});
type PurchasePayload = z.output<typeof purchasePayloadSchema>;

type OrderKey = Pick<SupplierOrder, 'supplierId' | 'date'>;

/** Includes the reversed ones. */
function listReceipts(purchases: readonly Purchase[], order: OrderKey): Purchase[] {
  return purchases.filter(
    ({ type, supplierId, orderDate }) =>
      type === 'receipt' && supplierId === order.supplierId && orderDate === order.date,
  );
}

/** Two phones that receive one order derive the same id, so the server stores it once. */
export function getNextReceiptId(purchases: readonly Purchase[], order: OrderKey): string {
  const index = listReceipts(purchases, order).length;
  return createUuidV5(`receipt:${order.date}:${index}`, order.supplierId);
}

export function listReceivedLines(purchases: readonly Purchase[], order: OrderKey): SupplyLine[] {
  return listReceipts(purchases, order).flatMap(({ isReversed, lines }) =>
    isReversed ? [] : lines,
  );
}

/** A receipt closes a line with any quantity, including 0. */
export function listOutstandingLines(
  purchases: readonly Purchase[],
  order: SupplierOrder,
): SupplyLine[] {
  const receivedIds = listReceivedLines(purchases, order).map((line) => line.productId);
  return order.lines.filter((line) => line.qty > 0 && !receivedIds.includes(line.productId));
}

/** Omits `date`, because two phones may receive one order on either side of midnight. */
function getContentKey({ supplierId, type, lines }: PurchasePayload): string {
  const lineKeys = lines
    .filter(({ qty }) => qty > 0)
    .map((line) => `${line.productId}:${line.qty}`);
  return [supplierId, type, ...lineKeys.sort()].join();
}

interface PurchaseRows {
  stored: Purchase | null;
  getProduct: RowLookup<Product>;
  /** Loaded only for a reversal. */
  movements: StockMovement[];
}

function planNewPurchase(
  getProduct: RowLookup<Product>,
  payload: PurchasePayload,
  author: Author,
): Change[] {
  const { id: sourceId, type, date, orderDate = date, isReversed } = payload;
  requireDateNotInFuture(author, date);
  const planLine = ({ productId, qty }: SupplyLine): Change[] => {
    const movement =
      type === 'receipt'
        ? ({ type: 'inward', qty } as const)
        : ({ type: 'returned', qty: -qty } as const);
    const id = createUuidV5(productId, sourceId);
    return planStockMovement(
      getProduct(productId),
      { ...movement, id, date, sourceId },
      author.now,
    );
  };
  return [
    createPutEffect('purchases', { ...payload, orderDate, createdAt: author.now.toISOString() }),
    ...(isReversed ? [] : payload.lines.flatMap(planLine)),
  ];
}

export const purchaseWrite = {
  payloadSchema: purchasePayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_stock'),
  async loadRows(source, payload) {
    const stored = await source.findRow('purchases', payload.id);
    return {
      stored,
      getProduct: createRowLookup('products', await loadSuppliedProducts(source, payload)),
      movements:
        stored && payload.isReversed
          ? await source.listRows('stockMovements', { date: stored.date, sourceId: stored.id })
          : [],
    };
  },
  planChanges({ stored, getProduct, movements }, payload, author) {
    // A phone also takes this branch to reverse a purchase that is older than those it holds.
    if (!stored) return planNewPurchase(getProduct, payload, author);
    if (getContentKey(stored) !== getContentKey(payload)) {
      throw new HttpError(409, 'ALREADY_RECEIVED', `purchase ${stored.id} has other lines`);
    }
    if (stored.isReversed || !payload.isReversed) return [];
    return [
      createPatchEffect('purchases', stored.id, { isReversed: true }),
      ...movements.flatMap((movement) =>
        planMovementReversal(getProduct(movement.productId), movement, author.now),
      ),
    ];
  },
} satisfies WriteDefinition<PurchasePayload, PurchaseRows>;
