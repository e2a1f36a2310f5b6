import { z } from 'zod';

import {
  CONTAINER_TYPES,
  DELIVERY_LINE_STATUSES,
  DEPOSIT_ENTRY_KINDS,
  LANGUAGES,
  PATTERNS,
  PAYMENT_MODES,
  RETURNABLE_TYPES,
  SHIFTS,
  SKIP_REASONS,
  UNITS,
} from './enums.ts';
import {
  addressField,
  amountPaiseField,
  containerCountField,
  customDatesField,
  dateField,
  extraQuantityField,
  gstinField,
  gstRatePercentField,
  hsnCodeField,
  idField,
  lineQuantityField,
  nameField,
  noteField,
  phoneField,
  positiveAmountPaiseField,
  positiveLineQuantityField,
  positiveStockQuantityField,
  shortTextField,
  signedAmountPaiseField,
  signedStockQuantityField,
  stockQuantityField,
  timestampField,
  weekdaysField,
} from './fields.ts';
import { addQuantities, MAX_LINE_QUANTITY } from './quantities.ts';

// The payload of each outbox entity. For an editable row, it carries `id` and only the changed
// fields; `newRows.ts` states which fields a new row needs.

const MAX_LINES_PER_STOP = 100;
const MAX_STOPS_PER_ROUTE = 20_000;

/** The business date on which the user acted, for an item that syncs later. Defaults to today. */
const actionDate = dateField.optional();

export const productPayloadSchema = z.object({
  id: idField,
  name: nameField.optional(),
  category: shortTextField.optional(),
  unit: z.enum(UNITS).optional(),
  packSize: positiveStockQuantityField.optional(),
  quantityStep: positiveLineQuantityField.optional(),
  returnableType: z.enum(RETURNABLE_TYPES).optional(),
  lowStockThreshold: stockQuantityField.optional(),
  tracksStock: z.boolean().optional(),
  hsnCode: hsnCodeField.nullish(),
  gstRatePercent: gstRatePercentField.optional(),
  active: z.boolean().optional(),
  /** Sets the list price from `actionDate`. */
  pricePaise: amountPaiseField.optional(),
  actionDate,
});

export const priceVersionPayloadSchema = z
  .object({
    productId: idField,
    customerId: idField.nullable().default(null),
    effectiveFrom: dateField,
    pricePaise: amountPaiseField.nullable().default(null),
    weekdayPricesPaise: z.array(amountPaiseField).length(7).nullable().default(null),
    movesCustomerPrices: z.boolean().default(false),
    isDeleted: z.boolean().default(false),
  })
  .refine((price) => price.isDeleted || price.customerId !== null || price.pricePaise !== null, {
    path: ['pricePaise'],
    error: 'REQUIRED',
  });

export const routePayloadSchema = z.object({
  id: idField,
  name: nameField.optional(),
  assigneeMemberId: idField.nullish(),
  assumeDelivered: z.boolean().optional(),
  isDeleted: z.boolean().optional(),
  actionDate,
});

export const stopOrderPayloadSchema = z.object({
  routeId: idField,
  customerIds: z.array(idField).max(MAX_STOPS_PER_ROUTE),
});

export const customerPayloadSchema = z.object({
  id: idField,
  name: nameField.optional(),
  phone: phoneField.nullish(),
  addressLine: addressField.optional(),
  landmark: shortTextField.nullish(),
  routeId: idField.nullish(),
  /** The preceding stop, or null for the first. Without it, a customer joins the route's end. */
  afterCustomerId: idField.nullish(),
  notes: noteField.nullish(),
  language: z.enum(LANGUAGES).nullish(),
  gstin: gstinField.nullish(),
  monthlyChargePaise: amountPaiseField.nullish(),
  active: z.boolean().optional(),
  // The three opening values apply only when the customer is new.
  openingBalancePaise: signedAmountPaiseField.optional(),
  depositPaise: amountPaiseField.optional(),
  openingContainers: z.partialRecord(z.enum(CONTAINER_TYPES), containerCountField).optional(),
  actionDate,
});

export const subscriptionPayloadSchema = z.object({
  id: idField,
  customerId: idField.optional(),
  productId: idField.optional(),
  quantity: positiveLineQuantityField.optional(),
  pattern: z.enum(PATTERNS).optional(),
  weekdays: weekdaysField.nullish(),
  customDates: customDatesField.nullish(),
  shift: z.enum(SHIFTS).optional(),
  startDate: dateField.optional(),
  endDate: dateField.nullish(),
  /** On a new subscription: ends this other one on the day before `startDate`. */
  replacesSubscriptionId: idField.optional(),
});

