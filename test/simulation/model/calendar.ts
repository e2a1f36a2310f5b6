// A date is YYYY-MM-DD in India, and a time is epoch milliseconds.

const DAY_MS = 86_400_000;
const INDIA_OFFSET_MS = 5.5 * 3_600_000;

export const MIN_DATE = '0001-01-01';

export interface DateRange {
  fromDate: string;
  /** Inclusive. Null has no end. */
  toDate: string | null;
}

/** Each value applies from its date until the next. */
export type Timeline<Value> = Map<string, Value>;

export function getDate(time: number): string {
  return new Date(time + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return getDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function listDates(fromDate: string, toDate: string): string[] {
  const length = countDays(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function getDay(date: string): number {
  return Number(date.slice(8));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getMonthEndDate(month: string): string {
  return addDays(`${getMonth(addDays(`${month}-01`, 31))}-01`, -1);
}

export function getEarliestDate(...dates: string[]): string {
  return dates.reduce((first, second) => (first < second ? first : second));
}

export function getLatestDate(...dates: string[]): string {
  return dates.reduce((first, second) => (first > second ? first : second));
}

export function isInRange(date: string, { fromDate, toDate }: DateRange): boolean {
  return fromDate <= date && (toDate === null || date <= toDate);
}

/** Oldest first. */
export function listEntries<Value>(timeline: Timeline<Value>): [date: string, value: Value][] {
  return [...timeline].sort(([first], [second]) => (first < second ? -1 : 1));
}

export function findValueOn<Value>(timeline: Timeline<Value>, date: string): Value | undefined {
  return listEntries(timeline).findLast(([fromDate]) => fromDate <= date)?.[1];
}
