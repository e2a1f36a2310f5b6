import { addMonths, getMonth, getMonthEndDate, getMonthStartDate } from '@domain/dates';

export const PERIODS = [
  'thisMonth',
  'lastMonth',
  'thisFinancialYear',
  'lastFinancialYear',
] as const;
export type Period = (typeof PERIODS)[number];

export interface PeriodDates {
  fromDate: string;
  toDate: string;
}

/** India's financial year runs from April to March. */
function getFinancialYearStartMonth(month: string): string {
  const april = `${month.slice(0, 'YYYY'.length)}-04`;
  return month >= april ? april : addMonths(april, -12);
}

export function getPeriodDates(period: Period, today: string): PeriodDates {
  const month = getMonth(today);
  const yearStartMonth = getFinancialYearStartMonth(month);
  switch (period) {
    case 'thisMonth':
      return { fromDate: getMonthStartDate(month), toDate: today };
    case 'lastMonth':
      return {
        fromDate: getMonthStartDate(addMonths(month, -1)),
        toDate: getMonthEndDate(addMonths(month, -1)),
      };
    case 'thisFinancialYear':
      return { fromDate: getMonthStartDate(yearStartMonth), toDate: today };
    case 'lastFinancialYear':
      return {
        fromDate: getMonthStartDate(addMonths(yearStartMonth, -12)),
        toDate: getMonthEndDate(addMonths(yearStartMonth, -1)),
      };
  }
}

export function findMatchingPeriod(
  { fromDate, toDate }: PeriodDates,
  today: string,
): Period | undefined {
  return PERIODS.find((period) => {
    const dates = getPeriodDates(period, today);
    return dates.fromDate === fromDate && dates.toDate === toDate;
  });
}
