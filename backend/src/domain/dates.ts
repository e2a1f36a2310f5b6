import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// A date is a `YYYY-MM-DD` string in Asia/Kolkata and a month is `YYYY-MM`, so both compare with
// `<` and `>`. Arithmetic runs in UTC, which makes it independent of the host's time zone.

/** India has no daylight saving. dayjs's timezone plugin returns wrong dates on Hermes. */
const INDIA_OFFSET_MINUTES = 330;

/** Sunday through Saturday. */
export const WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. */
export type Instant = Date | string | number;

/** Several times faster than `format`, which parses its pattern on every call. */
function formatDate(date: Dayjs): string {
  const parts = [date.year(), date.month() + 1, date.date()];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 4 : 2, '0')).join('-');
}

export function getBusinessDate(instant: Instant): string {
  return formatDate(dayjs.utc(instant).add(INDIA_OFFSET_MINUTES, 'minute'));
}

/** Returns the 24-hour `HH:mm` time in Asia/Kolkata. */
export function getBusinessTime(instant: Instant): string {
  return dayjs.utc(instant).add(INDIA_OFFSET_MINUTES, 'minute').format('HH:mm');
}

export function addDays(date: string, dayCount: number): string {
  return formatDate(dayjs.utc(date).add(dayCount, 'day'));
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

/** Returns 1 through 31. */
export function getMonthDay(date: string): number {
  return Number(date.slice('YYYY-MM-'.length));
}

/** Both bounds are inclusive. The list is empty when `toDate` precedes `fromDate`. */
export function listDates(fromDate: string, toDate: string): string[] {
  const length = Math.max(0, countDaysBetween(fromDate, toDate) + 1);
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

export function splitDateRange({ fromDate, toDate }: DateRange, dayCount: number): DateRange[] {
  return listDates(fromDate, toDate)
    .filter((_, index) => index % dayCount === 0)
    .map((date) => ({
      fromDate: date,
      toDate: getEarlierDate(addDays(date, dayCount - 1), toDate),
    }));
}

/** Both bounds are inclusive. A null `toDate` is an open range. */
export function isDateInRange(date: string, fromDate: string, toDate: string | null): boolean {
  return fromDate <= date && (toDate === null || date <= toDate);
}

export function getEarlierDate(firstDate: string, secondDate: string): string {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getMonthStartDate(month: string): string {
  return `${month}-01`;
}

export function getMonthEndDate(month: string): string {
  return formatDate(dayjs.utc(getMonthStartDate(month)).endOf('month'));
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(getMonthStartDate(month)).add(monthCount, 'month').format('YYYY-MM');
}

/** Both bounds are inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

/** A null `toDate` is an open range. */
export interface OpenDateRange {
  fromDate: string;
  toDate: string | null;
}

/** Returns the version with the latest `effectiveFrom` on or before `date`. */
export function findVersionInForce<Version extends { effectiveFrom: string }>(
  versions: readonly Version[],
  date: string,
): Version | undefined {
  let latest: Version | undefined;
  for (const version of versions) {
    const isLater = !latest || version.effectiveFrom > latest.effectiveFrom;
    if (version.effectiveFrom <= date && isLater) latest = version;
  }
  return latest;
}

/** Returns a copy, earliest first. */
export function sortVersions<Version extends { effectiveFrom: string }>(
  versions: readonly Version[],
): Version[] {
  return [...versions].sort((first, second) =>
    first.effectiveFrom < second.effectiveFrom ? -1 : 1,
  );
}
