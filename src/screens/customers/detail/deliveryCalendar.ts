import { getLaterDate, getMonthEndDate, getMonthStartDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import { getPlannedQuantity } from '@domain/marks';
import type { Product } from '@domain/product';
import { sumQuantities } from '@domain/quantities';
import type { Schedule } from '@domain/schedule';

import { isSuspendedOn } from '../../subscriptions/scheduleState';

export const DAY_STATES = ['delivered', 'skipped', 'paused', 'unmarked', 'scheduled'] as const;
export type DayState = (typeof DAY_STATES)[number];

export interface DaySummary {
  state: DayState;
  /** What was delivered plus what is still expected. */
  quantity: number;
}

/** Returns null for a day with nothing due and no pause. */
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
  return schedules.some((schedule) => isSuspendedOn(schedule, date))
    ? { state: 'paused', quantity }
    : null;
}

/** Returns the products subscribed to during `month`, then those that were only ordered in it. */
export function listMonthProducts(
  { schedules, products }: { schedules: readonly Schedule[]; products: readonly Product[] },
  monthLines: readonly Delivery[],
  month: string,
): Product[] {
  const subscriptions = schedules
    .map((schedule) => schedule.subscription)
    .filter(
      ({ startDate, endDate }) =>
        startDate <= getMonthEndDate(month) &&
        (endDate === null || endDate >= getLaterDate(startDate, getMonthStartDate(month))),
    );
  const productIds = new Set([...subscriptions, ...monthLines].map((row) => row.productId));
  return [...productIds].flatMap((productId) => products.find(({ id }) => id === productId) ?? []);
}
