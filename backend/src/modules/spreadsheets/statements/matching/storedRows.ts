import type { creditLinks } from '../../../../db/schema/statements.ts';
import type { Payment } from '../../../../domain/payment.ts';
import type { PaymentClaim } from '../../../../domain/paymentClaim.ts';
import { normalizeReference } from '../../../../domain/paymentDuplicates.ts';
import type { Transaction } from '../reading/credit.ts';

export type StoredPayment = Pick<
  Payment,
  'id' | 'customerId' | 'amountPaise' | 'date' | 'mode' | 'referenceKey' | 'reversalReason'
>;

export type CreditLink = Omit<
  typeof creditLinks.$inferSelect,
  'businessId' | 'entryNo' | 'createdAt'
>;

/** The stored rows that a statement is matched against. */
export interface StoredRows {
  customers: { id: string; name: string; phone: string | null; balancePaise: number }[];
  payments: StoredPayment[];
  pendingClaims: PaymentClaim[];
  /** Oldest first. */
  links: (CreditLink & { customerId: string; reversalReason: string | null })[];
  ignoredHashes: Set<string>;
}

export function getReference({ rrn, transactionId }: Transaction): string | null {
  return rrn ?? transactionId;
}

export function getReferenceKey(transaction: Transaction): string | null {
  return normalizeReference(getReference(transaction));
}

export function isRrn(referenceKey: string | null): boolean {
  return /^\d{12}$/.test(referenceKey ?? '');
}
