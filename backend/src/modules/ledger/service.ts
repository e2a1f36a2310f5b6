import type { WriteContext } from '../../db/contexts.ts';
import { LEDGER_KIND_BY_REASON, type LedgerReason } from '../../domain/billingEnums.ts';
import { addToStoredAmounts, insertLedgerEntries } from './repository.ts';

export interface LedgerPosting {
  customerId: string;
  date: string;
  reason: LedgerReason;
  /** Positive is a debit, which raises the customer's dues. Negative is a credit. */
  amountPaise: number;
  refId: string;
  note?: string | null;
}

/** Appends the entries in order and updates the stored balances, in two statements. */
export async function postLedgerEntries(
  context: WriteContext,
  postings: readonly LedgerPosting[],
): Promise<void> {
  if (postings.length === 0) return;
  await insertLedgerEntries(
    context,
    postings.map(({ customerId, date, reason, amountPaise, refId, note }) => ({
      businessId: context.businessId,
      customerId,
      date,
      kind: LEDGER_KIND_BY_REASON[reason],
      reason,
      debitPaise: Math.max(amountPaise, 0),
      creditPaise: Math.max(-amountPaise, 0),
      refId,
      note,
      createdAt: context.now,
    })),
  );
  await addToStoredAmounts(context, 'balancePaise', postings);
}

/** For new customers. A negative amount is an advance, and 0 posts nothing. */
export async function postOpeningBalances(
  context: WriteContext,
  balances: readonly Pick<LedgerPosting, 'customerId' | 'date' | 'amountPaise'>[],
): Promise<void> {
  await postLedgerEntries(
    context,
    balances
      .filter((balance) => balance.amountPaise !== 0)
      .map((balance) => ({ ...balance, reason: 'opening_balance', refId: balance.customerId })),
  );
}
