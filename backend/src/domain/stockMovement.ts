import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { createIncrementEffect, createPutEffect, type Change } from './changes.ts';
import { STOCK_MOVEMENT_TYPES } from './enums.ts';
import {
  dateField,
  idField,
  noteField,
  signedStockQuantityField,
  timestampField,
} from './fields.ts';
import { HttpError } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import { isLowStock, type Product } from './product.ts';
import { addQuantities } from './quantities.ts';
import { loadRow, requireDateNotInFuture, type WriteDefinition } from './writes.ts';

export const stockMovementSchema = z
  .object({
    id: idField,
    productId: idField,
    type: z.enum(STOCK_MOVEMENT_TYPES),
    qty: z.number(),
    date: dateField,
    note: z.string().nullable(),
    sourceId: idField
      .nullable()
      .describe('The entry that posted this movement, or the movement that it reverses.'),
    createdAt: timestampField,
  })
  .meta({ id: 'StockMovement' });
export type StockMovement = z.infer<typeof stockMovementSchema>;

export const stockMovementPayloadSchema = z
  .strictObject({
    id: idField,
    productId: idField,
    type: z.enum(['inward', 'adjust']),
    qty: signedStockQuantityField,
    date: dateField,
    note: noteField.nullable().default(null),
  })
  .refine((movement) => (movement.type === 'inward' ? movement.qty > 0 : movement.qty !== 0), {
    path: ['qty'],
    error: 'NUMBER_NOT_POSITIVE',
  });

/** Adds the signed `quantity` to the product's balance, with an alert if it falls low. */
export function planStockBalance(product: Product, quantity: number): Change[] {
  const increment = createIncrementEffect('products', product.id, 'stockBalance', quantity);
  const changed = { ...product, stockBalance: addQuantities(product.stockBalance, quantity) };
  return quantity < 0 && isLowStock(changed)
    ? [increment, { kind: 'lowStock', product: changed }]
    : [increment];
}

/** Empty for a `qty` of 0, and for a product whose stock is not counted. */
export function planStockMovement(
  product: Product,
  movement: Omit<StockMovement, 'productId' | 'createdAt' | 'note'> & { note?: string | null },
  now: Date,
): Change[] {
  if (!product.tracksStock || movement.qty === 0) return [];
  const row = { note: null, ...movement, productId: product.id, createdAt: now.toISOString() };
  return [createPutEffect('stockMovements', row), ...planStockBalance(product, movement.qty)];
}

function getReversalId(movementId: string): string {
  return createUuidV5('reversal', movementId);
}

/** Posts the opposite quantity on the same date, even if the stock is no longer counted. */
export function planMovementReversal(
  product: Product,
  movement: StockMovement,
  now: Date,
): Change[] {
  const qty = -movement.qty;
  const fields = { id: getReversalId(movement.id), sourceId: movement.id, qty };
  return [
    createPutEffect('stockMovements', { ...movement, ...fields, createdAt: now.toISOString() }),
    ...planStockBalance(product, qty),
  ];
}

export function isManualMovement({
  type,
  sourceId,
}: Pick<StockMovement, 'type' | 'sourceId'>): boolean {
  return type !== 'delivered' && sourceId === null;
}

export const stockMovementWrite = {
  payloadSchema: stockMovementPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_stock'),
  loadRows: (source, { productId }) => loadRow(source, 'products', productId),
  planChanges(product, movement, author) {
    if (!product.tracksStock) return 'superseded';
    requireDateNotInFuture(author, movement.date);
    return planStockMovement(product, { ...movement, sourceId: null }, author.now);
  },
} satisfies WriteDefinition<z.output<typeof stockMovementPayloadSchema>, Product>;

const stockReversalPayloadSchema = z.strictObject({ movementId: idField });

export const stockReversalWrite = {
  payloadSchema: stockReversalPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_stock'),
  async loadRows(source, { movementId }) {
    const movement = await loadRow(source, 'stockMovements', movementId);
    return {
      movement,
      product: await loadRow(source, 'products', movement.productId),
      isReversed: (await source.findRow('stockMovements', getReversalId(movementId))) !== null,
    };
  },
  planChanges({ movement, product, isReversed }, { movementId }, { now }) {
    if (!isManualMovement(movement)) {
      throw new HttpError(
        400,
        'VALIDATION_FAILED',
        `movementId (${movementId}) is not a manual movement`,
      );
    }
    return isReversed ? [] : planMovementReversal(product, movement, now);
  },
} satisfies WriteDefinition<
  z.output<typeof stockReversalPayloadSchema>,
  { movement: StockMovement; product: Product; isReversed: boolean }
>;
