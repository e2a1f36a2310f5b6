import type { Delivery } from '../../src/domain/delivery.ts';
import type { SyncPage } from '../../src/modules/sync/pullSchemas.ts';
import type { ReviewItem } from '../../src/modules/sync/reviewSchemas.ts';
import type { MemberClient } from '../support/accounts.ts';
import { fetchReviewItems } from '../support/reviews.ts';
import { fetchDeliveries, pullPage } from '../support/sync.ts';
import { ROUND_DATE } from './actions.ts';
import type { Sender } from './scenario.ts';

const TIMEOUT_PER_RUN_MS = 30_000;

export const PROPERTY_OPTIONS = {
  seed: Number(process.env.ARRIVAL_SEED ?? 1),
  numRuns: Number(process.env.ARRIVAL_RUNS ?? 10),
  unbiased: true,
};
export const TIMEOUT_MS = PROPERTY_OPTIONS.numRuns * TIMEOUT_PER_RUN_MS;

export const ARRIVAL_ORDERS: Sender[][] = [
  ['owner', 'manager', 'staff'],
  ['owner', 'staff', 'manager'],
  ['manager', 'owner', 'staff'],
  ['manager', 'staff', 'owner'],
  ['staff', 'owner', 'manager'],
  ['staff', 'manager', 'owner'],
];

/** One sorted line of JSON for each row, with only `keys`. */
function describeRows(rows: readonly object[], ...keys: string[]): string[] {
  return rows.map((row) => JSON.stringify(row, keys)).sort();
}

/** Omits the id and the order of the lines, which depend on arrival. */
export function describeReview({ id, lines, ...item }: ReviewItem): string {
  return [item, ...lines]
    .map((part) => JSON.stringify(part))
    .sort()
    .join();
}

function keepChildren<Row>(rows: Row[], parentKey: keyof Row, parents: { id: string }[]): Row[] {
  return rows.filter((row) => parents.some(({ id }) => id === row[parentKey]));
}

/** Whether a deleted customer or product stays can depend on the order, if it is not in the books. */
function omitUnusedRows(changes: SyncPage['changes'], lines: readonly Delivery[]) {
  const customers = changes.customers.filter(
    ({ id, active, balancePaise, unbilledPaise, depositPaise, bottleCount }) =>
      [active, balancePaise, unbilledPaise, depositPaise, bottleCount].some(Boolean) ||
      lines.some((line) => line.customerId === id),
  );
  const subscriptions = keepChildren(changes.subscriptions, 'customerId', customers);
  const products = changes.products.filter(
    ({ id, stockBalance }) =>
      stockBalance !== 0 || [...lines, ...subscriptions].some((row) => row.productId === id),
  );
  return {
    ...changes,
    customers,
    subscriptions,
    products,
    priceVersions: keepChildren(changes.priceVersions, 'productId', products),
    subscriptionVersions: keepChildren(
      changes.subscriptionVersions,
      'subscriptionId',
      subscriptions,
    ),
    pauses: keepChildren(changes.pauses, 'subscriptionId', subscriptions),
  };
}

export async function fetchBooksAndReviews(owner: MemberClient) {
  const lines = await fetchDeliveries(owner, ROUND_DATE);
  const changes = omitUnusedRows((await pullPage(owner)).changes, lines);
  const reviews = (await fetchReviewItems(owner)).map(describeReview);
  return {
    lines: describeRows(lines, 'id', 'status', 'expectedQty', 'extraQty', 'returnedCount'),
    markers: describeRows(lines, 'id', 'markedBy'),
    products: describeRows(changes.products, 'id', 'name', 'active', 'stockBalance'),
    prices: describeRows(changes.priceVersions, 'id', 'pricePaise'),
    subscriptions: describeRows(changes.subscriptions, 'id', 'endDate'),
    versions: describeRows(changes.subscriptionVersions, 'id', 'quantity', 'pattern', 'weekdays'),
    pauses: describeRows(changes.pauses, 'id', 'fromDate'),
    customers: describeRows(
      changes.customers,
      'id',
      'name',
      'active',
      'balancePaise',
      'unbilledPaise',
      'depositPaise',
      'bottleCount',
    ),
    payments: describeRows(changes.payments, 'id', 'reversalReason'),
    containerEntries: describeRows(changes.returnableTxns, 'id'),
    reviews: reviews.sort(),
  };
}
