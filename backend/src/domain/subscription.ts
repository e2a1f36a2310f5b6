import { z } from 'zod';
import {
  createPatchEffect,
  createPutEffect,
  createReconciliation,
  type Change,
} from './changes.ts';
import type { Customer } from './customer.ts';
import { addDays, getEarlierDate, getLaterDate } from './dates.ts';
import type { Delivery } from './delivery.ts';
import { PATTERNS, SHIFTS, type Pattern } from './enums.ts';
import {
  customDatesField,
  dateField,
  idField,
  positiveLineQuantityField,
  weekdaysField,
} from './fields.ts';
import { HttpError, parseInput } from './httpError.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import type { Product } from './product.ts';
import type { LineFilter } from './schedule.ts';
import {
  loadRow,
  pickChangedFields,
  requireUnchangedFields,
  type RowSource,
  type WriteDefinition,
} from './writes.ts';

const editableFields = z.strictObject({
  customerId: idField,
  productId: idField,
  quantity: positiveLineQuantityField.describe('Applies until the first subscription version.'),
  pattern: z.enum(PATTERNS),
  weekdays: weekdaysField.nullable(),
  customDates: customDatesField.nullable(),
  shift: z.enum(SHIFTS),
  startDate: dateField,
  endDate: dateField.nullable(),
});

export const subscriptionSchema = z
  .object({ id: idField, ...editableFields.shape })
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const SUBSCRIPTION_DEFAULTS = {
  weekdays: null,
  customDates: null,
  shift: 'morning',
  endDate: null,
} satisfies Partial<Subscription>;

export const subscriptionPayloadSchema = editableFields
  .partial()
  .extend({
    id: idField,
    replacesSubscriptionId: idField
      .optional()
      .describe('On a new subscription: ends this other one on the day before `startDate`.'),
  })
  .describe(
    'A new subscription needs `customerId`, `productId`, `quantity`, `pattern` and `startDate`. Only `endDate` and `customDates` can change.',
  );
type SubscriptionPayload = z.output<typeof subscriptionPayloadSchema>;

export function checkPatternDays(
  subscription: { pattern: Pattern; weekdays?: number[] | null; customDates?: string[] | null },
  context: z.RefinementCtx,
): void {
  if (subscription.pattern === 'weekdays' && !subscription.weekdays?.length) {
    context.addIssue({ code: 'custom', path: ['weekdays'], message: 'WEEKDAYS_REQUIRED' });
  }
  if (subscription.pattern === 'custom' && !subscription.customDates?.length) {
    context.addIssue({ code: 'custom', path: ['customDates'], message: 'DATES_REQUIRED' });
  }
}

export function checkSubscriptionDates(
  subscription: { startDate: string; endDate?: string | null },
  context: z.RefinementCtx,
): void {
  if (subscription.endDate && subscription.endDate < subscription.startDate) {
    context.addIssue({ code: 'custom', path: ['endDate'], message: 'END_BEFORE_START' });
  }
}

export const newSubscriptionSchema = subscriptionPayloadSchema
  .required({ customerId: true, productId: true, quantity: true, pattern: true, startDate: true })
  .superRefine(checkPatternDays)
  .superRefine(checkSubscriptionDates);

/** Changing one of these would rewrite the past. It takes a version, or a new subscription. */
const IMMUTABLE_KEYS = [
  'customerId',
  'productId',
  'quantity',
  'pattern',
  'weekdays',
  'shift',
  'startDate',
] as const;

/** Only an active customer can be scheduled, and only for an active product. */
export function requireActive(
  customer: Pick<Customer, 'id' | 'active'>,
  product: Pick<Product, 'id' | 'active'>,
): void {
  if (!customer.active) {
    throw new HttpError(422, 'CUSTOMER_INACTIVE', `customer ${customer.id} is inactive`);
  }
  if (!product.active) {
    throw new HttpError(422, 'PRODUCT_INACTIVE', `product ${product.id} is inactive`);
  }
}

/**
 * Returns the `endDate` after which nothing is due from `stopDate` on. A subscription stopped
 * before it starts ends on the day before its `startDate`, and is never due.
 */
export function calculateEndDate(
  { startDate, endDate }: Pick<Subscription, 'startDate' | 'endDate'>,
  stopDate: string,
): string {
  const lastDueDate = addDays(getLaterDate(stopDate, startDate), -1);
  return endDate === null ? lastDueDate : getEarlierDate(endDate, lastDueDate);
}

/** What is still to be delivered to a customer, or of a product. */
export interface Commitments {
  subscriptions: readonly Subscription[];
  orders: readonly Delivery[];
}

