import { z } from 'zod';

import {
  CONTAINER_TYPES,
  DELIVERY_LINE_STATUSES,
  LANGUAGES,
  MARK_SOURCES,
  MEMBER_STATUSES,
  PATTERNS,
  PAYMENT_MODES,
  RETURNABLE_TYPES,
  ROLES,
  SHIFTS,
  SKIP_REASONS,
  STOCK_MOVEMENT_TYPES,
  UNITS,
} from './enums.ts';
import { PERMISSIONS } from './permissions.ts';

// The rows that `GET /sync` returns and the phone stores.

const id = z.uuid();
const date = z.string().meta({ format: 'date' });
const timestamp = z.string().meta({ format: 'date-time' });
const restrictedAmountPaise = z.int().nullable().describe('Null without `view_billing`.');

export const businessSchema = z
  .object({
    id,
    name: z.string(),
    language: z.enum(LANGUAGES),
    gstin: z.string().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    upiId: z.string().nullable(),
    invoicePrefix: z.string(),
    monthlyChargePaise: restrictedAmountPaise,
  })
  .meta({ id: 'Business' });
export type Business = z.infer<typeof businessSchema>;

export const memberSchema = z
  .object({
    id,
    businessId: id,
    name: z.string().nullable(),
    phone: z.string(),
    role: z.enum(ROLES),
    perms: z.array(z.enum(PERMISSIONS)),
    routeIds: z.array(id),
    status: z.enum(MEMBER_STATUSES),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const routeSchema = z
  .object({ id, name: z.string(), assigneeMemberId: id.nullable(), assumeDelivered: z.boolean() })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;

export const productSchema = z
  .object({
    id,
    name: z.string(),
    category: z.string(),
    unit: z.enum(UNITS),
    packSize: z.number(),
    quantityStep: z.number(),
    returnableType: z.enum(RETURNABLE_TYPES),
    lowStockThreshold: z.number(),
    tracksStock: z.boolean(),
    stockBalance: z.number(),
    hsnCode: z.string().nullable(),
    gstRatePercent: z.number(),
    active: z.boolean(),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

export const priceVersionSchema = z
  .object({
    id,
    productId: id,
    customerId: id.nullable().describe('Null for the list price.'),
    effectiveFrom: date,
    pricePaise: z.int().nullable().describe("Null ends a customer's own price."),
    weekdayPricesPaise: z.array(z.int()).nullable().describe('Seven prices, Sunday first.'),
  })
  .meta({ id: 'PriceVersion' });
export type PriceVersion = z.infer<typeof priceVersionSchema>;

export const customerSchema = z
  .object({
    id,
    name: z.string(),
    phone: z.string().nullable(),
    addressLine: z.string(),
    landmark: z.string().nullable(),
    routeId: id.nullable(),
    routeJoinedDate: date.nullable().describe('Null until the customer first changes route.'),
    sequence: z.int(),
    notes: z.string().nullable(),
    language: z.enum(LANGUAGES).nullable(),
    gstin: z.string().nullable(),
    monthlyChargePaise: z.int().nullable().describe("Null uses the business's default."),
    active: z.boolean(),
    balancePaise: restrictedAmountPaise,
    depositPaise: restrictedAmountPaise,
    bottleCount: z.int(),
    canCount: z.int(),
    crateCount: z.int(),
    lockedThroughDates: z.array(date).describe('The `periodEndDate` of each final invoice.'),
  })
  .meta({ id: 'Customer' });
export type Customer = z.infer<typeof customerSchema>;

export const subscriptionSchema = z
  .object({
    id,
    customerId: id,
    productId: id,
    quantity: z.number().describe('Applies until the first subscription version.'),
    pattern: z.enum(PATTERNS),
    weekdays: z.array(z.int()).nullable(),
    customDates: z.array(date).nullable(),
    shift: z.enum(SHIFTS),
    startDate: date,
    endDate: date.nullable(),
  })
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionVersionSchema = z
  .object({ id, subscriptionId: id, quantity: z.number(), effectiveFrom: date })
  .meta({ id: 'SubscriptionVersion' });
export type SubscriptionVersion = z.infer<typeof subscriptionVersionSchema>;

export const pauseSchema = z
  .object({ id, subscriptionId: id, fromDate: date, toDate: date.nullable() })
  .meta({ id: 'Pause' });
export type Pause = z.infer<typeof pauseSchema>;

export const holidaySchema = z
  .object({
    id,
    fromDate: date,
    toDate: date,
    routeId: id.nullable(),
    productId: id.nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'Holiday' });
export type Holiday = z.infer<typeof holidaySchema>;

export const deliverySchema = z
  .object({
    id,
    customerId: id,
    productId: id,
    subscriptionId: id.nullable().describe('Null for a one-off order.'),
    date,
    shift: z.enum(SHIFTS),
    expectedQty: z.number(),
    extraQty: z.number(),
    deliveredQty: z.number(),
    status: z.enum(DELIVERY_LINE_STATUSES),
    skipReason: z.enum(SKIP_REASONS).nullable(),
    unitPricePaise: restrictedAmountPaise,
    markSource: z.enum(MARK_SOURCES).nullable(),
    markedBy: id.nullable(),
    markedAt: timestamp.nullable(),
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.infer<typeof deliverySchema>;

export const paymentSchema = z
  .object({
    id,
    customerId: id,
    amountPaise: z.int(),
    mode: z.enum(PAYMENT_MODES),
    date,
    reference: z.string().nullable(),
    recordedBy: id,
    reversalReason: z.string().nullable().describe('Set once the payment is reversed.'),
    createdAt: timestamp,
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const returnableTxnSchema = z
  .object({
    id,
    customerId: id,
    type: z.enum(CONTAINER_TYPES),
    issued: z.int().describe('Negative when a corrected mark takes containers back.'),
    returned: z.int(),
    lost: z.int(),
    date,
    createdAt: timestamp,
  })
  .meta({ id: 'ReturnableTxn' });
export type ReturnableTxn = z.infer<typeof returnableTxnSchema>;

export const stockMovementSchema = z
  .object({
    id,
    productId: id,
    type: z.enum(STOCK_MOVEMENT_TYPES),
    qty: z.number(),
    date,
    note: z.string().nullable(),
    createdAt: timestamp,
  })
  .meta({ id: 'StockMovement' });
export type StockMovement = z.infer<typeof stockMovementSchema>;

export const alertSchema = z
  .object({ id, productId: id, kind: z.literal('low_stock'), date, readBy: z.array(id) })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alertSchema>;
