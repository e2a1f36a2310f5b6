import { parseBalanceCell } from './amounts.ts';
import { parseDateCell } from './dates.ts';
import { parseQuantityCell } from './measures.ts';

// For cells whose field is not known yet.

const BLANK_PLACEHOLDER = /^((₹\s*)?[-–—]+|n\.?\/?a\.?|nil|निल|निरंक|null|)$/i;
const MAX_NUMBER_LENGTH = 40;
const NUMBER_WITH_ONE_WORD = /^\p{N}\P{L}*[\p{L}\p{M}]+\.?$/u;

export function isBlankCell(text: string): boolean {
  return BLANK_PLACEHOLDER.test(text);
}

/** Returns the value of an amount in rupees, or of a quantity without its unit. */
export function parseNumberCell(text: string): number | null {
  if (!text || text.length > MAX_NUMBER_LENGTH) return null;
  const amountPaise = parseBalanceCell(text);
  return amountPaise === null ? (parseQuantityCell(text)?.value ?? null) : amountPaise / 100;
}

/** Also true of numbers that no field accepts, such as "0,5", "1+1" or "2 jars". */
export function resemblesNumber(text: string): boolean {
  if (text.length > MAX_NUMBER_LENGTH) return false;
  return (
    parseNumberCell(text) !== null ||
    NUMBER_WITH_ONE_WORD.test(text) ||
    (/\p{N}/u.test(text) && !/\p{L}/u.test(text) && !parseDateCell(text))
  );
}