export async function loadCommitments(
  source: RowSource,
  filter: { customerId: string } | { productId: string },
): Promise<Commitments> {
  return {
    subscriptions: await source.listRows('subscriptions', filter),
    orders: await source.listRows('deliveries', {
      ...filter,
      subscriptionId: null,
      status: 'pending',
    }),
  };
}

export function buildLineFilter(subscriptions: readonly Subscription[]): LineFilter {
  return {
    subscriptionIds: subscriptions.map((subscription) => subscription.id),
    customerIds: subscriptions.map((subscription) => subscription.customerId),
  };
}

/** Ends the subscriptions and cancels the orders, so that nothing is due from `stopDate` on. */
export function planCancellation(
  { subscriptions, orders }: Commitments,
  stopDate: string,
): Change[] {
  const running = subscriptions.filter(({ endDate }) => endDate === null || endDate >= stopDate);
  return [
    ...running.map((row) =>
      createPatchEffect('subscriptions', row.id, { endDate: calculateEndDate(row, stopDate) }),
    ),
    ...orders
      .filter((order) => order.date >= stopDate)
      .map((order) => createPatchEffect('deliveries', order.id, { expectedQty: 0 })),
    createReconciliation(buildLineFilter(running), stopDate),
  ];
}

export interface Subscriber {
  subscription: Subscription;
  customer: Customer;
}

export async function loadSubscriber(
  source: RowSource,
  subscriptionId: string,
): Promise<Subscriber> {
  const subscription = await loadRow(source, 'subscriptions', subscriptionId);
  return { subscription, customer: await loadRow(source, 'customers', subscription.customerId) };
}

interface SubscriptionRows {
  stored: Subscription | null;
  replaced: Subscription | null;
  customer: Customer;
  product: Product;
}

function planCreation(
  { customer, product, replaced }: SubscriptionRows,
  payload: SubscriptionPayload,
): Change[] {
  const { replacesSubscriptionId, ...fields } = parseInput(newSubscriptionSchema, payload);
  const subscription = { ...SUBSCRIPTION_DEFAULTS, ...fields };
  requireActive(customer, product);
  if (replaced) requireUnchangedFields(replaced, payload, ['customerId']);
  return [
    createPutEffect('subscriptions', subscription),
    ...(replaced
      ? planCancellation({ subscriptions: [replaced], orders: [] }, fields.startDate)
      : []),
    createReconciliation(buildLineFilter([subscription]), fields.startDate),
  ];
}

function findFirstChangedDate(stored: Subscription, changed: Subscription): string | undefined {
  const versions = [stored, changed];
  const changedCustomDates = versions
    .flatMap(({ customDates }) => customDates ?? [])
    .filter((date) => !versions.every(({ customDates }) => customDates?.includes(date)));
  const stopDates = versions.flatMap(({ endDate }) => (endDate ? addDays(endDate, 1) : []));
  const changedStopDates = stored.endDate === changed.endDate ? [] : stopDates;
  return [...changedCustomDates, ...changedStopDates].sort()[0];
}

function planUpdate(
  stored: Subscription,
  { customer, product }: SubscriptionRows,
  payload: SubscriptionPayload,
): Change[] {
  requireUnchangedFields(stored, payload, IMMUTABLE_KEYS);
  const { id, endDate = stored.endDate, customDates = stored.customDates } = payload;
  const changed = { ...stored, endDate, customDates };
  const isStoppedBeforeStart = endDate === addDays(stored.startDate, -1);
  if (!isStoppedBeforeStart) parseInput(newSubscriptionSchema, changed);
  const isExtended = stored.endDate !== null && (endDate === null || endDate > stored.endDate);
  if (isExtended) requireActive(customer, product);

  const update = createPatchEffect('subscriptions', id, pickChangedFields(changed, stored));
  const fromDate = findFirstChangedDate(stored, changed);
  return fromDate ? [update, createReconciliation(buildLineFilter([stored]), fromDate)] : [update];
}

export const subscriptionWrite = {
  payloadSchema: subscriptionPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_subscriptions'),
  async loadRows(source, payload) {
    const stored = await source.findRow('subscriptions', payload.id);
    const { customerId, productId } = stored ?? parseInput(newSubscriptionSchema, payload);
    const replacedId = payload.replacesSubscriptionId;
    return {
      stored,
      replaced: replacedId ? await loadRow(source, 'subscriptions', replacedId) : null,
      customer: await loadRow(source, 'customers', customerId),
      product: await loadRow(source, 'products', productId),
    };
  },
  planChanges(rows, payload, { member }) {
    requireRouteAccess(member, rows.customer.routeId);
    return rows.stored ? planUpdate(rows.stored, rows, payload) : planCreation(rows, payload);
  },
} satisfies WriteDefinition<SubscriptionPayload, SubscriptionRows>;
