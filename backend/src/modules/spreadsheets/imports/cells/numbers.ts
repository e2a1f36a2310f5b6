import { parseAmountCell } from './amounts.ts';
import { parseDateCell } from './dates.ts';
import { parseMeasureCell } from './measures.ts';

// For cells whose field is not known yet.

const BLANK_PLACEHOLDER = /^((₹\s*)?[-–—]+|n\.?\/?a\.?|nil|null|)$/i;
const MAX_NUMBER_LENGTH = 40;

export function isBlankCell(text: string): boolean {
  return BLANK_PLACEHOLDER.test(text);
}

/** Returns the value of an amount in rupees, or of a quantity without its unit. */
export function parseNumberCell(text: string): number | null {
  if (!text || text.length > MAX_NUMBER_LENGTH) return null;
  const amountPaise = parseAmountCell(text);
  return amountPaise === null ? (parseMeasureCell(text)?.value ?? null) : amountPaise / 100;
}

/** Also true of numbers that no field accepts, such as "0,5" or "1+1". */
export function resemblesNumber(text: string): boolean {
  if (text.length > MAX_NUMBER_LENGTH) return false;
  return (
    parseNumberCell(text) !== null ||
    (/\p{N}/u.test(text) && !/\p{L}/u.test(text) && !parseDateCell(text))
  );
}
