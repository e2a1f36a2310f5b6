import { groupBy } from './collections.ts';
import type { Payment } from './payment.ts';
import { toLatinDigits } from './typedInput.ts';

export type PaymentIdentity = Pick<Payment, 'customerId' | 'amountPaise' | 'date' | 'referenceKey'>;

/** The 12-digit number of a UPI or IMPS transfer, possibly typed in groups of four. */
const TRANSFER_NUMBER_PATTERN = /(?:^|\D)(\d{4})[ -]?(\d{4})[ -]?(\d{4})(?!\d)/;
const LABEL_PATTERN =
  /^(?:UPI|UTR|RRN|IMPS|NEFT|RTGS|REFERENCE|REF|TRANSACTION|TXN|CHEQUE|CHECK|CHQ|NUMBER|NO|ID|चेक|नंबर|नं|क्र)+/;

/** A shorter key, such as a cheque number, also occurs in unrelated payments. */
const MIN_UNIQUE_KEY_LENGTH = 8;

/**
 * Returns the key by which references are compared, without case, spacing, labels or leading zeros.
 * Returns null for text without a digit, such as "GPay", which identifies no payment.
 */
export function normalizeReference(reference: string | null): string | null {
  const text = toLatinDigits(reference ?? '').toUpperCase();
  const identifier =
    TRANSFER_NUMBER_PATTERN.exec(text)?.slice(1).join('') ??
    text.replace(/[^A-Z\d\u0900-\u097f]/g, '').replace(LABEL_PATTERN, '');
  const key = identifier.replace(/^0+/, '');
  return /\d/.test(key) ? key : null;
}

function hasUniqueReference({ referenceKey }: PaymentIdentity): boolean {
  return referenceKey !== null && referenceKey.length >= MIN_UNIQUE_KEY_LENGTH;
}

/** True for a repeated reference, or for one customer, amount and date, unless the references differ. */
export function isPossibleDuplicate(first: PaymentIdentity, second: PaymentIdentity): boolean {
  const isSameReference = first.referenceKey !== null && first.referenceKey === second.referenceKey;
  if (hasUniqueReference(first) && hasUniqueReference(second)) return isSameReference;
  const isSameCustomer = first.customerId === second.customerId;
  const isSameAmount = first.amountPaise === second.amountPaise;
  if (isSameReference) return isSameCustomer || isSameAmount;
  return isSameCustomer && isSameAmount && first.date === second.date;
}

export interface DuplicatePair<Row> {
  earlier: Row;
  later: Row;
}

function isUnconfirmedDuplicate(first: Payment, second: Payment): boolean {
  const isConfirmed =
    first.distinctFromIds.includes(second.id) || second.distinctFromIds.includes(first.id);
  return !isConfirmed && isPossibleDuplicate(first, second);
}

/** Pairs each payment with the first earlier one that it may repeat. `payments` is oldest first. */
export function listDuplicatePairs<Row extends Payment>(
  payments: readonly Row[],
): DuplicatePair<Row>[] {
  const paymentsByCustomer = groupBy(payments, (payment) => payment.customerId);
  const paymentsByReference = groupBy(payments, (payment) => payment.referenceKey ?? payment.id);
  return payments.flatMap((later) => {
    const earlier = [
      paymentsByCustomer.get(later.customerId),
      paymentsByReference.get(later.referenceKey ?? later.id),
    ]
      .flatMap((group) => group?.slice(0, group.indexOf(later)) ?? [])
      .find((candidate) => isUnconfirmedDuplicate(candidate, later));
    return earlier ? [{ earlier, later }] : [];
  });
}
