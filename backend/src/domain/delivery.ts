import { version as getUuidVersion } from 'uuid';
import { z } from 'zod';
import { lineCorrectionSchema } from './corrections.ts';
import type { Customer } from './customer.ts';
import { createPendingLine } from './deliveryLines.ts';
import { DELIVERY_LINE_STATUSES, MARK_SOURCES, SHIFTS, SKIP_REASONS } from './enums.ts';
import {
  amountPaiseField,
  containerCountField,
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
import type { Product } from './product.ts';
import { addQuantities, MAX_LINE_QUANTITY } from './quantities.ts';
import { resolveMarkPricePaise, type PriceHistory } from './repricing.ts';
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
    returnedCount: z
      .int()
      .nullable()
      .describe('The empties taken back, or planned while pending. Null without an exchange.'),
    status: z.enum(DELIVERY_LINE_STATUSES),
    skipReason: z.enum(SKIP_REASONS).nullable(),
    unitPricePaise: restrictedAmountField,
    salePricePaise: restrictedAmountField.describe(
      'A rate for this order alone, which no repricing changes. Null without `view_billing`.',
    ),
    saleId: idField
      .nullable()
      .describe("Set on an order sold at the door. Also the id of the sale's mark and payment."),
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
    returnedCount: containerCountField
      .optional()
      .describe('The empties that a delivered mark takes back. By default, none.'),
    salePricePaise: amountPaiseField
      .optional()
      .describe('The rate of this one-off order. Needs `manage_catalogue`.'),
    saleId: idField.optional().describe('The sale at the door that created this one-off order.'),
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
  })
  .refine((line) => line.salePricePaise === undefined || line.subscriptionId === null, {
    path: ['salePricePaise'],
    error: 'AMOUNT_INVALID',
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

/** Such a payload also needs `manage_catalogue`. */
export function setsSalePrice({ lines }: DeliveryPayload): boolean {
  return lines.some((line) => line.salePricePaise !== undefined);
}

export interface DeliveryRows extends PriceHistory {
  /** Every line that the payload names, apart from a new order. */
  linesById: ReadonlyMap<string, Delivery>;
  getStop: RowLookup<Pick<Customer, 'id' | 'active'>>;
  getProduct: RowLookup<Product>;
  /** True if nothing is due on the line. A phone marks only lines that are due. */
  isLineStopped?: (line: Delivery) => boolean;
  /** True if the new order may have an inactive customer or product. On a phone, none may. */
  allowsInactive?: (order: Delivery) => boolean;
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
  const order = createPendingLine({
    ...change,
    customerId,
    date,
    shift: change.shift ?? 'morning',
  });
  // A quantity that was set at the door is kept, even if its order was refused.
  const isPlainOrder = !isMark(change) && change.extraQty === 0;
  if (isPlainOrder && !rows.allowsInactive?.(order))
    requireActive(rows.getStop(customerId), product);
  return rows.isLineStopped?.(order) ? { ...order, expectedQty: 0 } : order;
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

/** Also applies to a stored order, since a later item of the sale can be the first to be applied. */
function applySaleTerms(line: Delivery, change: DeliveryLinePayload): Delivery {
  if (line.subscriptionId !== null) return line;
  const saleId = line.saleId ?? change.saleId ?? null;
  const { salePricePaise = line.salePricePaise } = change;
  if (salePricePaise === line.salePricePaise) {
    return saleId === line.saleId ? line : { ...line, saleId };
  }
  const unitPricePaise = line.unitPricePaise === null ? null : salePricePaise;
  return { ...line, saleId, salePricePaise, unitPricePaise };
}

/** Returns the lines that the payload changes, including those where another mark still wins. */
export function planLineChanges(rows: DeliveryRows, sent: SentMark, today: string): Delivery[] {
  const { payload } = sent;
  if (payload.lines.some(isMark)) requireDateNotInFuture({ today }, payload.date);
  const changedLinesById = new Map<string, Delivery>();
  for (const change of payload.lines) {
    const line = applySaleTerms(resolveLine(rows, payload, change), change);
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
