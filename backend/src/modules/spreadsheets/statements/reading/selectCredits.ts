import { toMatchKey } from '../../../../domain/matchKey.ts';
import type { Credit, Transaction } from './credit.ts';
import { isBankTransfer } from './narration.ts';

const REVERSAL_PATTERN = /(^|[/-])(rev|ret)[/-]|\b(revers(al|ed)|rvsl|upiret)\b/i;

/** A merchant app's payout repeats payments that its own report lists one by one. */
const SETTLEMENT_PATTERN =
  /\b(settlement|refund|cashback)|one ?97|paytm ?payments? ?ser|phonepe ?(private|pvt|limited|ltd)|resilient ?innov|google ?india ?dig|razorpay ?(software|payments)/i;
const MERCHANT_APP_PATTERN = /\b(phonepe|bharatpe|paytm(?! payments? bank))/i;

function isPayment({ text, note, payerName, isFailed }: Transaction): boolean {
  // A customer's note can say "bill settlement" or "Payment from PhonePe".
  const senderText = `${text.replace(note ?? '', '')} ${payerName ?? ''}`;
  const isSettlement =
    SETTLEMENT_PATTERN.test(senderText) ||
    MERCHANT_APP_PATTERN.test(isBankTransfer(text) ? text : (payerName ?? ''));
  return !isFailed && !isSettlement && !REVERSAL_PATTERN.test(text);
}

export function getTransferKey(reference: string | null, amountPaise: number): string {
  return `${reference}:${Math.abs(amountPaise)}`;
}

export function listDebits(transactions: readonly Transaction[]): Transaction[] {
  return transactions.filter(
    ({ rrn, amountPaise, isFailed }) => rrn && amountPaise < 0 && !isFailed,
  );
}

/** A debit with a credit's RRN and amount reverses it, whichever comes first. */
export function toDebitKeys(debits: readonly Transaction[]): Set<string> {
  return new Set(debits.map(({ rrn, amountPaise }) => getTransferKey(rrn, amountPaise)));
}

/** Returns each credit that can be a customer's payment, once. */
export function selectCredits(transactions: readonly Transaction[], today: string): Credit[] {
  const debitKeys = toDebitKeys(listDebits(transactions));
  const occurrenceCounts = new Map<string, number>();

  function createKey(transaction: Transaction): Pick<Credit, 'key' | 'keyKind'> {
    const { rrn, transactionId, amountPaise, date, text, payerName, payerUpiId } = transaction;
    if (rrn) return { key: getTransferKey(rrn, amountPaise), keyKind: 'rrn' };
    if (transactionId)
      return { key: getTransferKey(transactionId, amountPaise), keyKind: 'transactionId' };
    const content = [date ?? today, amountPaise, toMatchKey(text), payerName, payerUpiId].join();
    const count = (occurrenceCounts.get(content) ?? 0) + 1;
    occurrenceCounts.set(content, count);
    return { key: `${content}:${count}`, keyKind: 'occurrence' };
  }

  const creditsByKey = new Map<string, Credit>();
  for (const transaction of transactions) {
    if (transaction.amountPaise < 0 || !isPayment(transaction)) continue;
    const { key, keyKind } = createKey(transaction);
    if (debitKeys.has(key)) continue;
    const firstCredit = creditsByKey.get(key);
    if (firstCredit) {
      // Two banks' messages about one credit can each name the payer differently.
      firstCredit.payerUpiId ??= transaction.payerUpiId;
      firstCredit.payerName ??= transaction.payerName;
      continue;
    }
    creditsByKey.set(key, {
      ...transaction,
      index: creditsByKey.size,
      date: transaction.date ?? today,
      isDateAssumed: transaction.date === null,
      mode: isBankTransfer(transaction.text) || /\bimps\b/i.test(transaction.text) ? 'bank' : 'upi',
      key,
      keyKind,
    });
  }
  return [...creditsByKey.values()];
}

/**
 * Returns the first date on which a row does not start from another row's balance, which means that
 * a row is missing or misread. The order of rows is ignored, because banks reorder a day's rows.
 */
export function findBalanceGapDate(transactions: readonly Transaction[]): string | null {
  if (transactions.some(({ balancePaise }) => balancePaise === null)) return null;
  const balances = new Set(transactions.map(({ balancePaise }) => balancePaise));
  const startDates = transactions
    .filter(({ balancePaise, amountPaise }) => !balances.has((balancePaise ?? 0) - amountPaise))
    .map(({ date }) => date)
    .sort();
  // The earliest row starts from the opening balance.
  return startDates[1] ?? null;
}
