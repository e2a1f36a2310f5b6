const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;
const RADIX = 36;

/** Checks the format and the last character, which is a Luhn mod 36 check digit. */
export function isValidGstin(gstin: string): boolean {
  if (!GSTIN_PATTERN.test(gstin)) return false;
  const checksum = [...gstin].reduce((sum, character, index) => {
    const weightedValue = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(weightedValue / RADIX) + (weightedValue % RADIX);
  }, 0);
  return checksum % RADIX === 0;
}
