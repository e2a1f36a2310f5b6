import { randomUUID } from 'node:crypto';
import { loadRowLookup } from '../../db/businessRows.ts';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { customers } from '../../db/schema/index.ts';
import { groupBy, sumBy } from '../../domain/collections.ts';
import {
  addDays,
  getEarlierDate,
  getMonthEndDate,
  getMonthStartDate,
  splitDateRange,
} from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { compareVisits, type ExchangeTracker } from '../../domain/exchanges.ts';
import {
  applyLineChange,
  getPlannedQuantity,
  type MarkOrigin,
  type MarkRules,
} from '../../domain/marks.ts';
import { requireRouteAccess } from '../../domain/permissions.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { loadPriceHistory } from '../catalogue/index.ts';
import { findUnlockedAdjustments } from './adjustmentRepository.ts';
import { listPendingLines, listStopPolicies, type StoredDelivery } from './deliveryRepository.ts';
import type { MarkRestInput, MarkRestResult } from './deliverySchemas.ts';
import { loadExchangeTracker } from './exchangeService.ts';
import { catchUpDeliveries } from './generationService.ts';
import { createMarkRules, isStopLocked, listMarkTimes } from './lineRules.ts';
import { saveLineUpdates, type LineUpdate } from './lineUpdateService.ts';
import { loadPauseRequestCheck } from './pauseRequestRepository.ts';
import { settleWaitingWithdrawals } from './withdrawalService.ts';

/** Bounds the memory of a chunk of dates, and the time for which it blocks the event loop. */
const STOPS_PER_CHUNK = 4000;

export function createBulkOrigin({ member, now }: MemberWriteContext): MarkOrigin {
  return { id: randomUUID(), markSource: 'bulk', markedAt: now.toISOString(), markedBy: member.id };
}

export function markAsPlanned(
  line: Delivery,
  status: 'delivered' | 'skipped',
  origin: MarkOrigin,
  rules: MarkRules,
): Delivery {
  const { expectedQty, extraQty } = line;
  const returnedCount = line.returnedCount ?? undefined;
  const change = { status, expectedQty, extraQty, returnedCount, skipReason: null };
  return applyLineChange(line, change, origin, rules);
}

function listCustomerIds(lines: readonly Delivery[]): string[] {
  return [...new Set(lines.map((line) => line.customerId))];
}

function planBulkDeliveries(
  lines: readonly StoredDelivery[],
  origin: MarkOrigin,
  rules: MarkRules,
  tracker: ExchangeTracker | null,
): LineUpdate[] {
  return lines.map((stored) => {
    const returnedCount =
      tracker?.deliverLine({ ...stored, deliveredQty: getPlannedQuantity(stored) }) ?? null;
    const line = markAsPlanned({ ...stored, returnedCount }, 'delivered', origin, rules);
    // A completed door quantity can have another product, shift or quantity than `stored`.
    tracker?.recordLine(line);
    return { stored, line };
  });
}

/** Returns the number of stops that it marked. */
async function markLinesDelivered(
  context: MemberWriteContext,
  lines: StoredDelivery[],
  hasAdjustments: boolean,
): Promise<number> {
  if (lines.length === 0) return 0;
  const rules = createMarkRules(
    await loadPriceHistory(context, listCustomerIds(lines), listMarkTimes(lines)),
  );
  const tracker = await loadExchangeTracker(context, lines);
  if (tracker) lines.sort(compareVisits);
  const dateGroups = [...groupBy(lines, (line) => line.date).values()];
  const updates = dateGroups.flatMap((group) =>
    planBulkDeliveries(group, createBulkOrigin(context), rules, tracker),
  );
  await saveLineUpdates(context, updates, { hasAdjustments, products: [] });
  return sumBy(dateGroups, (group) => listCustomerIds(group).length);
}

/** Fills the month's unlocked pending lines. Today's stay pending: that round may still be out. */
export async function markRestDelivered(
  context: MemberWriteContext,
  { month, toDate = context.today, customerIds }: MarkRestInput,
): Promise<MarkRestResult> {
  if (customerIds) {
    const getCustomer = await loadRowLookup(context, customers, customerIds);
    for (const id of customerIds) requireRouteAccess(context.member, getCustomer(id).routeId);
  }
  await catchUpDeliveries(context);
  const lastDate = getEarlierDate(getMonthEndDate(month), addDays(context.today, -1));
  const range = { fromDate: getMonthStartDate(month), toDate: getEarlierDate(lastDate, toDate) };
  const stops = await listStopPolicies(context, { customerIds });
  const getStop = createRowLookup('customers', stops);
  const hasPauseRequest = await loadPauseRequestCheck(context, range);
  const hasAdjustments = (await findUnlockedAdjustments(context, month)).length > 0;
  let markedStopCount = 0;
  for (const chunk of splitDateRange(
    range,
    Math.ceil(STOPS_PER_CHUNK / Math.max(1, stops.length)),
  )) {
    const pendingLines = await listPendingLines(context, { customerIds }, chunk);
    const lines = pendingLines.filter(
      (line) => !isStopLocked(getStop, line) && !hasPauseRequest(line),
    );
    markedStopCount += await markLinesDelivered(context, lines, hasAdjustments);
  }
  await settleWaitingWithdrawals(context);
  return { markedStopCount };
}
