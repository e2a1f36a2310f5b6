import { randomUUID } from 'node:crypto';
import { loadRowLookup } from '../../db/businessRows.ts';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { customers } from '../../db/schema/index.ts';
import {
  addDays,
  getEarlierDate,
  getMonthEndDate,
  getMonthStartDate,
  listDates,
} from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { compareVisits } from '../../domain/exchanges.ts';
import {
  applyLineChange,
  getPlannedQuantity,
  type MarkOrigin,
  type MarkRules,
} from '../../domain/marks.ts';
import { requireRouteAccess } from '../../domain/permissions.ts';
import type { LineFilter } from '../../domain/schedule.ts';
import { createRowLookup, type RowLookup } from '../../domain/writes.ts';
import { loadPriceHistory } from '../catalogue/index.ts';
import { listPendingLines, listStopPolicies, type StopPolicy } from './deliveryRepository.ts';
import type { MarkRestInput, MarkRestResult } from './deliverySchemas.ts';
import { loadExchangeTracker } from './exchangeService.ts';
import { catchUpDeliveries } from './generationService.ts';
import { createMarkRules, isStopLocked, listMarkTimes } from './lineRules.ts';
import { saveLineUpdates } from './lineUpdateService.ts';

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

/** Returns the number of stops that it marked. */
async function markDateDelivered(
  context: MemberWriteContext,
  filter: LineFilter,
  date: string,
  getStop: RowLookup<StopPolicy>,
): Promise<number> {
  const pendingLines = await listPendingLines(context, filter, { fromDate: date, toDate: date });
  const lines = pendingLines.filter((line) => !isStopLocked(getStop, line));
  if (lines.length === 0) return 0;
  const customerIds = [...new Set(lines.map((line) => line.customerId))];
  const rules = createMarkRules(await loadPriceHistory(context, customerIds, listMarkTimes(lines)));
  const origin = createBulkOrigin(context);
  const tracker = await loadExchangeTracker(context, lines);
  const updates = lines.sort(compareVisits).map((stored) => {
    const returnedCount =
      tracker?.deliverLine({ ...stored, deliveredQty: getPlannedQuantity(stored) }) ?? null;
    const line = markAsPlanned({ ...stored, returnedCount }, 'delivered', origin, rules);
    // A completed door quantity can have another product, shift or quantity than `stored`.
    tracker?.recordLine(line);
    return { stored, line };
  });
  await saveLineUpdates(context, updates);
  return customerIds.length;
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
  const getStop = createRowLookup('customers', await listStopPolicies(context, { customerIds }));
  let markedStopCount = 0;
  for (const date of listDates(getMonthStartDate(month), getEarlierDate(lastDate, toDate))) {
    markedStopCount += await markDateDelivered(context, { customerIds }, date, getStop);
  }
  return { markedStopCount };
}
