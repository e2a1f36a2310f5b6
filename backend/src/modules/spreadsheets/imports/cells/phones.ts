import { parsePhone, toLatinDigits } from '../../../../domain/typedInput.ts';

export interface PhoneCell {
  /** The first mobile number. */
  mobile: string | null;
  /** Everything else, such as a landline or a second mobile number. */
  otherText: string;
}

/** A spreadsheet decorates numbers: 9876543210.0, '9876543210 and ="9876543210". */
const DECORATIONS = /^'|^="|"$|(?<=\d{10})\.0+$/g;
const SEPARATOR = /[,;/|&\n]| or |(?<=\d{10}) /i;

/** Without this, 080-23456789 would read as the mobile number 8023456789. */
const LANDLINE_PATTERN = /^\(?0\d{2,4}[-) ]+\d{6,8}$/;

/** A spreadsheet saves a number in a narrow column as 9.87654E+09, and its last digits are lost. */
export function isTruncatedNumber(text: string): boolean {
  return /^[\d.]+e\+?\d+$/i.test(text);
}

function parseMobile(text: string): string | null {
  // A number format can add grouping commas.
  const digits = toLatinDigits(text)
    .replace(/(?<=\d),(?=\d{2,3}\b)/g, '')
    .replace(DECORATIONS, '');
  return LANDLINE_PATTERN.test(digits) ? null : parsePhone(digits);
}

export function parsePhoneCell(text: string): PhoneCell {
  const onlyMobile = parseMobile(text);
  if (onlyMobile || text === '0') return { mobile: onlyMobile, otherText: '' };

  const parts = text.split(SEPARATOR).map((part) => part.trim());
  const mobile = parts.map(parseMobile).find(Boolean);
  if (!mobile) return { mobile: null, otherText: text };
  return {
    mobile,
    otherText: parts.filter((part) => part && parseMobile(part) !== mobile).join(', '),
  };
}
