import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { createPutEffect } from './changes.ts';
import { dateField, idField, stockQuantityField } from './fields.ts';
import { requirePermission } from './permissions.ts';
import type { Product } from './product.ts';
import { toThousandths } from './quantities.ts';
import { loadRow, type RowSource, type WriteDefinition } from './writes.ts';

const MAX_SUPPLY_LINE_COUNT = 200;

export const supplyLinesField = z
  .array(z.strictObject({ productId: idField, qty: stockQuantityField.describe('In packs.') }))
  .max(MAX_SUPPLY_LINE_COUNT)
  .refine(
    (lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
    'productId is repeated',
  );
export type SupplyLine = z.infer<typeof supplyLinesField>[number];

const orderFields = {
  supplierId: idField,
  date: dateField.describe('The date of the rounds that the goods are for.'),
  lines: supplyLinesField,
};

export const supplierOrderSchema = z
  .object({ id: idField, ...orderFields })
  .meta({ id: 'SupplierOrder' });
export type SupplierOrder = z.infer<typeof supplierOrderSchema>;

const supplierOrderPayloadSchema = z
  .strictObject(orderFields)
  .describe('Replaces the order that has the same `supplierId` and `date`. No `lines` cancels it.');

/** Rounds the shortfall up to whole crates, or packs. A negative `stockQty` counts as none. */
export function calculateOrderQuantity(
  neededQty: number,
  stockQty: number,
  packsPerCrate: number | null,
): number {
  const multiple = packsPerCrate ?? 1;
  const shortfall = toThousandths(neededQty) - toThousandths(Math.max(stockQty, 0));
  return Math.ceil(Math.max(shortfall, 0) / toThousandths(multiple)) * multiple;
}

/** Throws 404 NOT_FOUND unless the supplier and every line's product exist. */
export async function loadSuppliedProducts(
  source: RowSource,
  { supplierId, lines }: Pick<SupplierOrder, 'supplierId' | 'lines'>,
): Promise<Product[]> {
  await loadRow(source, 'suppliers', supplierId);
  const products: Product[] = [];
  for (const { productId } of lines) products.push(await loadRow(source, 'products', productId));
  return products;
}

export const supplierOrderWrite = {
  payloadSchema: supplierOrderPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_stock'),
  loadRows: loadSuppliedProducts,
  planChanges(_products, order) {
    const id = createUuidV5(`order:${order.date}`, order.supplierId);
    return [createPutEffect('supplierOrders', { ...order, id })];
  },
} satisfies WriteDefinition<z.output<typeof supplierOrderPayloadSchema>>;
