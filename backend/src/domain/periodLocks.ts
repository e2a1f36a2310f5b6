import { getMonth } from './dates.ts';

/** A final invoice locks its customer's deliveries from the first of its month to its period end. */
export function isDateLocked(lockedThroughDates: readonly string[], date: string): boolean {
  return lockedThroughDates.some(
    (endDate) => date <= endDate && getMonth(date) === getMonth(endDate),
  );
}
