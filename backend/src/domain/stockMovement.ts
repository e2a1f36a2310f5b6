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

export const stockMovementWrite = {
  payloadSchema: stockMovementPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_stock'),
  loadRows: (source, { productId }) => loadRow(source, 'products', productId),
  planChanges(product, movement, author) {
    if (!product.tracksStock) return 'superseded';
    requireDateNotInFuture(author, movement.date);
    return [
      createPutEffect('stockMovements', { ...movement, createdAt: author.now.toISOString() }),
      ...planStockBalance(product, movement.qty),
    ];
  },
} satisfies WriteDefinition<z.output<typeof stockMovementPayloadSchema>, Product>;
