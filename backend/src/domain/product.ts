import { z } from 'zod';
import { createPatchEffect, createPutEffect, planActivation, type Change } from './changes.ts';
import { loadCommitments, planCancellation, type Commitments } from './commitments.ts';
import { planCost } from './costVersion.ts';
import { getEarlierDate } from './dates.ts';
import { RETURNABLE_TYPES, UNITS } from './enums.ts';
import {
  actionDateField,
  amountPaiseField,
  containerCountField,
  dateField,
  gstRatePercentField,
  hsnCodeField,
  idField,
  nameField,
  positiveLineQuantityField,
  positiveStockQuantityField,
  shortTextField,
  stockQuantityField,
} from './fields.ts';
import { changeGstRate } from './gst.ts';
import { parseInput } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import { buildPriceIndex, findListVersion } from './prices.ts';
import {
  planPriceChange,
  priceVersionPayloadSchema,
  repricingFields,
  type PriceRows,
  type PriceVersion,
} from './priceVersion.ts';
import {
  loadReplacedRows,
  planReplacement,
  requireReplaceable,
  type ReplacedRows,
} from './productReplacement.ts';
import {
  changesPackaging,
  createInUseError,
  hasHistory,
  loadDeletionRows,
  planDeletion,
  type DeletionRows,
} from './productUse.ts';
import { getPackRatio } from './quantities.ts';
import {
  loadRow,
  type Author,
  type RowSource,
  type WriteDefinition,
  type WritePlan,
} from './writes.ts';

/** The colours in which dairies print their pouches. */
export const PRODUCT_COLORS = [
  'blue',
  'green',
  'orange',
  'yellow',
  'red',
  'pink',
  'purple',
  'white',
] as const;
export type ProductColor = (typeof PRODUCT_COLORS)[number];

export const productFieldsSchema = z.object({
  name: nameField,
  category: shortTextField,
  unit: z.enum(UNITS),
  packSize: positiveStockQuantityField,
  quantityStep: positiveLineQuantityField,
  returnableType: z.enum(RETURNABLE_TYPES),
  exchangesContainers: z
    .boolean()
    .describe('A delivery takes back as many containers as it gives, up to the number held.'),
  color: z.enum(PRODUCT_COLORS).nullable(),
  lowStockThreshold: stockQuantityField.nullable().describe('Null raises no alert.'),
  tracksStock: z.boolean(),
  supplierId: idField
    .nullable()
    .describe('Who gets the next order. Earlier purchases keep their own.'),
  packsPerCrate: containerCountField.min(1, 'NUMBER_NOT_POSITIVE').nullable(),
  hsnCode: hsnCodeField.nullable(),
  gstRatePercent: gstRatePercentField,
  active: z.boolean(),
});

