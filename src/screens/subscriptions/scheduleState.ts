import { isDateInRange } from '@domain/dates';
import type { Pause } from '@domain/pause';
import { isHolidayOn, isPausedOn, type Schedule } from '@domain/schedule';

import type { ProductSchedule } from '../../hooks/queries/customers';

/** True when a pause or a holiday covers `date` within the subscription's own dates. */
export function isSuspendedOn(schedule: Schedule, date: string): boolean {
  const { startDate, endDate } = schedule.subscription;
  return (
    isDateInRange(date, startDate, endDate) &&
    (isPausedOn(schedule, date) || isHolidayOn(schedule, date))
  );
}

/** Returns the current and future pauses, earliest first. */
export function listRemainingPauses({ pauses }: Schedule, today: string): Pause[] {
  return pauses
    .filter(({ toDate }) => toDate === null || toDate >= today)
    .sort((first, second) => first.fromDate.localeCompare(second.fromDate));
}

export function formatProductNames(schedules: readonly ProductSchedule[]): string {
  return [...new Set(schedules.map(({ product }) => product.name))].join(', ');
}
