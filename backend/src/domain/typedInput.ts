const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Plain digits, Indian grouping (1,00,000) or Western grouping (100,000). "1,5" matches none. */
const DECIMAL_PATTERN = /^[-+]?(\d+|[1-9]\d?(,\d{2})*,\d{3}|[1-9]\d{0,2}(,\d{3})+)?(\.\d*)?$/;
/** A currency prefix (group 1 keeps a minus sign before it), or a currency suffix. */
const CURRENCY_MARKS = /(^-?)\s*(?:₹|inr|रुपये|(?:rs|रु|रू)\.?)\s*|(?:₹|rs|inr|रुपये|रु|रू|\/-)\.?$/gi;
const PHONE_PATTERN = /^(?:\+91|0091|91|0)?([6-9]\d{9})$/;

export function toLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/** Returns null unless `text` is one unambiguous number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = toLatinDigits(text).trim();
  const isDecimal = /\d/.test(normalizedText) && DECIMAL_PATTERN.test(normalizedText);
  return isDecimal ? Number(normalizedText.replaceAll(',', '')) : null;
}

/** Parses "1,500", "₹ 60.5" or "Rs. 200/-". Returns null for a fraction of a paisa. */
export function parseRupeesToPaise(text: string): number | null {
  const rupees = parseDecimal(text.trim().replace(CURRENCY_MARKS, '$1'));
  if (rupees === null) return null;
  const amountPaise = Math.round(rupees * 100);
  return amountPaise / 100 === rupees ? amountPaise : null;
}

/** Returns the ten digits of an Indian mobile number, or null if `text` is not one. */
export function parsePhone(text: string): string | null {
  // Numbers copied from a contacts app carry direction marks (U+200E, U+202A to U+202C).
  const digits = toLatinDigits(text).replace(/[\s().\u200e\u202a-\u202c-]/g, '');
  return PHONE_PATTERN.exec(digits)?.[1] ?? null;
}
