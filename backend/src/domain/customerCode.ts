import { NIL as NIL_UUID, v5 as createUuidV5 } from 'uuid';

// No vowel, so a code spells no word, and none of the look-alikes 0/O/D/Q, 1/I/L, 2/Z, 5/S and 8/B.
const LETTERS = 'CFHJKMNPRTVWXY';
const DIGITS = '34679';

/** Six characters fit the shortest note that a bank keeps. */
const ALPHABETS = [LETTERS, LETTERS, DIGITS, LETTERS, LETTERS, LETTERS];

const CODE_PATTERN = new RegExp(
  `(?<![A-Z0-9])${ALPHABETS.map((alphabet) => `[${alphabet}]`).join('')}`,
  'g',
);

/**
 * Returns a code such as "KM7XPT". Printed QR codes depend on this exact derivation. There are 2.7
 * million codes, so two customers can share one.
 */
export function getCustomerCode(customerId: string): string {
  let remainder = Number.parseInt(createUuidV5(customerId, NIL_UUID).slice(-12), 16);
  let code = '';
  for (const alphabet of ALPHABETS) {
    code += alphabet.charAt(remainder % alphabet.length);
    remainder = Math.floor(remainder / alphabet.length);
  }
  return code;
}

/** Returns the codes that start a word of `text`. Banks change a note's case and drop its spaces. */
export function extractCustomerCodes(text: string): string[] {
  return text.toUpperCase().match(CODE_PATTERN) ?? [];
}
