import {
  addDays,
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthStartDate,
  isDateInRange,
} from './dates.ts';
import type { PayloadInput } from './payloads.ts';
import type { Pause, Subscription } from './rows.ts';

/** A schedule change rewrites pending and assumed rows back to the first of last month at most. */
export function getEarliestReconciledDate(today: string): string {
  return getMonthStartDate(addMonths(getMonth(today), -1));
}

/**
 * Returns the `endDate` after which nothing is due from `stopDate` on. A subscription stopped
 * before it starts ends on the day before its `startDate`, and is never due.
 */
export function calculateEndDate(
  { startDate, endDate }: Pick<Subscription, 'startDate' | 'endDate'>,
  stopDate: string,
): string {
  const lastDueDate = addDays(getLaterDate(stopDate, startDate), -1);
  return endDate === null ? lastDueDate : getEarlierDate(endDate, lastDueDate);
}

/** Returns the changes that end every pause covering `resumeDate`, so that it is due again. */
export function planResume(pauses: readonly Pause[], resumeDate: string): PayloadInput<'pause'>[] {
  return pauses
    .filter((pause) => isDateInRange(resumeDate, pause.fromDate, pause.toDate))
    .map(({ id, fromDate }) =>
      fromDate === resumeDate ? { id, isDeleted: true } : { id, toDate: addDays(resumeDate, -1) },
    );
}
