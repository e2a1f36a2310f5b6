import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../../domain/collections.ts';
import { getMonth, getMonthStartDate } from '../../../../domain/dates.ts';
import type { ImportField } from '../../../../domain/importFields.ts';
import type { Pause } from '../../../../domain/pause.ts';
import {
  newSubscriptionSchema,
  SUBSCRIPTION_DEFAULTS,
  type Subscription,
} from '../../../../domain/subscription.ts';
import { buildVersion, type SubscriptionVersion } from '../../../../domain/subscriptionVersion.ts';
import { countPacks } from '../cells/measures.ts';
import { reportError, reportIssues, reportWarning } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { PlanContext } from './context.ts';
import type { CustomerRows } from './groupNewCustomers.ts';
import type { ResolvedProduct } from './resolveProducts.ts';

export interface PlannedSubscription {
  subscription: Subscription;
  pauses: Pause[];
  versions: SubscriptionVersion[];
  product: ResolvedProduct;
  row: ParsedRow;
}

/** These values would be lost on a row that names no product. */
const PRODUCT_DEPENDENT_FIELDS: readonly ImportField[] = [
  'quantity',
  'ownPrice',
  'pauses',
  'quantityChanges',
];

/** An import creates no delivery before this date, because the opening due covers past months. */
export function getEarliestImportedDate(today: string): string {
  return getMonthStartDate(getMonth(today));
}

function buildSubscription(
  { diagnostics, today }: PlanContext,
  customerId: string,
  row: ParsedRow,
  product: ResolvedProduct,
): Subscription | null {
  const {
    quantity,
    pattern,
    shift = SUBSCRIPTION_DEFAULTS.shift,
    startDate = today,
    endDate = null,
  } = row.values;
  if (pattern?.pattern === 'onCall') return null;
  const packCount = quantity && countPacks(quantity, product);
  if (!packCount) {
    reportError(diagnostics, quantity ? 'UNIT_MISMATCH' : 'QUANTITY_MISSING', row, 'quantity');
    return null;
  }

  const result = newSubscriptionSchema.safeParse({
    id: randomUUID(),
    customerId,
    productId: product.id,
    quantity: packCount,
    ...(pattern ?? { pattern: 'daily' }),
    shift,
    startDate,
    endDate,
  });
  if (!result.success) {
    reportIssues(diagnostics, row, result.error);
    return null;
  }
  if (startDate < today) reportWarning(diagnostics, 'STARTS_IN_PAST', row);
  const earliestDate = getEarliestImportedDate(today);
  const trackedFromDate = startDate < earliestDate ? earliestDate : null;
  return { ...SUBSCRIPTION_DEFAULTS, ...result.data, trackedFromDate };
}

function buildScheduleChanges(
  subscriptionId: string,
  { values }: ParsedRow,
): Pick<PlannedSubscription, 'pauses' | 'versions'> {
  const { pauses = [], quantityChanges = [] } = values;
  return {
    pauses: pauses.map((dates) => ({ id: randomUUID(), subscriptionId, ...dates })),
    versions: quantityChanges.map(({ effectiveFrom, quantity }) =>
      buildVersion(subscriptionId, effectiveFrom, { quantity }),
    ),
  };
}

/** A row that was pasted twice would bill the customer twice. */
function checkDuplicates(
  { diagnostics }: PlanContext,
  plannedSubscriptions: readonly PlannedSubscription[],
): void {
  const groups = groupBy(plannedSubscriptions, ({ subscription }) =>
    JSON.stringify({ ...subscription, id: null }),
  );
  for (const [first, ...duplicates] of groups.values()) {
    for (const { row } of duplicates)
      reportError(diagnostics, 'ROW_DUPLICATED', row, 'product', first.row);
  }
}

/** Returns one subscription for each of the customer's rows that names a product. */
export function planSubscriptions(
  context: PlanContext,
  { id, rows }: CustomerRows,
  productsByRow: ReadonlyMap<ParsedRow, ResolvedProduct>,
): PlannedSubscription[] {
  const plannedSubscriptions = rows.flatMap((row) => {
    if (!row.values.product && PRODUCT_DEPENDENT_FIELDS.some((field) => field in row.texts)) {
      reportError(context.diagnostics, 'REQUIRED', row, 'product');
    }
    const product = productsByRow.get(row);
    const subscription = product && buildSubscription(context, id, row, product);
    return subscription
      ? { subscription, ...buildScheduleChanges(subscription.id, row), product, row }
      : [];
  });
  // An export has customer codes, and two equal rows in it are two stored subscriptions.
  if (!rows[0].values.customerCode) checkDuplicates(context, plannedSubscriptions);
  return plannedSubscriptions;
}
