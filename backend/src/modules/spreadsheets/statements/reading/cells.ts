import { parseAmountCell } from '../../imports/cells/amounts.ts';
import { parseDateCell } from '../../imports/cells/dates.ts';
import { isBlankCell } from '../../imports/cells/numbers.ts';

const TIME_SUFFIX = /,? (at )?\d{1,2}:\d{2}(:\d{2})?( ?[ap]m)?( ist)?$/i;
const DIRECTION_SUFFIX = / ?\(?(cr|dr)\.?\)?$/i;
/** What remains of an RRN that a spreadsheet has saved as 6.12346E+11. */
const ROUNDED_NUMBER = /^\d+0{6}$/;
const NUMERIC_DATE = /^(\d{1,2})([-/.])(\d{1,2})(?=\2)/;

/** Apps write U+202F before "PM", and wrap cells in apostrophes to keep them as text. */
export function normalizeCell(text: string): string {
  return text.replace(/^'|'$/g, '').replace(/\s+/g, ' ').trim();
}

/** Also reads "03Apr26" and "Apr 03, 2026, 7:15 PM". */
export function parseStatementDate(text: string): string | null {
  return parseDateCell(
    text.replace(TIME_SUFFIX, '').replace(/^(\d\d?)([a-z]{3})(?=\d)/i, '$1 $2 '),
  );
}

export function isNumericDate(text: string): boolean {
  return NUMERIC_DATE.test(text);
}

/** True of "04/25/2026", which proves that the "04/03/2026" of the same file is not 4 March. */
export function isMonthFirstDate(text: string): boolean {
  const [, first, , second] = NUMERIC_DATE.exec(text) ?? [];
  return Number(first) <= 12 && Number(second) > 12;
}

/** Returns paise: 0 for a blank cell, negative for "500 Dr", and null for an unreadable cell. */
export function parseSignedAmount(text: string): number | null {
  if (isBlankCell(text)) return 0;
  const amountPaise = parseAmountCell(text.replace(DIRECTION_SUFFIX, '').replace(/^\+ ?/, ''));
  if (amountPaise === null) return null;
  const isDebit = DIRECTION_SUFFIX.exec(text)?.[1]?.toLowerCase() === 'dr';
  return isDebit ? -Math.abs(amountPaise) : amountPaise;
}

/** Banks pad an RRN with zeros, or prefix it with "UPI-". */
export function parseRrnCell(text: string): string | null {
  if (ROUNDED_NUMBER.test(text)) return null;
  return /^(?:(?:upi|imps)[- /]?)?0*(?!0{4})(\d{12})$/i.exec(text)?.[1] ?? null;
}

/** Refuses what many rows can share: "XXXXXXXX8901", "6.12E+11", zeros and cheque numbers. */
export function parseTransactionIdCell(text: string): string | null {
  if (ROUNDED_NUMBER.test(text)) return null;
  return /^(?!.*xxx)(?!0{4})(?=.*[1-9])[\w-]{10,60}$/i.test(text) ? text : null;
}
