import { version as getUuidVersion } from 'uuid';
import { z } from 'zod';
import type { Change } from './changes.ts';
import { groupBy } from './collections.ts';
import { lineCorrectionSchema } from './corrections.ts';
import type { Customer } from './customer.ts';
import { createPendingLine } from './deliveryLines.ts';
import { DELIVERY_LINE_STATUSES, MARK_SOURCES, SHIFTS, SKIP_REASONS } from './enums.ts';
import {
  dateField,
  extraQuantityField,
  idField,
  lineQuantityField,
  restrictedAmountField,
  timestampField,
} from './fields.ts';
import { HttpError } from './httpError.ts';
import { markSchema } from './markRanking.ts';
import { applyLineChange, getLineId, MAX_MARKS_PER_LINE, type MarkOrigin } from './marks.ts';
import { planFirstDelivery, type Product } from './product.ts';
import {
  addQuantities,
  MAX_LINE_QUANTITY,
  subtractQuantities,
  sumQuantities,
} from './quantities.ts';
import { resolveMarkPricePaise, type PriceHistory } from './repricing.ts';
import { countIssuedContainers, planContainerIssue } from './returnableTxn.ts';
import { planStockBalance } from './stockMovement.ts';
import { requireActive } from './subscription.ts';
import { requireDateNotInFuture, type RowLookup } from './writes.ts';

