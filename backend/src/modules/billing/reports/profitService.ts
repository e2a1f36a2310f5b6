import { getOnlyRow } from '../../../db/businessRows.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import { listSyncedRows } from '../../../db/rowSource.ts';
import { indexById, sumBy } from '../../../domain/collections.ts';
import {
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthEndDate,
  getMonthStartDate,
  type DateRange,
} from '../../../domain/dates.ts';
import { sumExpensesByCategory } from '../../rounds/index.ts';
import { calculateMargins } from './margins.ts';
import { getFirstActivityDate, sumAdjustments, sumLostGoods } from './profitRepository.ts';
import type { Profit, ProfitTrend } from './profitSchemas.ts';
import { sumSales, type MonthSales } from './salesRepository.ts';

const TREND_MONTH_COUNT = 12;

/** Nothing here is stored, so a corrected cost or a reversed entry changes every month it touches. */
export async function calculateProfit(
  context: ReadContext,
  month: string,
  { totals, deliveredGoods, deliveryChargeTaxPaise }: MonthSales,
): Promise<Profit> {
  const excludesTax = getOnlyRow(await listSyncedRows(context, 'businesses')).gstin !== null;
  const margins = calculateMargins(totals, deliveredGoods);
  const range = { fromDate: getMonthStartDate(month), toDate: getMonthEndDate(month) };
  const lostGoods = await sumLostGoods(context, range);
  const { chargedPaise, waivedPaise } = await sumAdjustments(context, month);
  const chargeTaxPaise = excludesTax ? deliveryChargeTaxPaise : 0;
  const expensesByCategory = await sumExpensesByCategory(context, range);

  const income = {
    salesPaise: sumBy(margins.byProduct, (row) => row.salesPaise),
    chargesPaise: totals.deliveryChargePaise - chargeTaxPaise + chargedPaise,
  };
  const deductions = {
    costPaise: sumBy(margins.byProduct, (row) => row.costPaise),
    wastedPaise: sumBy(lostGoods, (row) => row.wastedPaise),
    shortPaise: sumBy(lostGoods, (row) => row.shortPaise),
    waivedPaise,
    expensesPaise: sumBy(expensesByCategory, (row) => row.amountPaise),
  };
  const uncostedLosses = lostGoods.flatMap(({ id, name, hasCost }) =>
    hasCost ? [] : { id, name, salesPaise: 0 },
  );
  return {
    profitPaise: sumBy(Object.values(income), Number) - sumBy(Object.values(deductions), Number),
    ...income,
    ...deductions,
    ...margins,
    excludesTax,
    expensesByCategory,
    uncostedProducts: [...indexById([...uncostedLosses, ...margins.uncostedProducts]).values()],
  };
}

/** Keyed by each whole month that `range` touches, from the business's first activity to today. */
export async function calculateMonthlyProfits(
  context: ReadContext,
  range: DateRange,
): Promise<Map<string, Profit>> {
  const firstMonth = getMonth(getLaterDate(range.fromDate, await getFirstActivityDate(context)));
  const lastMonth = getMonth(getEarlierDate(range.toDate, context.today));
  const profitsByMonth = new Map<string, Profit>();
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    profitsByMonth.set(
      month,
      await calculateProfit(context, month, await sumSales(context, month)),
    );
  }
  return profitsByMonth;
}

export async function getProfitTrend(
  context: ReadContext,
  lastMonth: string,
): Promise<ProfitTrend> {
  const firstMonth = addMonths(lastMonth, 1 - TREND_MONTH_COUNT);
  const profitsByMonth = await calculateMonthlyProfits(context, {
    fromDate: getMonthStartDate(firstMonth),
    toDate: getMonthEndDate(lastMonth),
  });
  const items = Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = addMonths(firstMonth, index);
    return { month, profitPaise: profitsByMonth.get(month)?.profitPaise ?? 0 };
  });
  return { items };
}