export const productSchema = z
  .object({
    id: idField,
    ...productFieldsSchema.shape,
    stockBalance: z.number(),
    earlierGstRates: z
      .array(z.object({ beforeDate: dateField, gstRatePercent: gstRatePercentField }))
      .describe('Oldest first. `gstRatePercent` applies from the last `beforeDate`.'),
    exchangesFromDate: dateField
      .nullable()
      .describe(
        'The date on which `exchangesContainers` was last turned on. Null means since creation.',
      ),
    firstDeliveryDate: dateField.nullable().describe('The earliest date ever marked delivered.'),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

export const PRODUCT_DEFAULTS = {
  category: '',
  packSize: 1,
  quantityStep: 1,
  returnableType: 'none',
  exchangesContainers: false,
  exchangesFromDate: null,
  color: null,
  lowStockThreshold: null,
  tracksStock: true,
  supplierId: null,
  packsPerCrate: null,
  stockBalance: 0,
  hsnCode: null,
  gstRatePercent: 0,
  earlierGstRates: [],
  firstDeliveryDate: null,
  active: true,
} satisfies Partial<Product>;

export const productPayloadSchema = productFieldsSchema
  .partial()
  .extend({
    id: idField,
    pricePaise: amountPaiseField.optional().describe('Sets the list price.'),
    priceEffectiveFrom: dateField.optional().describe('Defaults to `actionDate`.'),
    ...repricingFields,
    costPaise: amountPaiseField.optional().describe('Sets the cost. Needs `manage_accounts`.'),
    costEffectiveFrom: dateField.optional().describe('Defaults to `actionDate`.'),
    gstEffectiveFrom: dateField
      .optional()
      .describe('The first delivery date of a changed `gstRatePercent`. Defaults to `actionDate`.'),
    correctsPackaging: z
      .boolean()
      .optional()
      .describe(
        "Lets a used product's `unit`, `packSize` or `returnableType` change, for past dates too.",
      ),
    replaces: z
      .strictObject({
        productId: idField,
        fromDate: dateField,
        scalesQuantities: z
          .boolean()
          .optional()
          .describe('Turns 1 L into 2 × 500 ml. Ignored unless one pack size divides the other.'),
      })
      .optional()
      .describe(
        "On a new product: takes over this one's subscriptions, orders, holidays and prices. Prices are scaled to `pricePaise`.",
      ),
    isDeleted: z.boolean().optional().describe('Only for a product that was never used.'),
    actionDate: actionDateField,
  })
  .strict()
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
  const { active, tracksStock, stockBalance, lowStockThreshold } = product;
  return active && tracksStock && lowStockThreshold !== null && stockBalance <= lowStockThreshold;
}

/** `deliveries` are those whose quantity changed, at least one. */
export function planFirstDelivery(
  product: Product,
  deliveries: readonly { date: string }[],
): Change[] {
  const firstDeliveryDate = deliveries.map(({ date }) => date).reduce(getEarlierDate);
  const isRecorded =
    product.firstDeliveryDate !== null && product.firstDeliveryDate <= firstDeliveryDate;
  return isRecorded ? [] : [createPatchEffect('products', product.id, { firstDeliveryDate })];
}

interface UpdateRows {
  stored: Product;
  versions: PriceVersion[];
  /** Loaded only for a write that depends on them. */
  commitments: Commitments | null;
}

type ProductRows =
  | { action: 'none' }
  | { action: 'create'; replaced: ReplacedRows | null }
  | ({ action: 'update' } & UpdateRows)
  | ({ action: 'delete' } & DeletionRows);

async function loadProductRows(source: RowSource, payload: ProductPayload): Promise<ProductRows> {
  const { id: productId, replaces, isDeleted, pricePaise } = payload;
  if (payload.supplierId) await loadRow(source, 'suppliers', payload.supplierId);
  const stored = await source.findRow('products', productId);
  if (!stored) {
    if (isDeleted || (await source.wasDeleted('products', productId))) return { action: 'none' };
    const replaced = replaces ? await loadReplacedRows(source, replaces.productId) : null;
    return { action: 'create', replaced };
  }
  if (isDeleted) return { action: 'delete', ...(await loadDeletionRows(source, stored)) };
  const needsCommitments = payload.active === false || changesPackaging(stored, payload);
  return {
    action: 'update',
    stored,
    versions: pricePaise === undefined ? [] : await source.listRows('priceVersions', { productId }),
    commitments: needsCommitments ? await loadCommitments(source, { productId }) : null,
  };
}

function planListPrice(rows: PriceRows, payload: ProductPayload, author: Author): Change[] {
  const { id: productId, pricePaise, enteredAt, updatesDeliveries } = payload;
  if (pricePaise === undefined) return [];
  const effectiveFrom = payload.priceEffectiveFrom ?? payload.actionDate ?? author.today;
  const { monthlyPricePaise } =
    findListVersion(buildPriceIndex(rows.versions), productId, effectiveFrom) ?? {};
  const price = {
    productId,
    effectiveFrom,
    pricePaise,
    monthlyPricePaise,
    enteredAt,
    updatesDeliveries,
  };
  return planPriceChange(rows, parseInput(priceVersionPayloadSchema, price), author).changes;
}

function planCreation(
  replaced: ReplacedRows | null,
  payload: ProductPayload,
  author: Author,
): Change[] {
  const { id, pricePaise, replaces } = parseInput(newProductSchema, payload);
  const fields = productFieldsSchema.parse({ ...PRODUCT_DEFAULTS, ...payload });
  const product = { ...PRODUCT_DEFAULTS, ...fields, id };
  if (replaced) requireReplaceable(replaced, product);
  const packRatio =
    (replaced && replaces?.scalesQuantities && getPackRatio(replaced.product, product)) || 1;
  return [
    createPutEffect('products', product),
    ...(replaced && replaces
      ? planReplacement(
          replaced,
          { ...replaces, productId: id, pricePaise, packRatio },
          author.today,
        )
      : planListPrice({ product, versions: [] }, payload, author)),
  ];
}

function planUpdate(
  { stored, versions, commitments }: UpdateRows,
  payload: ProductPayload,
  author: Author,
): Change[] {
  const { id, actionDate = author.today, gstEffectiveFrom = actionDate } = payload;
  const { gstRatePercent, ...fields } = productFieldsSchema.partial().parse(payload);
  const altersHistory =
    commitments &&
    changesPackaging(stored, fields) &&
    hasHistory(stored, commitments, author.today);
  if (altersHistory && !payload.correctsPackaging) {
    throw createInUseError(id, 'send correctsPackaging, or a new product with replaces');
  }
  // A payload that only repeats the latest rate must not move its start.
  const keepsGstRates =
    gstRatePercent === undefined ||
    (gstRatePercent === stored.gstRatePercent && !payload.gstEffectiveFrom);
  const gstRates = keepsGstRates ? {} : changeGstRate(stored, gstRatePercent, gstEffectiveFrom);
  const startsExchange = fields.exchangesContainers && !stored.exchangesContainers;
  const exchange = startsExchange ? { exchangesFromDate: actionDate } : {};
  return [
    createPatchEffect('products', id, { ...fields, ...gstRates, ...exchange }),
    ...planListPrice({ product: stored, versions }, payload, author),
    ...planActivation('products', payload, actionDate),
    ...(commitments && fields.active === false ? planCancellation(commitments, actionDate) : []),
  ];
}

function planProduct(rows: ProductRows, payload: ProductPayload, author: Author): WritePlan {
  const { id: productId, costPaise, actionDate = author.today } = payload;
  if (rows.action === 'none') return 'superseded';
  if (rows.action === 'delete') return planDeletion(productId, rows);
  const effectiveFrom = payload.costEffectiveFrom ?? actionDate;
  const cost = costPaise === undefined ? [] : [planCost({ productId, effectiveFrom, costPaise })];
  if (rows.action === 'create') return [...planCreation(rows.replaced, payload, author), ...cost];
  return [...planUpdate(rows, payload, author), ...cost];
}

export const productWrite = {
  payloadSchema: productPayloadSchema,
  authorize(member, { costPaise }) {
    requirePermission(member, 'manage_catalogue');
    if (costPaise !== undefined) requirePermission(member, 'manage_accounts');
  },
  loadRows: loadProductRows,
  planChanges: planProduct,
} satisfies WriteDefinition<ProductPayload, ProductRows>;
