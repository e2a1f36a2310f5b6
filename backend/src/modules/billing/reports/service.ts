import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { sumBy } from '../../../domain/collections.ts';
import { REPORT_PERMISSIONS } from '../../../domain/dataAccess.ts';
import {
  getEarlierDate,
  getMonthEndDate,
  getMonthStartDate,
  listDates,
} from '../../../domain/dates.ts';
import { CONTAINER_TYPES } from '../../../domain/enums.ts';
import { hasPermission, requirePermission } from '../../../domain/permissions.ts';
import { getHeldCount } from '../../../domain/returnableTxn.ts';
import {
  sumContainerMovements,
  sumDuesByAge,
  sumLedgerMovement,
  sumPaymentsByMember,
  sumPaymentsByMode,
  sumBalances,
  type BalanceTotals,
} from './balancesRepository.ts';
import { calculateProfit } from './profitService.ts';
import { sumSales, type MonthSales } from './salesRepository.ts';
import type { MonthReport } from './schemas.ts';

const AGE_RANGES = [
  { minAgeDays: 0, maxAgeDays: 30 },
  { minAgeDays: 31, maxAgeDays: 60 },
  { minAgeDays: 61, maxAgeDays: 90 },
  { minAgeDays: 91, maxAgeDays: null },
];

/**
 * Invoices round per line, not per day. Scaling the running total spreads those few paise over the
 * days, so that they add up to `totals.totalPaise`.
 */
function roundDailySales(
  month: string,
  { totals, unroundedByDay }: MonthSales,
): MonthReport['sales']['byDay'] {
  const unroundedByDate = new Map(unroundedByDay.map((day) => [day.date, day.amountPaise]));
  const unroundedTotalPaise = sumBy(unroundedByDay, (day) => day.amountPaise);
  const scale = unroundedTotalPaise === 0 ? 1 : totals.totalPaise / unroundedTotalPaise;
  let runningPaise = 0;
  return listDates(getMonthStartDate(month), getMonthEndDate(month)).map((date) => {
    const previousPaise = Math.round(runningPaise);
    runningPaise += (unroundedByDate.get(date) ?? 0) * scale;
    return { date, amountPaise: Math.round(runningPaise) - previousPaise };
  });
}

async function loadCollections(
  context: ReadContext,
  month: string,
): Promise<MonthReport['collections']> {
  const byMode = await sumPaymentsByMode(context, month);
  const byMember = await sumPaymentsByMember(context, month);
  return { totalPaise: sumBy(byMode, (row) => row.amountPaise), byMode, byMember };
}

async function loadLedgerMovement(
  context: ReadContext,
  month: string,
  totals: BalanceTotals,
): Promise<MonthReport['ledger']> {
  const movement = await sumLedgerMovement(context, month);
  const { invoicedPaise, adjustedPaise, collectedPaise } = movement;
  const closingPaise = totals.duePaise - totals.advancePaise;
  const openingPaise = closingPaise - invoicedPaise - adjustedPaise + collectedPaise;
  return { openingPaise, ...movement, closingPaise };
}

async function loadDues(
  context: ReadContext,
  asOfDate: string,
  { duePaise, advancePaise, depositPaise }: BalanceTotals,
): Promise<MonthReport['dues']> {
  const amountsByIndex = await sumDuesByAge(
    context,
    asOfDate,
    AGE_RANGES.map((range) => range.minAgeDays),
  );
  const byAge = AGE_RANGES.map((range, index) => ({
    ...range,
    amountPaise: amountsByIndex.get(index) ?? 0,
  }));
  return { totalPaise: duePaise, advancePaise, depositPaise, byAge };
}

async function loadContainers(
  context: ReadContext,
  month: string,
  totals: BalanceTotals,
): Promise<MonthReport['containers']> {
  const movements = await sumContainerMovements(context, month);
  return CONTAINER_TYPES.flatMap((type) => {
    const heldCount = getHeldCount(totals, type);
    const movement = movements.find((row) => row.type === type);
    return heldCount === 0 && !movement
      ? []
      : { type, heldCount, issued: 0, returned: 0, lost: 0, ...movement };
  });
}

export async function getMonthReport(
  context: MemberReadContext,
  month: string,
): Promise<MonthReport> {
  for (const flag of REPORT_PERMISSIONS) requirePermission(context.member, flag);
  const asOfDate = getEarlierDate(getMonthEndDate(month), context.today);
  const totals = await sumBalances(context, asOfDate);
  const sales = await sumSales(context, month, { includesDays: true });
  const canViewProfit = hasPermission(context.member, 'manage_accounts');
  return {
    month,
    sales: { ...sales.totals, byDay: roundDailySales(month, sales) },
    profit: canViewProfit ? await calculateProfit(context, month, sales) : null,
    collections: await loadCollections(context, month),
    ledger: await loadLedgerMovement(context, month, totals),
    dues: await loadDues(context, asOfDate, totals),
    containers: await loadContainers(context, month, totals),
  };
}
