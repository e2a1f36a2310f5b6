import { createRowLookup, loadRowLookup } from '../../db/businessRows.ts';
import type { MemberWriteContext, ReadContext, WriteContext } from '../../db/contexts.ts';
import { customers } from '../../db/schema/index.ts';
import {
  addDays,
  getEarlierDate,
  getMonthEndDate,
  getMonthStartDate,
  listDates,
} from '../../domain/dates.ts';
import { loadPriceIndex } from '../prices/repository.ts';
import { requireRouteAccess } from '../routes/access.ts';
import type { LineFilter } from '../subscriptions/repository.ts';
import { endSubscriptions } from '../subscriptions/service.ts';
import { catchUpDeliveries } from './generationService.ts';
import { isStopLocked, markAsPlanned } from './lineRules.ts';
import { saveLineUpdates } from './lineUpdateService.ts';
import {
  listPendingLines,
  listStopPolicies,
  type OpenDateRange,
  type StoredDelivery,
} from './repository.ts';
import type { MarkRestInput, MarkRestResult } from './schemas.ts';

async function listUnlockedPendingLines(
  context: ReadContext,
  filter: LineFilter,
  range: OpenDateRange,
): Promise<StoredDelivery[]> {
  const lines = await listPendingLines(context, filter, range);
  if (lines.length === 0) return [];
  const customerIds = lines.map((line) => line.customerId);
  const getStop = createRowLookup(customers, await listStopPolicies(context, { customerIds }));
  return lines.filter((line) => !isStopLocked(getStop, line));
}

/** Ends the subscriptions and cancels the pending orders, so that nothing is due from `stopDate`. */
export async function cancelDeliveries(
  context: WriteContext,
  filter: LineFilter,
  stopDate: string,
): Promise<void> {
  await endSubscriptions(context, filter, stopDate);
  const range = { fromDate: stopDate, toDate: null };
  const lines = await listUnlockedPendingLines(context, filter, range);
  const updates = lines.map((stored) => ({ stored, line: { ...stored, expectedQty: 0 } }));
  await saveLineUpdates(context, updates);
}

/** Returns the number of stops that it marked. */
async function markDateDelivered(
  context: MemberWriteContext,
  filter: LineFilter,
  date: string,
): Promise<number> {
  const lines = await listUnlockedPendingLines(context, filter, { fromDate: date, toDate: date });
  if (lines.length === 0) return 0;
  const { member, now } = context;
  const customerIds = [...new Set(lines.map((line) => line.customerId))];
  const prices = await loadPriceIndex(context, customerIds);
  const origin = { markSource: 'bulk', markedAt: now.toISOString(), markedBy: member.id } as const;
  const updates = lines.map((stored) => ({ stored, line: markAsPlanned(stored, origin, prices) }));
  await saveLineUpdates(context, updates);
  return customerIds.length;
}

/** Fills the month's unlocked pending lines. Today's stay pending: that round may still be out. */
export async function markRestDelivered(
  context: MemberWriteContext,
  { month, customerIds }: MarkRestInput,
): Promise<MarkRestResult> {
  if (customerIds) {
    const getCustomer = await loadRowLookup(context, customers, customerIds);
    for (const id of customerIds) requireRouteAccess(context.member, getCustomer(id).routeId);
  }
  await catchUpDeliveries(context);
  const lastDate = getEarlierDate(getMonthEndDate(month), addDays(context.today, -1));
  let markedStopCount = 0;
  for (const date of listDates(getMonthStartDate(month), lastDate)) {
    markedStopCount += await markDateDelivered(context, { customerIds }, date);
  }
  return { markedStopCount };
}
