import type { Change } from './changes.ts';
import { addDays } from './dates.ts';
import { HttpError } from './httpError.ts';

// These limits bound the lines that one schedule change rewrites.

const MAX_BACKDATED_DAY_COUNT = 120;
const MAX_QUEUED_DAY_COUNT = 365;

/** The earliest date that a change entered on `enteredDate` may reach. */
export function getEarliestChangeDate(enteredDate: string): string {
  return addDays(enteredDate, -MAX_BACKDATED_DAY_COUNT);
}

/** The earliest date on which an outbox item that arrives `today` is taken to have been entered. */
export function getEarliestEnteredDate(today: string): string {
  return addDays(today, -MAX_QUEUED_DAY_COUNT);
}

export function requireWithinBackdatingLimit(
  changes: readonly Change[],
  enteredDate: string,
): void {
  const earliestDate = getEarliestChangeDate(enteredDate);
  for (const change of changes) {
    if (change.kind !== 'reconcile' || change.range.fromDate >= earliestDate) continue;
    const message = `fromDate (${change.range.fromDate}) precedes earliestDate (${earliestDate})`;
    throw new HttpError(422, 'DATE_TOO_OLD', message, { earliestDate });
  }
}
