import { dateField } from '../../../../domain/fields.ts';
import { toLatinDigits } from '../../../../domain/typedInput.ts';
import { MONTH_WORDS } from './vocabulary.ts';

const YEAR_FIRST_PATTERN = /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/;
const DAY_FIRST_PATTERN =
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[-/. ]+(?<month>\d{1,2}|[\p{L}\p{M}]+)[-/., ]+(?<year>\d{2}|\d{4})$/iu;
const MONTH_NAME_FIRST_PATTERN =
  /^(?<month>[a-z]+)[. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?[, ]+(?<year>\d{4})$/i;

/** A time with a zone is not matched, because its date in India may differ. */
const LOCAL_TIME_SUFFIX = /[T ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m)?$/i;

/** Returns `YYYY-MM-DD`, or null. A numeric date is day first: 03/04/2026 is 3 April. */
export function parseDateCell(text: string): string | null {
  const dateText = toLatinDigits(text).trim().replace(LOCAL_TIME_SUFFIX, '');
  const match =
    YEAR_FIRST_PATTERN.exec(dateText) ??
    DAY_FIRST_PATTERN.exec(dateText) ??
    MONTH_NAME_FIRST_PATTERN.exec(dateText);
  const { year, month, day } = match?.groups ?? {};
  if (!year || !month || !day) return null;
  const monthNumber = String(MONTH_WORDS.parse(month) ?? month);
  const date = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateField.safeParse(date).data ?? null;
}

export function formatDateCell(date: string): string {
  return date.split('-').reverse().join('/');
}
