import { groupBy, indexById, sumBy } from '../../../../domain/collections.ts';
import { addDays } from '../../../../domain/dates.ts';
import type { Credit } from '../reading/credit.ts';
import { getReferenceKey, isRrn, type StoredRows, type StoredPayment } from './storedRows.ts';

/** A vendor often types a payment days after it arrives, and leaves the date on today. */
export const MAX_DAY_OFFSET = 14;

/** A payment's date minus its credit's. Within these, one customer and amount prove a repeat. */
export const NEAR_DAY_OFFSETS = [0, 1, -1, 2, 3];

const FAR_DAY_OFFSETS = Array.from({ length: MAX_DAY_OFFSET - 3 }, (_, index) => index + 4);

/** Within these, the owner is asked. */
const DAY_OFFSETS = [...NEAR_DAY_OFFSETS, -2, -3, ...FAR_DAY_OFFSETS];

/** The stored payments. Each one accounts for one credit at most, so two equal credits need two. */
export interface PaymentPool {
  /** Takes the payment that an earlier import or a typed reference ties to the credit. */
  takeIdentical(credit: Credit, creditHash: string): StoredPayment | null;
  /** Takes the customer's payment of the same amount, if nothing tells it from the credit. */
  takeNear(credit: Credit, customerId: string, dayOffset: number): StoredPayment | null;
  /** Like `takeNear`, for any payment that `listSimilar` returns. */
  takeSimilar(credit: Credit, customerId: string): StoredPayment | null;
  /** The remaining payments that may record the credit, closest first. */
  listSimilar(credit: Credit): StoredPayment[];
  wasReversed(credit: Credit, creditHash: string, customerId: string | null): boolean;
}

export function createPaymentPool({ payments, links, customers }: StoredRows): PaymentPool {
  const paymentsById = indexById(payments);
  const customersById = indexById(customers);
  const paymentsByReference = groupBy(payments, (payment) => payment.referenceKey);
  const paymentsByAmountAndDate = groupBy(payments, (row) => `${row.amountPaise}:${row.date}`);
  const linksByHash = groupBy(links, (link) => link.creditHash);
  const linksByPaymentId = groupBy(links, (link) => link.paymentId);
  const windowsByDate = new Map<string, string[]>();
  const takenIds = new Set<string>();

  const isAvailable = (payment: StoredPayment): boolean =>
    payment.reversalReason === null && !takenIds.has(payment.id);

  function takePayment(payment: StoredPayment | undefined): StoredPayment | null {
    if (payment) takenIds.add(payment.id);
    return payment ?? null;
  }

  function listLinked(creditHash: string): StoredPayment[] {
    return (
      linksByHash.get(creditHash)?.flatMap((link) => paymentsById.get(link.paymentId) ?? []) ?? []
    );
  }

  function listByReference(credit: Credit): StoredPayment[] {
    return paymentsByReference.get(getReferenceKey(credit) ?? '') ?? [];
  }

  /** The dates of `DAY_OFFSETS`. An SMS without a date can be old, so its window is mirrored. */
  function getWindow({ date, isDateAssumed }: Credit): string[] {
    const key = `${date}:${isDateAssumed}`;
    const dates =
      windowsByDate.get(key) ??
      DAY_OFFSETS.map((dayOffset) => addDays(date, isDateAssumed ? -dayOffset : dayOffset));
    windowsByDate.set(key, dates);
    return dates;
  }

  /** Omits a payment that has another reference of the credit's own kind. */
  function listComparable({ amountPaise, keyKind }: Credit, date?: string): StoredPayment[] {
    const equalPayments = paymentsByAmountAndDate.get(`${amountPaise}:${date}`) ?? [];
    if (keyKind === 'occurrence') return equalPayments;
    return equalPayments.filter(
      ({ id, referenceKey }) =>
        !(keyKind === 'rrn' && isRrn(referenceKey)) &&
        !linksByPaymentId.get(id)?.some((link) => link.keyKind === keyKind),
    );
  }

  /** Cash is another payment, unless the credit exceeds the dues, which hints at a wrong mode. */
  function isPlausibleMode({ mode, customerId, amountPaise }: StoredPayment): boolean {
    return mode !== 'cash' || (customersById.get(customerId)?.balancePaise ?? 0) < amountPaise;
  }

  function listSimilar(credit: Credit): StoredPayment[] {
    const equalPayments = getWindow(credit).flatMap((date) => listComparable(credit, date));
    return [...listByReference(credit), ...equalPayments.filter(isPlausibleMode)].filter(
      isAvailable,
    );
  }

  return {
    takeIdentical(credit, creditHash) {
      const linkedPayment = listLinked(creditHash).find(isAvailable);
      if (linkedPayment) return takePayment(linkedPayment);
      // One transfer can be typed in parts, for a payer's two accounts.
      const parts = listByReference(credit).filter(isAvailable);
      if (sumBy(parts, (part) => part.amountPaise) === credit.amountPaise)
        return parts.map(takePayment)[0] ?? null;
      return takePayment(parts.find((part) => part.amountPaise === credit.amountPaise));
    },
    takeNear(credit, customerId, dayOffset) {
      // Two sources agree on a credit's date. Two rows without references can be two credits.
      const isProven = ({ id }: StoredPayment): boolean =>
        linksByPaymentId
          .get(id)
          ?.every((link) => dayOffset === 0 && link.keyKind !== credit.keyKind) ?? true;
      return takePayment(
        listComparable(credit, getWindow(credit)[DAY_OFFSETS.indexOf(dayOffset)])
          .filter((payment) => payment.customerId === customerId && payment.mode !== 'cash')
          .filter(isAvailable)
          .find(isProven),
      );
    },
    takeSimilar: (credit, customerId) =>
      takePayment(listSimilar(credit).find((payment) => payment.customerId === customerId)),
    listSimilar,
    wasReversed: (credit, creditHash, customerId) =>
      [
        ...listLinked(creditHash),
        ...listByReference(credit),
        ...listComparable(credit, credit.date).filter((row) => row.customerId === customerId),
      ].some((payment) => payment.reversalReason !== null),
  };
}
