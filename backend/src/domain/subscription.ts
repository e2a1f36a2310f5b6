import { z } from 'zod';
import { getEarliestChangeDate } from './backdating.ts';
import {
  createPatchEffect,
  createPutEffect,
  createReconciliation,
  type Change,
} from './changes.ts';
import type { Customer } from './customer.ts';
import { addDays, getLaterDate, getMonth, getMonthStartDate } from './dates.ts';
import { dateField, idField } from './fields.ts';
import { HttpError, parseInput } from './httpError.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import type { Product } from './product.ts';
import type { LineFilter } from './schedule.ts';
import type { SubscriptionVersion } from './subscriptionVersion.ts';
import { checkPatternDays, listTermsPeriods, NO_PATTERN_DAYS, termsSchema } from './terms.ts';
import {
  createRowLookup,
  hasFields,
  loadRow,
  pickChangedFields,
  requireUnchangedFields,
  type RowLookup,
  type RowSource,
  type WriteDefinition,
} from './writes.ts';

const editableFields = z.strictObject({
  customerId: idField,
  ...termsSchema.shape,
  startDate: dateField,
  endDate: dateField.nullable(),
});

export const subscriptionSchema = z
  .object({
    id: idField,
    ...editableFields.shape,
    trackedFromDate: dateField
      .nullable()
      .describe(
        'If set, nothing is due before it: an opening balance or Close account settled the earlier days.',
      ),
  })
  .describe('Holds the starting terms. Each applies until a subscription version changes it.')
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const SUBSCRIPTION_DEFAULTS = {
  ...NO_PATTERN_DAYS,
  shift: 'morning',
  endDate: null,
  trackedFromDate: null,
} satisfies Partial<Subscription>;

export const subscriptionPayloadSchema = editableFields
  .partial()
  .extend({ id: idField })
  .describe(
    'A new subscription needs `customerId`, `productId`, `quantity`, `pattern` and `startDate`. A changed term corrects it from `startDate`; a change from a later date is a `subscriptionVersion`.',
  );
type SubscriptionPayload = z.output<typeof subscriptionPayloadSchema>;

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
 * Returns the `endDate` that makes `stopDate` the first date with nothing due. A subscription
 * stopped before it starts ends on the day before its `startDate`, and is never due.
 */
export function calculateEndDate(
  { startDate }: Pick<Subscription, 'startDate'>,
  stopDate: string,
): string {
  return addDays(getLaterDate(stopDate, startDate), -1);
}

export function buildLineFilter(subscriptions: readonly Subscription[]): LineFilter {
  return {
    subscriptionIds: subscriptions.map((subscription) => subscription.id),
    customerIds: subscriptions.map((subscription) => subscription.customerId),
  };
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
  customer: Customer;
  versions: SubscriptionVersion[];
  getProduct: RowLookup<Product>;
}

/** A start beyond the backdating limit says since when a customer buys, and is due from last month. */
function getTrackedFromDate(startDate: string, today: string): string | null {
  if (startDate >= getEarliestChangeDate(today)) return null;
  const lastMonth = getMonth(addDays(getMonthStartDate(getMonth(today)), -1));
  return getMonthStartDate(lastMonth);
}

function planCreation(
  { customer, getProduct }: SubscriptionRows,
  payload: SubscriptionPayload,
  today: string,
): Change[] {
  const fields = parseInput(newSubscriptionSchema, payload);
  const trackedFromDate = getTrackedFromDate(fields.startDate, today);
  const subscription = { ...SUBSCRIPTION_DEFAULTS, ...fields, trackedFromDate };
  requireActive(customer, getProduct(subscription.productId));
  return [
    createPutEffect('subscriptions', subscription),
    createReconciliation(buildLineFilter([subscription]), getFirstTrackedDate(subscription)),
  ];
}

export function getFirstTrackedDate({ startDate, trackedFromDate }: Subscription): string {
  return trackedFromDate ?? startDate;
}

/** After Close account, no later change to a pause or a holiday makes an earlier day due. */
export function planSubscriptionClosure(
  subscriptions: readonly Subscription[],
  closedDate: string,
): Change[] {
  return subscriptions
    .filter((subscription) => subscription.startDate < closedDate)
    .map(({ id }) => createPatchEffect('subscriptions', id, { trackedFromDate: closedDate }));
}

function findFirstChangedDate(stored: Subscription, changed: Subscription): string | undefined {
  const rows = [stored, changed];
  const { endDate, customDates, ...otherFields } = pickChangedFields(changed, stored);
  const changedCustomDates = rows
    .flatMap((row) => row.customDates ?? [])
    .filter((date) => !rows.every((row) => row.customDates?.includes(date)));
  const stopDates = rows.flatMap((row) => (row.endDate ? addDays(row.endDate, 1) : []));
  return [
    ...changedCustomDates,
    ...(endDate === undefined ? [] : stopDates),
    ...(hasFields(otherFields) ? rows.map(getFirstTrackedDate) : []),
  ].sort()[0];
}

function planUpdate(
  stored: Subscription,
  { customer, versions, getProduct }: SubscriptionRows,
  payload: SubscriptionPayload,
): Change[] {
  requireUnchangedFields(stored, payload, ['customerId']);
  const { trackedFromDate, ...fields } = { ...stored, ...payload };
  const isStoppedBeforeStart = fields.endDate === addDays(fields.startDate, -1);
  parseInput(newSubscriptionSchema, isStoppedBeforeStart ? { ...fields, endDate: null } : fields);
  const changed = {
    ...fields,
    trackedFromDate: fields.startDate === stored.startDate ? trackedFromDate : null,
  };

  const addedPeriods = stored.endDate
    ? listTermsPeriods(
        { subscription: changed, versions },
        ['productId'],
        addDays(stored.endDate, 1),
      )
    : [];
  for (const { productId } of addedPeriods) requireActive(customer, getProduct(productId));
  if (changed.productId !== stored.productId)
    requireActive(customer, getProduct(changed.productId));

  const update = createPatchEffect('subscriptions', stored.id, pickChangedFields(changed, stored));
  const fromDate = findFirstChangedDate(stored, changed);
  return fromDate ? [update, createReconciliation(buildLineFilter([stored]), fromDate)] : [update];
}

export const subscriptionWrite = {
  payloadSchema: subscriptionPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_subscriptions'),
  async loadRows(source, payload) {
    const stored = await source.findRow('subscriptions', payload.id);
    const { customerId } = stored ?? parseInput(newSubscriptionSchema, payload);
    return {
      stored,
      customer: await loadRow(source, 'customers', customerId),
      versions: stored
        ? await source.listRows('subscriptionVersions', { subscriptionId: stored.id })
        : [],
      getProduct: createRowLookup('products', await source.listRows('products', {})),
    };
  },
  planChanges(rows, payload, { member, today }) {
    requireRouteAccess(member, rows.customer.routeId);
    return rows.stored
      ? planUpdate(rows.stored, rows, payload)
      : planCreation(rows, payload, today);
  },
} satisfies WriteDefinition<SubscriptionPayload, SubscriptionRows>;
