import type { MemberReadContext } from '../../../db/contexts.ts';
import { sumBy } from '../../../domain/collections.ts';
import { addMonths } from '../../../domain/dates.ts';
import type { MonthSummary, MonthSummaryQuery } from './schemas.ts';
import {
  countUnbilledCustomers,
  countUnmarkedStopsByDate,
  listDeliveryMonths,
  sumInvoices,
} from './summaryRepository.ts';

async function listEarlierUnbilledMonths(
  context: MemberReadContext,
  query: MonthSummaryQuery,
): Promise<string[]> {
  const unbilledMonths: string[] = [];
  for (const month of await listDeliveryMonths(context, addMonths(query.month, -1))) {
    const customerCount = await countUnbilledCustomers(context, { ...query, month });
    if (customerCount > 0) unbilledMonths.push(month);
  }
  return unbilledMonths;
}

export async function getMonthSummary(
  context: MemberReadContext,
  query: MonthSummaryQuery,
): Promise<MonthSummary> {
  const totals = await sumInvoices(context, query);
  const unmarkedDates = await countUnmarkedStopsByDate(context, query);
  return {
    ...totals,
    collectedPaise: totals.billedPaise - totals.outstandingPaise,
    unbilledCustomerCount: await countUnbilledCustomers(context, query),
    unmarkedStopCount: sumBy(unmarkedDates, (day) => day.stopCount),
    unmarkedDates,
    earlierUnbilledMonths: await listEarlierUnbilledMonths(context, query),
  };
}