export const subscriptionVersionPayloadSchema = z.object({
  subscriptionId: idField,
  quantity: positiveLineQuantityField,
  effectiveFrom: dateField,
});

export const pausePayloadSchema = z.object({
  id: idField,
  subscriptionId: idField.optional(),
  fromDate: dateField.optional(),
  toDate: dateField.nullish(),
  isDeleted: z.boolean().optional(),
});

export const holidayPayloadSchema = z.object({
  id: idField,
  fromDate: dateField.optional(),
  toDate: dateField.optional(),
  routeId: idField.nullish(),
  productId: idField.nullish(),
  note: shortTextField.nullish(),
  isDeleted: z.boolean().optional(),
});

const deliveryLinePayloadSchema = z
  .object({
    /** Ignored for a subscription line, whose id is derived from `subscriptionId` and `date`. */
    id: idField,
    subscriptionId: idField.nullable().default(null),
    productId: idField,
    /** Read only for a one-off order. */
    shift: z.enum(SHIFTS).optional(),
    /** Omitted for an extra or an order entered ahead, which is not a mark. */
    status: z.enum(DELIVERY_LINE_STATUSES).optional(),
    expectedQty: lineQuantityField,
    extraQty: extraQuantityField.default(0),
    skipReason: z.enum(SKIP_REASONS).nullable().default(null),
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

export const deliveryPayloadSchema = z.object({
  customerId: idField,
  date: dateField,
  markedAt: timestampField,
  markSource: z.enum(['manual', 'bulk']).default('manual'),
  lines: z.array(deliveryLinePayloadSchema).min(1).max(MAX_LINES_PER_STOP),
});

export const paymentPayloadSchema = z.object({
  id: idField,
  customerId: idField,
  amountPaise: positiveAmountPaiseField,
  mode: z.enum(PAYMENT_MODES),
  date: dateField,
  reference: shortTextField.nullable().default(null),
});

export const returnableTxnPayloadSchema = z
  .object({
    id: idField,
    customerId: idField,
    type: z.enum(CONTAINER_TYPES),
    issued: containerCountField.default(0),
    returned: containerCountField.default(0),
    lost: containerCountField.default(0),
    /** The total debited to the ledger for the lost containers. */
    chargePaise: amountPaiseField.default(0),
    date: dateField,
  })
  .refine((txn) => txn.issued + txn.returned + txn.lost > 0, {
    path: ['returned'],
    error: 'NUMBER_NOT_POSITIVE',
  })
  .refine((txn) => txn.chargePaise === 0 || txn.lost > 0, {
    path: ['lost'],
    error: 'NUMBER_NOT_POSITIVE',
  });

export const depositEntryPayloadSchema = z.object({
  id: idField,
  customerId: idField,
  kind: z.enum(DEPOSIT_ENTRY_KINDS),
  amountPaise: positiveAmountPaiseField,
  date: dateField,
});

export const stockMovementPayloadSchema = z
  .object({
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

/** Adds the sender to the alert's `readBy`. */
export const alertPayloadSchema = z.object({ id: idField });

export const PAYLOAD_SCHEMAS = {
  product: productPayloadSchema,
  priceVersion: priceVersionPayloadSchema,
  route: routePayloadSchema,
  stopOrder: stopOrderPayloadSchema,
  customer: customerPayloadSchema,
  subscription: subscriptionPayloadSchema,
  subscriptionVersion: subscriptionVersionPayloadSchema,
  pause: pausePayloadSchema,
  holiday: holidayPayloadSchema,
  delivery: deliveryPayloadSchema,
  payment: paymentPayloadSchema,
  returnableTxn: returnableTxnPayloadSchema,
  depositEntry: depositEntryPayloadSchema,
  stockMovement: stockMovementPayloadSchema,
  alert: alertPayloadSchema,
};

export type OutboxEntity = keyof typeof PAYLOAD_SCHEMAS;
export type PayloadInput<Entity extends OutboxEntity> = z.input<(typeof PAYLOAD_SCHEMAS)[Entity]>;
export type Payload<Entity extends OutboxEntity> = z.output<(typeof PAYLOAD_SCHEMAS)[Entity]>;
