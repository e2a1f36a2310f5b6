const MAX_INITIAL_COUNT = 3;

/** Returns the initials of `businessName`, or "BILL" if it has none in Latin letters. */
export function suggestInvoicePrefix(businessName: string): string {
  const initials = businessName.split(/\s+/).flatMap((word) => /^[a-z]/i.exec(word)?.[0] ?? []);
  return initials.slice(0, MAX_INITIAL_COUNT).join('').toUpperCase() || 'BILL';
}
