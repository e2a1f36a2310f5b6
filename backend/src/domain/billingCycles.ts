import { addDays, getMonth, getMonthEndDate, getWeekday } from './dates.ts';

export const BILLING_CYCLES = ['monthly', 'half_monthly', 'ten_day', 'weekly'] as const;
export type BillingCycle = (typeof BILLING_CYCLES)[number];

const SUNDAY = 0;

/** A month's last day ends every cycle, so no period crosses it. */
function isCycleEndDate(cycle: BillingCycle, date: string): boolean {
  if (date === getMonthEndDate(getMonth(date))) return true;
  switch (cycle) {
    case 'monthly':
      return false;
    case 'half_monthly':
      return date.endsWith('-15');
    case 'ten_day':
      return date.endsWith('-10') || date.endsWith('-20');
    case 'weekly':
      return getWeekday(date) === SUNDAY;
  }
}

/** Returns the latest date, on or before `date`, that ends a cycle. */
export function getLastCycleEndDate(cycle: BillingCycle, date: string): string {
  let endDate = date;
  while (!isCycleEndDate(cycle, endDate)) endDate = addDays(endDate, -1);
  return endDate;
}
