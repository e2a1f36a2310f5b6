import { indexById, sumBy } from '@domain/collections';
import { sumCorrectionPaise } from '@domain/corrections';
import type { Customer } from '@domain/customer';
import { getMonthEndDate, getMonthStartDate, listDates } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import type { Holiday } from '@domain/holiday';
import { getPlannedQuantity } from '@domain/marks';
import type { Product } from '@domain/product';
import { sumQuantities } from '@domain/quantities';
import { findHolidayOn, isRunningOn, type Schedule } from '@domain/schedule';
import { listTermsPeriods } from '@domain/terms';
import { sumUnbilledMonths } from '@domain/unbilled';

import { findSuspension } from '../../subscriptions/scheduleState';

export const DAY_STATES = [
  'delivered',
  'skipped',
  'paused',
  'holiday',
  'unmarked',
  'scheduled',
] as const;
export type DayState = (typeof DAY_STATES)[number];

export interface DaySummary {
  state: DayState;
  /** What was delivered plus what is still expected. */
  quantity: number;
}

/** Returns null for a day with nothing due and no pause or holiday. */
export function summarizeDay(
  lines: readonly Delivery[],
  { schedules, date, today }: { schedules: readonly Schedule[]; date: string; today: string },
): DaySummary | null {
  const quantity = sumQuantities(
    lines.map((line) => (line.status === 'pending' ? getPlannedQuantity(line) : line.deliveredQty)),
  );
  if (lines.some((line) => line.status === 'pending'))
    return { state: date < today ? 'unmarked' : 'scheduled', quantity };
  if (lines.some((line) => line.status === 'delivered')) return { state: 'delivered', quantity };
  if (lines.length > 0) return { state: 'skipped', quantity };
  const [state] = schedules.flatMap((schedule) => findSuspension(schedule, date) ?? []);
  return state ? { state, quantity } : null;
}

/** Lists the holidays that stop one of `schedules` during `month`, earliest first. */
export function listMonthHolidays(schedules: readonly Schedule[], month: string): Holiday[] {
  const holidays = listDates(getMonthStartDate(month), getMonthEndDate(month)).flatMap((date) =>
    schedules
      .filter((schedule) => isRunningOn(schedule, date))
      .flatMap((schedule) => findHolidayOn(schedule, date) ?? []),
  );
  return [...indexById(holidays).values()];
}

/** Returns the products subscribed to during `month`, then those that were only ordered in it. */
export function listMonthProducts(
  { schedules, products }: { schedules: readonly Schedule[]; products: readonly Product[] },
  monthLines: readonly Delivery[],
  month: string,
): Product[] {
  const periods = schedules
    .flatMap((schedule) => listTermsPeriods(schedule, ['productId'], getMonthStartDate(month)))
    .filter(({ fromDate }) => fromDate <= getMonthEndDate(month));
  const productIds = new Set([...periods, ...monthLines].map((row) => row.productId));
  return [...productIds].flatMap((productId) => products.find(({ id }) => id === productId) ?? []);
}

interface MonthAmount {
  kind: 'billed' | 'corrected' | 'unbilled';
  amountPaise: number;
}

/** The parts of the month's amount that are not 0. */
export function listMonthAmounts(
  { unbilledMonths }: Customer,
  month: string,
  monthLines: readonly Delivery[],
  finalInvoices: readonly { subtotalPaise: number }[],
): MonthAmount[] {
  const unbilled = unbilledMonths?.filter((candidate) => candidate.month === month) ?? [];
  const amounts: MonthAmount[] = [
    { kind: 'billed', amountPaise: sumBy(finalInvoices, (invoice) => invoice.subtotalPaise) },
    { kind: 'corrected', amountPaise: sumBy(monthLines, sumCorrectionPaise) },
    { kind: 'unbilled', amountPaise: sumUnbilledMonths(unbilled) },
  ];
  return amounts.filter(({ amountPaise }) => amountPaise !== 0);
}
