import { z } from 'zod';
import { createPatchEffect, createPutEffect, type Change } from './changes.ts';
import { getPriceVersionId } from './derivedIds.ts';
import { RETURNABLE_TYPES, UNITS } from './enums.ts';
import {
  actionDateField,
  amountPaiseField,
  gstRatePercentField,
  hsnCodeField,
  idField,
  nameField,
  positiveLineQuantityField,
  positiveStockQuantityField,
  shortTextField,
  stockQuantityField,
} from './fields.ts';
import { parseInput } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import { loadCommitments, planCancellation, type Commitments } from './subscription.ts';
import type { Author, WriteDefinition } from './writes.ts';

const editableFields = z.strictObject({
  name: nameField,
  category: shortTextField,
  unit: z.enum(UNITS),
  packSize: positiveStockQuantityField,
  quantityStep: positiveLineQuantityField,
  returnableType: z.enum(RETURNABLE_TYPES),
  lowStockThreshold: stockQuantityField,
  tracksStock: z.boolean(),
  hsnCode: hsnCodeField.nullable(),
  gstRatePercent: gstRatePercentField,
  active: z.boolean(),
});

export const productSchema = z
  .object({ id: idField, ...editableFields.shape, stockBalance: z.number() })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

export const PRODUCT_DEFAULTS = {
  category: '',
  packSize: 1,
  quantityStep: 1,
  returnableType: 'none',
  lowStockThreshold: 0,
  tracksStock: true,
  stockBalance: 0,
  hsnCode: null,
  gstRatePercent: 0,
  active: true,
} satisfies Partial<Product>;

export const productPayloadSchema = editableFields
  .partial()
  .extend({
    id: idField,
    pricePaise: amountPaiseField.optional().describe('Sets the list price from `actionDate`.'),
    actionDate: actionDateField,
  })
  .describe('The changed fields. A new product needs `name`, `unit` and `pricePaise`.');
type ProductPayload = z.output<typeof productPayloadSchema>;

export const newProductSchema = productPayloadSchema.required({
  name: true,
  unit: true,
  pricePaise: true,
});

export function isLowStock(
  product: Pick<Product, 'active' | 'tracksStock' | 'stockBalance' | 'lowStockThreshold'>,
): boolean {
  return product.active && product.tracksStock && product.stockBalance <= product.lowStockThreshold;
}

interface ProductRows {
  stored: Product | null;
  commitments: Commitments | null;
}

function planProduct(
  { stored, commitments }: ProductRows,
  payload: ProductPayload,
  { today }: Author,
): Change[] {
  const { id, pricePaise, actionDate = today, ...fields } = payload;
  const changes: Change[] = [];
  if (stored) {
    changes.push(createPatchEffect('products', id, fields));
  } else {
    const { name, unit } = parseInput(newProductSchema, payload);
    changes.push(createPutEffect('products', { ...PRODUCT_DEFAULTS, ...fields, id, name, unit }));
  }
  if (pricePaise !== undefined) {
    const key = { productId: id, customerId: null, effectiveFrom: actionDate };
    const price = { ...key, id: getPriceVersionId(key), pricePaise, weekdayPricesPaise: null };
    changes.push(createPutEffect('priceVersions', price));
  }
  return commitments ? [...changes, ...planCancellation(commitments, actionDate)] : changes;
}

export const productWrite = {
  payloadSchema: productPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_catalogue'),
  loadRows: async (source, { id, active }) => ({
    stored: await source.findRow('products', id),
    commitments: active === false ? await loadCommitments(source, { productId: id }) : null,
  }),
  planChanges: planProduct,
} satisfies WriteDefinition<ProductPayload, ProductRows>;
