import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  listDates,
  type DateRange,
  type OpenDateRange,
} from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { createSubscriptionLine } from '../../domain/deliveryLines.ts';
import {
  getEarliestReconciledDate,
  getExpectedQuantity,
  type LineFilter,
} from '../../domain/schedule.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { loadPriceIndex } from '../catalogue/index.ts';
import { loadSchedules } from '../customers/index.ts';
import { getBusiness } from '../identity/index.ts';
import { listStopPolicies, listStoredLines } from './deliveryRepository.ts';
import {
  indexSchedules,
  isPendingBeforeClosure,
  isStopLocked,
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
  const stops = await listStopPolicies(context, filter);
  const assumedStopIds = stops.filter((stop) => stop.assumeDeliveredFrom).map((stop) => stop.id);
  return {
    now: context.now,
    today: context.today,
    getStop: createRowLookup('customers', stops),
    schedulesById: indexSchedules(await loadSchedules(context, filter, fromDate)),
    prices: await loadPriceIndex(context, assumedStopIds),
  };
}

function splitDateRange({ fromDate, toDate }: DateRange, dayCount: number): DateRange[] {
  return listDates(fromDate, toDate)
    .filter((_, index) => index % dayCount === 0)
    .map((date) => ({
      fromDate: date,
      toDate: getEarlierDate(addDays(date, dayCount - 1), toDate),
    }));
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
      const expectedQty = getExpectedQuantity(schedule, date);
      const isMissing = expectedQty > 0 && !storedKeys.has(`${subscription.id}:${date}`);
      return isMissing ? createSubscriptionLine(subscription, date, expectedQty) : [];
    }),
  );
}

/** Creates the due lines of `range`, and updates its pending and assumed ones, where unlocked. */
export async function applySchedules(
  context: WriteContext,
  filter: LineFilter,
  range: DateRange,
): Promise<void> {
  if (range.toDate < range.fromDate) return;
  const rules = await loadLineRules(context, filter, range.fromDate);
  const dayCount = Math.ceil(MAX_LINES_PER_CHUNK / Math.max(1, rules.schedulesById.size));

  for (const chunk of splitDateRange(range, dayCount)) {
    const storedLines = await listStoredLines(context, filter, chunk);
    const candidates: LineUpdate[] = [
      ...storedLines.map((line) => ({ stored: line, line })),
      ...listMissingLines(rules, storedLines, chunk).map((line) => ({ stored: undefined, line })),
    ];
    const updates = candidates
      .filter(({ line }) => !isStopLocked(rules.getStop, line))
      .filter(({ line }) => !isPendingBeforeClosure(rules.getStop, line))
      .map(({ stored, line }) => ({ stored, line: reconcileLine(line, rules) }))
      .filter(({ stored, line }) => line !== stored);
    await saveLineUpdates(context, updates);
  }
}

/** Call after a schedule change, with the dates that it covers. Generation handles later dates. */
export async function reconcileDeliveries(
  context: WriteContext,
  filter: LineFilter,
  { fromDate, toDate }: OpenDateRange,
): Promise<void> {
  if (filter.customerIds?.length === 0) return;
  const { generatedThroughDate } = await getBusiness(context);
  await applySchedules(context, filter, {
    fromDate: getLaterDate(fromDate, getEarliestReconciledDate(context.today)),
    toDate: getEarlierDate(toDate ?? generatedThroughDate, generatedThroughDate),
  });
}
