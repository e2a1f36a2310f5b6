import type { Language, Pattern } from '../../../../domain/enums.ts';
import type { Pause } from '../../../../domain/pause.ts';
import type { PatternDays } from '../../../../domain/terms.ts';
import { parseDecimal, toLatinDigits } from '../../../../domain/typedInput.ts';
import { formatDateCell, parseDateCell } from './dates.ts';
import { INTERVAL_TEMPLATES, INTERVAL_WORDS, PATTERN_WORDS, WEEKDAY_WORDS } from './vocabulary.ts';

export interface Recurrence extends Partial<PatternDays> {
  /** `onCall` is a product that the customer orders when needed, with no subscription. */
  pattern: Pattern | 'onCall';
}

export type PauseDates = Pick<Pause, 'fromDate' | 'toDate'>;

export interface QuantityChange {
  effectiveFrom: string;
  quantity: number;
}

/** Returns null unless every item parses. */
function parseList<Item>(
  text: string,
  separator: RegExp,
  parseItem: (itemText: string) => Item | null,
): Item[] | null {
  const items = text
    .split(separator)
    .map((itemText) => itemText.trim())
    .filter(Boolean)
    .map(parseItem);
  return items.length > 0 && items.every((item) => item !== null) ? items : null;
}

/** Parses "Mon", the range "Fri-Sun", or the list "Mon-Wed-Fri". */
function parseWeekdayGroup(text: string): number[] | null {
  const weekdays = parseList(text, /-/, WEEKDAY_WORDS.parse);
  if (weekdays?.length !== 2) return weekdays;
  const [first = 0, last = 0] = weekdays;
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);
}

/** Parses "Weekly", "Fortnightly" or "Every 3 days". */
function parseIntervalDays(text: string): number | null {
  const [, prefix, digits, suffix] = /^(\D*\s)?(\d+)(\D*)$/.exec(toLatinDigits(text)) ?? [];
  if (!digits) return INTERVAL_WORDS.parse(text);
  const unitDayCount = INTERVAL_TEMPLATES.parse(`${prefix ?? ''}N${suffix ?? ''}`);
  return unitDayCount && unitDayCount * Number(digits);
}

/** Parses "Monthly: 1, 15" or "Monthly 1st, 15th". */
function parseMonthDays(text: string): number[] | null {
  const [, word = '', dayList = ''] = /^(\D+)(\d.*)$/.exec(toLatinDigits(text)) ?? [];
  if (PATTERN_WORDS.parse(word) !== 'monthly') return null;
  const days = parseList(dayList, /[\s,;&]/, (dayText) =>
    /^\d+(st|nd|rd|th)?$/i.test(dayText) ? parseInt(dayText, 10) : null,
  );
  return days && [...new Set(days)].sort((first, second) => first - second);
}

/** Parses a pattern word, an interval, month days, weekdays ("Mon to Sat") or a list of dates. */
export function parseRecurrenceCell(text: string): Recurrence | null {
  const pattern = PATTERN_WORDS.parse(text);
  if (pattern) return { pattern };

  const intervalDays = parseIntervalDays(text);
  if (intervalDays !== null) return { pattern: 'interval', intervalDays };

  const monthDays = parseMonthDays(text);
  if (monthDays) return { pattern: 'monthly', monthDays };

  const weekdayText = text.replace(/ ?[-–] ?| (to|से|ते) /gi, '-');
  const weekdays = parseList(weekdayText, /[\s,;/&+]/, parseWeekdayGroup);
  if (weekdays) return { pattern: 'weekdays', weekdays: [...new Set(weekdays.flat())].sort() };

  const dates = parseList(text, /[,;]/, parseDateCell);
  return dates && { pattern: 'custom', customDates: [...new Set(dates)].sort() };
}

export function formatRecurrenceCell(
  { pattern, weekdays, customDates, intervalDays, monthDays }: Recurrence,
  language: Language,
): string {
  if (pattern === 'custom') return (customDates ?? []).map(formatDateCell).join(', ');
  if (pattern === 'weekdays')
    return (weekdays ?? []).map((weekday) => WEEKDAY_WORDS.format(weekday, language)).join(', ');
  if (pattern === 'interval')
    return INTERVAL_TEMPLATES.format(1, language).replace('N', String(intervalDays));
  const word = PATTERN_WORDS.format(pattern, language);
  return pattern === 'monthly' && monthDays ? `${word}: ${monthDays.join(', ')}` : word;
}

/** Parses "10/11/2026 - 12/11/2026; 01/12/2026 -". The second pause has no end date. */
export function parsePausesCell(text: string): PauseDates[] | null {
  return parseList(text, /;/, (pauseText) => {
    const [, fromText = '', toText] = /^(.+?) (?:-|–|to|से|ते)(?: (.+))?$/i.exec(pauseText) ?? [];
    const fromDate = parseDateCell(fromText);
    if (!fromDate) return null;
    if (!toText) return { fromDate, toDate: null };
    const toDate = parseDateCell(toText);
    return toDate ? { fromDate, toDate } : null;
  });
}

export function formatPausesCell(pauses: readonly PauseDates[]): string {
  return pauses
    .map(({ fromDate, toDate }) =>
      `${formatDateCell(fromDate)} - ${formatDateCell(toDate ?? '')}`.trim(),
    )
    .join('; ');
}

/** Parses items of the form "15/11/2026: value". Returns null if a date repeats. */
export function parseDatedList<Value extends object>(
  text: string,
  separator: RegExp,
  parseValue: (valueText: string) => Value | null,
): (Value & { effectiveFrom: string })[] | null {
  const changes = parseList(text, separator, (changeText) => {
    const [, dateText = '', valueText = ''] = /^([^:]+):(.+)$/.exec(changeText) ?? [];
    const effectiveFrom = parseDateCell(dateText);
    const value = parseValue(valueText.trim());
    return effectiveFrom && value ? { ...value, effectiveFrom } : null;
  });
  const distinctDates = new Set(changes?.map((change) => change.effectiveFrom));
  return distinctDates.size === changes?.length ? changes : null;
}

/** Parses "15/11/2026: 2; 01/12/2026: 1.5". */
export function parseQuantityChangesCell(text: string): QuantityChange[] | null {
  return parseDatedList(text, /;/, (quantityText) => {
    const quantity = parseDecimal(quantityText);
    return quantity === null ? null : { quantity };
  });
}

export function formatQuantityChangesCell(changes: readonly QuantityChange[]): string {
  return changes
    .map(({ effectiveFrom, quantity }) => `${formatDateCell(effectiveFrom)}: ${quantity}`)
    .join('; ');
}
