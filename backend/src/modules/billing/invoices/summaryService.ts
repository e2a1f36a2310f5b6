import type { MemberReadContext } from '../../../db/contexts.ts';
import { checkMonthlyRates } from '../../../db/monthlyRates.ts';
import { sumBy } from '../../../domain/collections.ts';
import { addDays, addMonths } from '../../../domain/dates.ts';
import type { RateOptions } from './expressions.ts';
import type { MonthSummary, MonthSummaryQuery } from './schemas.ts';
import {
  countUnbilledCustomers,
  countUnmarkedStopsByDate,
  listDeliveryMonths,
  listUnmarkedDates,
  sumDrafts,
  sumFinalInvoices,
} from './summaryRepository.ts';

async function listEarlierUnbilledMonths(
  context: MemberReadContext,
  query: MonthSummaryQuery,
  options: RateOptions,
): Promise<string[]> {
  const unbilledMonths: string[] = [];
  for (const month of await listDeliveryMonths(context, addMonths(query.month, -1))) {
    const customerCount = await countUnbilledCustomers(context, { ...query, month }, options);
    if (customerCount > 0) unbilledMonths.push(month);
  }
  return unbilledMonths;
}

export async function getMonthSummary(
  context: MemberReadContext,
  query: MonthSummaryQuery,
): Promise<MonthSummary> {
  const options = { includesMonthlyRates: await checkMonthlyRates(context) };
  const totals = await sumFinalInvoices(context, query);
  // Today's round may still be out, and no invoice locks it then.
  const unmarkedDates = await countUnmarkedStopsByDate(context, query, addDays(context.today, -1));
  return {
    ...totals,
    ...(await sumDrafts(context, query)),
    correctionPaise:
      totals.collectedPaise + totals.roundOffPaise + totals.outstandingPaise - totals.billedPaise,
    unbilledCustomerCount: await countUnbilledCustomers(context, query, options),
    unmarkedStopCount: sumBy(unmarkedDates, (day) => day.stopCount),
    unmarkedDates,
    earlierUnbilledMonths: await listEarlierUnbilledMonths(context, query, options),
  };
}

export async function getUnmarkedDates(context: MemberReadContext): Promise<{ dates: string[] }> {
  return { dates: await listUnmarkedDates(context) };
}
