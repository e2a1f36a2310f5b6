import {
  createPatchEffect,
  createPutEffect,
  createReconciliation,
  type Change,
} from './changes.ts';
import { groupBy } from './collections.ts';
import { addDays, type OpenDateRange } from './dates.ts';
import type { Delivery } from './delivery.ts';
import { getInactiveProductPauseId } from './derivedIds.ts';
import { lineQuantityField } from './fields.ts';
import { parseInput } from './httpError.ts';
import { toThousandths } from './quantities.ts';
import { buildLineFilter, type Subscription } from './subscription.ts';
import { buildVersion, type SubscriptionVersion } from './subscriptionVersion.ts';
import { listTermsPeriods, type ChangedTerms } from './terms.ts';
import { hasFields, type RowSource } from './writes.ts';

/** What is still to be delivered to a customer, or of a product. */
export interface Commitments {
  /** Null for a customer's commitments, which cover every product. */
  productId: string | null;
  subscriptions: readonly Subscription[];
  versions: readonly SubscriptionVersion[];
  /** Those that no person has marked: pending or assumed. */
  orders: readonly Delivery[];
}

async function loadCustomerSubscriptions(
  source: RowSource,
  customerId: string,
): Promise<Omit<Commitments, 'orders'>> {
  const subscriptions = await source.listRows('subscriptions', { customerId });
  const versions: SubscriptionVersion[] = [];
  for (const { id } of subscriptions) {
    versions.push(...(await source.listRows('subscriptionVersions', { subscriptionId: id })));
  }
  return { productId: null, subscriptions, versions };
}

/** Includes the subscriptions that name the product only in a version. */
export async function loadProductSubscriptions(
  source: RowSource,
  productId: string,
): Promise<Omit<Commitments, 'orders'>> {
  const versions = await source.listRows('subscriptionVersions', {});
  const changedIds = new Set(
    versions.filter((row) => row.productId === productId).map((row) => row.subscriptionId),
  );
  const subscriptions = (await source.listRows('subscriptions', {})).filter(
    (row) => row.productId === productId || changedIds.has(row.id),
  );
  return { productId, subscriptions, versions };
}

export async function loadCommitments(
  source: RowSource,
  filter: { customerId: string } | { productId: string },
): Promise<Commitments> {
  const orderFilter = { ...filter, subscriptionId: null };
  return {
    ...('customerId' in filter
      ? await loadCustomerSubscriptions(source, filter.customerId)
      : await loadProductSubscriptions(source, filter.productId)),
    orders: [
      ...(await source.listRows('deliveries', { ...orderFilter, status: 'pending' })),
      ...(await source.listRows('deliveries', { ...orderFilter, markSource: 'assumed' })),
    ],
  };
}

interface CommittedPeriod extends OpenDateRange {
  subscription: Subscription;
  /** The version that takes effect on `fromDate`. */
  version: SubscriptionVersion | undefined;
  isLast: boolean;
}

function listCommittedPeriods(
  { productId, subscriptions, versions: allVersions }: Commitments,
  earliestDate: string,
): CommittedPeriod[] {
  const versionsBySubscriptionId = groupBy(allVersions, (version) => version.subscriptionId);
  return subscriptions.flatMap((subscription) => {
    const versions: SubscriptionVersion[] = versionsBySubscriptionId.get(subscription.id) ?? [];
    return listTermsPeriods(
      { subscription, versions },
      productId ? ['productId'] : [],
      earliestDate,
    )
      .filter((period) => productId === null || period.productId === productId)
      .map(({ fromDate, toDate }) => ({
        fromDate,
        toDate,
        subscription,
        version: versions.find(({ effectiveFrom }) => effectiveFrom === fromDate),
        isLast: toDate === subscription.endDate,
      }));
  });
}

export function countEndingSubscriptions(commitments: Commitments, stopDate: string): number {
  return listCommittedPeriods(commitments, stopDate).filter((period) => period.isLast).length;
}

/**
 * Leaves nothing due from `stopDate` on. A subscription ends, unless it is planned to continue with
 * another product: then it is paused until that change.
 */
export function planCancellation(commitments: Commitments, stopDate: string): Change[] {
  const periods = listCommittedPeriods(commitments, stopDate);
  const orders = commitments.orders.filter((order) => order.date >= stopDate);
  return [
    ...periods.map(({ subscription: { id: subscriptionId }, fromDate, toDate, isLast }) => {
      if (isLast)
        return createPatchEffect('subscriptions', subscriptionId, {
          endDate: addDays(fromDate, -1),
        });
      const id = getInactiveProductPauseId(subscriptionId, fromDate);
      return createPutEffect('pauses', { id, subscriptionId, fromDate, toDate });
    }),
    ...orders.map((order) => createPatchEffect('deliveries', order.id, { expectedQty: 0 })),
    createReconciliation({ customerIds: orders.map((order) => order.customerId) }, stopDate),
    createReconciliation(buildLineFilter(periods.map((period) => period.subscription)), stopDate),
  ];
}

interface ProductMove {
  toProductId: string;
  fromDate: string;
  /** The number of new packs that replace one old pack. */
  packRatio: number;
}

function scaleQuantity(quantity: number, { packRatio }: ProductMove): number {
  return parseInput(lineQuantityField, toThousandths(quantity * packRatio) / 1000);
}

/** A later change to a third product would inherit the scaled quantity, so it gets the original. */
function listMovedVersions(
  history: { subscription: Subscription; versions: readonly SubscriptionVersion[] },
  fromProductId: string | null,
  move: ProductMove,
): SubscriptionVersion[] {
  const isScaled = move.packRatio !== 1;
  const periods = listTermsPeriods(history, ['productId', 'quantity'], move.fromDate);
  return periods.flatMap(({ fromDate, productId, quantity }, index) => {
    const version = history.versions.find(({ effectiveFrom }) => effectiveFrom === fromDate);
    const isMoved = productId === fromProductId;
    const wasMoved = periods[index - 1]?.productId === fromProductId;
    const terms: Partial<ChangedTerms> = {};
    if (isMoved && (!wasMoved || version?.productId)) terms.productId = move.toProductId;
    if (isScaled && isMoved) terms.quantity = scaleQuantity(quantity, move);
    else if (isScaled && wasMoved) terms.quantity = quantity;
    return hasFields(terms)
      ? buildVersion(history.subscription.id, fromDate, { ...version, ...terms })
      : [];
  });
}

/** Delivers `toProductId` in place of the product of `commitments`, from `fromDate` on. */
export function planProductMove(commitments: Commitments, move: ProductMove): Change[] {
  const { toProductId: productId, fromDate } = move;
  const periods = listCommittedPeriods(commitments, fromDate);
  const subscriptions = [...new Set(periods.map((period) => period.subscription))];
  const versionsBySubscriptionId = groupBy(commitments.versions, (row) => row.subscriptionId);
  const movedVersions = subscriptions.flatMap((subscription) => {
    const versions = versionsBySubscriptionId.get(subscription.id) ?? [];
    return listMovedVersions({ subscription, versions }, commitments.productId, move);
  });
  return [
    ...movedVersions.map((version) => createPutEffect('subscriptionVersions', version)),
    ...commitments.orders
      .filter((order) => order.date >= fromDate && order.status === 'pending')
      .map(({ id, expectedQty }) =>
        createPatchEffect('deliveries', id, {
          productId,
          expectedQty: scaleQuantity(expectedQty, move),
          salePricePaise: null,
        }),
      ),
    createReconciliation(buildLineFilter(subscriptions), fromDate),
  ];
}
