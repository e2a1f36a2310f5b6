import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../../domain/collections.ts';
import { getMonth, getMonthDay, getMonthStartDate } from '../../../../domain/dates.ts';
import type { Unit } from '../../../../domain/enums.ts';
import type { ImportField } from '../../../../domain/importFields.ts';
import type { Pause } from '../../../../domain/pause.ts';
import {
  newSubscriptionSchema,
  SUBSCRIPTION_DEFAULTS,
  type Subscription,
} from '../../../../domain/subscription.ts';
import { buildVersion, type SubscriptionVersion } from '../../../../domain/subscriptionVersion.ts';
import { countPacks, isMeasuredUnit } from '../cells/measures.ts';
import { UNIT_WORDS } from '../cells/vocabulary.ts';
import {
  buildCellError,
  findColumn,
  reportError,
  reportIssues,
  reportWarning,
} from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import { askQuestion, toOptions } from '../tables/questions.ts';
import type { PlanContext } from './context.ts';
import type { CustomerRows } from './groupCustomers.ts';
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
  'ownPriceChanges',
  'pauses',
  'quantityChanges',
];

/** An import creates no delivery before this date, because the opening due covers past months. */
export function getEarliestImportedDate(today: string): string {
  return getMonthStartDate(getMonth(today));
}

/** "1" of a 500 ml pouch is one pack, unless the column's title or an answer says litres. */
export function askQuantityUnits(
  { diagnostics }: PlanContext,
  productsByRow: ReadonlyMap<ParsedRow, ResolvedProduct>,
): void {
  const unclearRows = [...productsByRow].filter(
    ([{ values }, { unit, packSize }]) =>
      values.quantity?.unit === null &&
      !values.packSize &&
      !values.unit &&
      isMeasuredUnit(unit) &&
      packSize !== 1,
  );
  for (const [column, entries] of groupBy(unclearRows, ([row]) => findColumn(row, 'quantity'))) {
    if (!column) continue;
    const suggestion = column.unit ?? 'pack';
    const bulkUnits = entries.map(([, { unit }]) => (unit === 'g' || unit === 'kg' ? 'kg' : 'L'));
    const units = [...new Set<Unit>(['pack', suggestion, ...bulkUnits])];
    const answer = askQuestion(
      diagnostics,
      {
        kind: 'quantityUnit',
        key: column.index,
        subject: column.title,
        options: toOptions(units),
        suggestion,
      },
      buildCellError(diagnostics, 'UNIT_MISMATCH', diagnostics.table.header, column.index),
    );
    column.unit = units.find((unit) => unit === answer) ?? null;
  }
}

/** Without a pack size, a plain Unit cell is the unit of the quantity beside it. */
function getQuantityUnit(row: ParsedRow): Unit | null {
  const { quantity, packSize } = row.values;
  const rowUnit = packSize ? null : UNIT_WORDS.parse(row.texts.unit ?? '');
  return (
    quantity?.unit ??
    findColumn(row, 'quantity')?.unit ??
    (isMeasuredUnit(rowUnit) ? rowUnit : null)
  );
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
  // Under a product's own column, a blank means none.
  if (quantity?.value === 0 || (!quantity && !row.values.product)) {
    reportWarning(diagnostics, 'NO_QUANTITY', row);
    return null;
  }
  const packCount = quantity && countPacks({ ...quantity, unit: getQuantityUnit(row) }, product);
  if (!packCount) {
    reportError(diagnostics, quantity ? 'UNIT_MISMATCH' : 'QUANTITY_MISSING', row, 'quantity');
    return null;
  }

  const result = newSubscriptionSchema.safeParse({
    id: randomUUID(),
    customerId,
    productId: product.id,
    quantity: packCount,
    // "Monthly" without days repeats the start date's day.
    monthDays: pattern?.pattern === 'monthly' ? [getMonthDay(startDate)] : null,
    ...(pattern ?? { pattern: 'daily' }),
    shift: findColumn(row, 'quantity')?.shift ?? shift,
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
    const needsProduct =
      !row.values.product &&
      !findColumn(row, 'quantity')?.productId &&
      row.values.quantity?.value !== 0;
    if (needsProduct && PRODUCT_DEPENDENT_FIELDS.some((field) => field in row.texts)) {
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