export const deliverySchema = z
  .object({
    id: idField,
    customerId: idField,
    productId: idField,
    subscriptionId: idField.nullable().describe('Null for a one-off order.'),
    date: dateField,
    shift: z.enum(SHIFTS),
    expectedQty: z.number(),
    extraQty: z.number(),
    requestedQty: z
      .number()
      .nullable()
      .describe('The total that a person set for this date. A schedule change keeps it.'),
    deliveredQty: z.number(),
    status: z.enum(DELIVERY_LINE_STATUSES),
    skipReason: z.enum(SKIP_REASONS).nullable(),
    unitPricePaise: restrictedAmountField,
    markSource: z.enum(MARK_SOURCES).nullable(),
    markedBy: idField.nullable(),
    markedAt: timestampField.nullable(),
    markId: idField.nullable().describe('The mark, or the quantity, that the line shows.'),
    marks: z
      .array(markSchema)
      .nullable()
      .describe('Every mark that stands on the line. Null if the fields above hold the only one.'),
    withdrawnMarkIds: z.array(idField).nullable(),
    corrections: z
      .array(lineCorrectionSchema)
      .nullable()
      .describe('Oldest first, or null. The status and quantities include them.'),
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.infer<typeof deliverySchema>;

const MAX_LINES_PER_STOP = 100;

const deliveryLinePayloadSchema = z
  .strictObject({
    id: idField.describe(
      'Ignored for a subscription line, whose id is derived from `subscriptionId` and `date`.',
    ),
    subscriptionId: idField.nullable().default(null),
    productId: idField.describe('A mark stores it, even if the schedule now has another product.'),
    shift: z.enum(SHIFTS).optional().describe('Read only for a mark or a new one-off order.'),
    status: z
      .enum(DELIVERY_LINE_STATUSES)
      .optional()
      .describe('Omitted for an extra or an order entered ahead, which is not a mark.'),
    expectedQty: lineQuantityField,
    extraQty: extraQuantityField.default(0),
    skipReason: z.enum(SKIP_REASONS).nullable().default(null),
    seenMarkId: idField.nullish().describe("The line's `markId` on the sender's phone."),
    withdrawnMarkIds: z
      .array(idField)
      .max(MAX_MARKS_PER_LINE + 1)
      .optional()
      .describe(
        "Read with `status: pending`. The nil UUID names the assumed mark. By default, the sender's earlier marks, or everyone's if they have none.",
      ),
  })
  .refine((line) => addQuantities(line.expectedQty, line.extraQty) >= 0, {
    path: ['extraQty'],
    error: 'NUMBER_NEGATIVE',
  })
  .refine((line) => addQuantities(line.expectedQty, line.extraQty) <= MAX_LINE_QUANTITY, {
    path: ['extraQty'],
    error: 'QUANTITY_TOO_LARGE',
  });
export type DeliveryLinePayload = z.output<typeof deliveryLinePayloadSchema>;

export const deliveryPayloadSchema = z.strictObject({
  customerId: idField,
  date: dateField,
  markId: idField
    .optional()
    .describe("Names the mark on each line. By default, the item's `clientId`."),
  markedAt: timestampField,
  markSource: z.enum(['manual', 'bulk']).default('manual'),
  lines: z.array(deliveryLinePayloadSchema).min(1).max(MAX_LINES_PER_STOP),
});
export type DeliveryPayload = z.output<typeof deliveryPayloadSchema>;

const DERIVED_ID_VERSION = 5;

/** An order must not take the id of a subscription line that is not generated yet. */
export function requireOrderId(id: string): void {
  if (getUuidVersion(id) === DERIVED_ID_VERSION) {
    throw new HttpError(409, 'ID_CONFLICT', `id ${id} is reserved for subscription lines`);
  }
}

export function isMark({ status }: DeliveryLinePayload): boolean {
  return status === 'delivered' || status === 'skipped';
}

export interface DeliveryRows extends PriceHistory {
  /** Every line that the payload names, apart from a new order. */
  linesById: ReadonlyMap<string, Delivery>;
  getStop: RowLookup<Pick<Customer, 'id' | 'active'>>;
  getProduct: RowLookup<Product>;
  /** True if the schedule has nothing due on the line. A phone marks only lines that are due. */
  isLineStopped?: (line: Delivery) => boolean;
}

export interface SentMark {
  /** The payload's `markId`, or its default. */
  markId: string;
  memberId: string;
  payload: DeliveryPayload;
}

export function getMarkOrigin({ markId, memberId, payload }: SentMark): MarkOrigin {
  const { markSource, markedAt } = payload;
  return { id: markId, markSource, markedAt, markedBy: memberId };
}

function createOrder(
  rows: DeliveryRows,
  { customerId, date }: DeliveryPayload,
  change: DeliveryLinePayload,
): Delivery {
  requireOrderId(change.id);
  const product = rows.getProduct(change.productId);
  if (!isMark(change)) requireActive(rows.getStop(customerId), product);
  return createPendingLine({ ...change, customerId, date, shift: change.shift ?? 'morning' });
}

function resolveLine(
  rows: DeliveryRows,
  payload: DeliveryPayload,
  change: DeliveryLinePayload,
): Delivery {
  const line =
    rows.linesById.get(getLineId(change, payload.date)) ?? createOrder(rows, payload, change);
  const isSameLine =
    line.customerId === payload.customerId &&
    line.date === payload.date &&
    line.subscriptionId === change.subscriptionId;
  if (!isSameLine) {
    const message = `no line ${line.id} has this customerId, date and subscriptionId`;
    throw new HttpError(404, 'NOT_FOUND', message);
  }
  // Throws for a product that the business does not have.
  if (change.productId !== line.productId) rows.getProduct(change.productId);
  return line;
}

/** Returns the lines that the payload changes, including those where another mark still wins. */
export function planLineChanges(rows: DeliveryRows, sent: SentMark, today: string): Delivery[] {
  const { payload } = sent;
  if (payload.lines.some(isMark)) requireDateNotInFuture({ today }, payload.date);
  const changedLinesById = new Map<string, Delivery>();
  for (const change of payload.lines) {
    const line = resolveLine(rows, payload, change);
    const isPlainOrder = !rows.linesById.has(line.id) && !change.status && change.extraQty === 0;
    const changedLine = isPlainOrder
      ? line
      : applyLineChange(line, change, getMarkOrigin(sent), {
          getPricePaise: (marked, markedAt) => resolveMarkPricePaise(rows, marked, markedAt),
          isStopped: rows.isLineStopped?.(line),
        });
    if (changedLine !== rows.linesById.get(line.id)) changedLinesById.set(line.id, changedLine);
  }
  return [...changedLinesById.values()];
}

/** The quantity of the delivery `id` changed from `previousQty` to `deliveredQty`. */
export type QuantityChange = Pick<
  Delivery,
  'id' | 'customerId' | 'productId' | 'date' | 'deliveredQty'
> & { previousQty: number };

/** A line whose product changed returns all of the earlier product. */
export function listQuantityChanges(
  previous: Delivery | undefined,
  line: Delivery,
): QuantityChange[] {
  const previousQty = previous?.deliveredQty ?? 0;
  if (!previous || previous.productId === line.productId) return [{ ...line, previousQty }];
  return [
    { ...previous, previousQty, deliveredQty: 0 },
    { ...line, previousQty: 0 },
  ];
}

function planStockEntries(product: Product, changes: readonly QuantityChange[]): Change[] {
  if (!product.tracksStock) return [];
  const entries = changes.map(({ id, date, previousQty, deliveredQty }) => ({
    deliveryId: id,
    productId: product.id,
    date,
    qty: subtractQuantities(previousQty, deliveredQty),
  }));
  return [
    ...entries.map((entry): Change => ({ kind: 'stockEntry', entry })),
    ...planStockBalance(product, sumQuantities(entries.map((entry) => entry.qty))),
  ];
}

function planContainerEntries(
  { returnableType: type }: Product,
  changes: readonly QuantityChange[],
): Change[] {
  if (type === 'none') return [];
  return changes.flatMap(({ id, customerId, date, previousQty, deliveredQty }) => {
    const issued = countIssuedContainers(deliveredQty) - countIssuedContainers(previousQty);
    return planContainerIssue({ deliveryId: id, customerId, date, type, issued });
  });
}

/** Posts each quantity difference to the product's stock and to the containers issued. */
export function planQuantityChanges(
  allChanges: readonly QuantityChange[],
  getProduct: RowLookup<Product>,
): Change[] {
  const changes = allChanges.filter((change) => change.deliveredQty !== change.previousQty);
  return [...groupBy(changes, (change) => getProduct(change.productId))].flatMap(
    ([product, productChanges]) => [
      ...planFirstDelivery(product, productChanges),
      ...planStockEntries(product, productChanges),
      ...planContainerEntries(product, productChanges),
    ],
  );
}
