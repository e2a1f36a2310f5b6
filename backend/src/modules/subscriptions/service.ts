import type { z } from 'zod';
import {
  findRow,
  insertSyncedRows,
  loadRowLookup,
  requireRow,
  updateSyncedRows,
} from '../../db/businessRows.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { customers, products, subscriptions } from '../../db/schema/index.ts';
import { addDays, getEarlierDate, getLaterDate } from '../../domain/dates.ts';
import { newSubscriptionSchema, SUBSCRIPTION_DEFAULTS } from '../../domain/newRows.ts';
import type { Payload } from '../../domain/payloads.ts';
import type { Subscription } from '../../domain/rows.ts';
import { calculateEndDate, getEarliestReconciledDate } from '../../domain/scheduleChanges.ts';
import { requirePermission } from '../../http/authorization.ts';
import { parseInput } from '../../http/httpError.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import { reconcileDeliveries } from '../deliveries/reconciliationService.ts';
import type { OpenDateRange } from '../deliveries/repository.ts';
import { requireUnchangedFields } from '../outbox/checks.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { requireRouteAccess } from '../routes/access.ts';
import { requireActive, requireSubscriptionInScope } from './access.ts';
import {
  listReplacementChainIds,
  listRunningSubscriptions,
  type LineFilter,
} from './repository.ts';

export type NewSubscription = z.output<typeof newSubscriptionSchema> & {
  originalSubscriptionId?: string;
};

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

export async function reconcileSubscriptions(
  context: WriteContext,
  changedRows: readonly Pick<Subscription, 'id' | 'customerId'>[],
  range: OpenDateRange,
): Promise<void> {
  if (changedRows.length === 0) return;
  const subscriptionIds = changedRows.map((row) => row.id);
  const customerIds = changedRows.map((row) => row.customerId);
  await reconcileDeliveries(context, { subscriptionIds, customerIds }, range);
}

/** Makes nothing due from `stopDate` on. */
export async function endSubscriptions(
  context: WriteContext,
  filter: LineFilter,
  stopDate: string,
): Promise<void> {
  const rows = await listRunningSubscriptions(context, filter, stopDate);
  const endDates = rows.map((row) => ({ id: row.id, endDate: calculateEndDate(row, stopDate) }));
  await updateSyncedRows(context, subscriptions, endDates);
  await reconcileSubscriptions(context, rows, { fromDate: stopDate, toDate: null });
}

/** Also creates their lines for past dates, but for none before `earliestDate`. */
export async function createSubscriptions(
  context: MemberWriteContext,
  newSubscriptions: readonly NewSubscription[],
  earliestDate = getEarliestReconciledDate(context.today),
): Promise<void> {
  const rows = newSubscriptions.map((values) => ({ ...SUBSCRIPTION_DEFAULTS, ...values }));
  const customerIds = rows.map((row) => row.customerId);
  const productIds = rows.map((row) => row.productId);
  const getCustomer = await loadRowLookup(context, customers, customerIds);
  const getProduct = await loadRowLookup(context, products, productIds);
  for (const { customerId, productId } of rows) {
    requireRouteAccess(context.member, getCustomer(customerId).routeId);
    requireActive(getCustomer(customerId), getProduct(productId));
  }
  await insertSyncedRows(context, subscriptions, rows);
  const startDate = rows.map((row) => row.startDate).reduce(getEarlierDate, context.today);
  const fromDate = getLaterDate(startDate, earliestDate);
  await reconcileSubscriptions(context, rows, { fromDate, toDate: null });
}

/**
 * Two phones can each replace the same subscription while offline. Ending the whole chain of
 * replacements, not only `replacedId`, leaves the later arrival as the only one running.
 */
async function replaceSubscription(
  context: MemberWriteContext,
  replacedId: string,
  replacement: NewSubscription,
): Promise<void> {
  const replaced = await requireSubscriptionInScope(context, replacedId);
  requireUnchangedFields(replaced, replacement, ['customerId']);
  const { customerId, startDate, endDate = null } = replacement;
  const originalId = replaced.originalSubscriptionId ?? replacedId;
  const chainIds = await listReplacementChainIds(context, { customerId, originalId }, endDate);
  await endSubscriptions(context, { subscriptionIds: [replacedId, ...chainIds] }, startDate);
  await createSubscriptions(context, [{ ...replacement, originalSubscriptionId: originalId }]);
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

async function updateSubscription(
  context: MemberWriteContext,
  stored: Subscription,
  payload: Payload<'subscription'>,
): Promise<void> {
  const customer = await requireCustomerInScope(context, stored.customerId);
  requireUnchangedFields(stored, payload, IMMUTABLE_KEYS);
  const { id, endDate = stored.endDate, customDates = stored.customDates } = payload;
  const changed = { ...stored, endDate, customDates };
  const isStoppedBeforeStart = endDate === addDays(stored.startDate, -1);
  if (!isStoppedBeforeStart) parseInput(newSubscriptionSchema, changed);
  const isExtended = stored.endDate !== null && (endDate === null || endDate > stored.endDate);
  if (isExtended) requireActive(customer, await requireRow(context, products, stored.productId));

  await updateSyncedRows(context, subscriptions, [{ id, endDate, customDates }]);
  const fromDate = findFirstChangedDate(stored, changed);
  if (fromDate) await reconcileSubscriptions(context, [stored], { fromDate, toDate: null });
}

export async function saveSubscription(
  context: MemberWriteContext,
  payload: Payload<'subscription'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_subscriptions');
  const stored = await findRow(context, subscriptions, payload.id);
  if (stored) {
    await updateSubscription(context, stored, payload);
    return 'applied';
  }
  const subscription = parseInput(newSubscriptionSchema, payload);
  const replacedId = subscription.replacesSubscriptionId;
  if (replacedId) await replaceSubscription(context, replacedId, subscription);
  else await createSubscriptions(context, [subscription]);
  return 'applied';
}
