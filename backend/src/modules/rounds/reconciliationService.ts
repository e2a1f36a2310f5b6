import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import type { Reconciliation } from '../../domain/changes.ts';
import { indexById } from '../../domain/collections.ts';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  listDates,
  splitDateRange,
  type DateRange,
  type OpenDateRange,
} from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { createSubscriptionLine } from '../../domain/deliveryLines.ts';
import { isBulkDelivery } from '../../domain/markRanking.ts';
import type { PriceHistory } from '../../domain/repricing.ts';
import { getScheduledFields, type LineFilter } from '../../domain/schedule.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { loadPriceHistory, loadPriceIndex } from '../catalogue/index.ts';
import { listRouteCustomerIds, loadSchedules } from '../customers/index.ts';
import { getBusiness } from '../identity/index.ts';
import { listStopPolicies, listStoredLines, type StoredDelivery } from './deliveryRepository.ts';
import { listAssumedRoutes } from './generationRepository.ts';
import {
  indexSchedules,
  isStopLocked,
  listMarkTimes,
  reconcileLine,
  type LineRules,
} from './lineRules.ts';
import { saveLineUpdates, type LineUpdate } from './lineUpdateService.ts';

/** Bounds the memory that a long date range needs in a large business. */
const MAX_LINES_PER_CHUNK = 10_000;

async function loadLineRules(
  context: ReadContext,
  filter: LineFilter,
  fromDate: string,
): Promise<LineRules> {
  const [stops, assumedRoutes, schedules] = await Promise.all([
    listStopPolicies(context, filter),
    listAssumedRoutes(context),
    loadSchedules(context, filter, fromDate),
  ]);
  const assumedRoutesById: LineRules['assumedRoutesById'] = indexById(assumedRoutes);
  const assumedStopIds = stops
    .filter((stop) =>
      [stop, ...stop.formerRoutes].some(({ routeId }) => assumedRoutesById.has(routeId)),
    )
    .map((stop) => stop.id);
  return {
    now: context.now,
    today: context.today,
    getStop: createRowLookup('customers', stops),
    schedulesById: indexSchedules(schedules),
    assumedRoutesById,
    prices: await loadPriceIndex(context, assumedStopIds),
  };
}

function listMissingLines(
  { schedulesById }: LineRules,
  storedLines: readonly Delivery[],
  { fromDate, toDate }: DateRange,
): Delivery[] {
  const storedKeys = new Set(storedLines.map((line) => `${line.subscriptionId}:${line.date}`));
  return listDates(fromDate, toDate).flatMap((date) =>
    [...schedulesById.values()].flatMap((schedule) => {
      const { subscription } = schedule;
      const fields = getScheduledFields(schedule, date);
      const isMissing = fields.expectedQty > 0 && !storedKeys.has(`${subscription.id}:${date}`);
      return isMissing ? createSubscriptionLine(subscription, date, fields) : [];
    }),
  );
}

/** A bulk mark that waits on a stopped line takes the price of its time once the line is due. */
async function loadWaitingMarkPrices(
  context: ReadContext,
  lines: readonly Delivery[],
): Promise<PriceHistory | null> {
  if (lines.length === 0) return null;
  return loadPriceHistory(
    context,
    lines.map((line) => line.customerId),
    listMarkTimes(lines),
  );
}

function hasWaitingMark({ status, marks }: Delivery): boolean {
  return status === 'pending' && marks !== null && marks.some(isBulkDelivery);
}

async function saveReconciledLines(
  context: WriteContext,
  rules: LineRules,
  storedLines: readonly StoredDelivery[],
  missingLines: readonly Delivery[] = [],
): Promise<void> {
  const candidates: LineUpdate[] = [
    ...storedLines.map((line) => ({ stored: line, line })),
    ...missingLines.map((line) => ({ stored: undefined, line })),
  ];
  const markRules = {
    ...rules,
    ...(await loadWaitingMarkPrices(context, storedLines.filter(hasWaitingMark))),
  };
  const updates = candidates
    .filter(({ line }) => !isStopLocked(rules.getStop, line))
    .map(({ stored, line }) => ({
      stored,
      line: reconcileLine(line, hasWaitingMark(line) ? markRules : rules),
    }))
    .filter(({ stored, line }) => line !== stored);
  await saveLineUpdates(context, updates);
}

type ReconciliationOptions = Pick<Reconciliation, 'rechecksAssumedMarks'>;

/** Creates the due lines of `range`, and updates its pending and assumed ones, where unlocked. */
export async function applySchedules(
  context: WriteContext,
  filter: LineFilter,
  range: DateRange,
  { rechecksAssumedMarks }: ReconciliationOptions = {},
): Promise<void> {
  if (range.toDate < range.fromDate) return;
  const rules = { ...(await loadLineRules(context, filter, range.fromDate)), rechecksAssumedMarks };
  const dayCount = Math.ceil(MAX_LINES_PER_CHUNK / Math.max(1, rules.schedulesById.size));

  for (const chunk of splitDateRange(range, dayCount)) {
    const storedLines = await listStoredLines(context, filter, chunk);
    await saveReconciledLines(
      context,
      rules,
      storedLines,
      listMissingLines(rules, storedLines, chunk),
    );
  }
}

/** A date that is not generated yet has a row only where someone entered a quantity ahead. */
async function updateFutureLines(
  context: WriteContext,
  filter: LineFilter,
  range: OpenDateRange,
): Promise<void> {
  const storedLines = await listStoredLines(context, filter, range);
  if (storedLines.length === 0) return;
  const customerIds = storedLines.map((line) => line.customerId);
  await saveReconciledLines(
    context,
    await loadLineRules(context, { customerIds }, range.fromDate),
    storedLines,
  );
}

/** Call after a schedule change, with the dates that it covers. */
export async function reconcileDeliveries(
  context: WriteContext,
  scope: Reconciliation['filter'],
  { fromDate, toDate }: OpenDateRange,
  options?: ReconciliationOptions,
): Promise<void> {
  const filter =
    'routeId' in scope
      ? { customerIds: await listRouteCustomerIds(context, scope.routeId) }
      : scope;
  if (filter.customerIds?.length === 0) return;
  const { generatedThroughDate: lastDate } = await getBusiness(context);
  const generatedRange = { fromDate, toDate: getEarlierDate(toDate ?? lastDate, lastDate) };
  await applySchedules(context, filter, generatedRange, options);
  await updateFutureLines(context, filter, {
    fromDate: getLaterDate(fromDate, addDays(lastDate, 1)),
    toDate,
  });
}
