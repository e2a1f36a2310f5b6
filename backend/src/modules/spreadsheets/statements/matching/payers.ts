import { splitWords } from '../../../../domain/search/words.ts';
import type { TransferDetails } from '../reading/credit.ts';

const MOBILE_PATTERN = /(?<![\d*])(?:91)?([6-9]\d{9})(?!\d)/;
const WHOLE_UPI_ID_PATTERN = /^(?!.*xxx)[\w.-]+@[a-z]{3,}$/;

// prettier-ignore
const HONORIFICS = new Set(splitWords(
  'mr mrs ms miss dr shri smt sau kaku kaka tai ji sir madam श्री श्रीमती सौ डॉ काकू काका ताई जी सर',
));

export function listNameWords(name: string): string[] {
  return splitWords(name).filter((word) => !HONORIFICS.has(word) && !/^\d|^x{3}/.test(word));
}

export function extractMobile(upiId: string | null): string | null {
  return MOBILE_PATTERN.exec(upiId ?? '')?.[1] ?? null;
}

export interface PayerKey {
  text: string;
  /** False if another person can have the same key. Such a key only suggests a customer. */
  isUnique: boolean;
}

/** Returns what a payer is remembered by. A truncated name or a single word is not enough. */
export function getPayerKey(details: TransferDetails): PayerKey | null {
  const { payerUpiId, payerName, isNameTruncated } = details;
  // One mobile number has a UPI ID in each app, and SBI keeps only the number.
  const mobile = extractMobile(payerUpiId);
  if (mobile) return { text: mobile, isUnique: true };
  if (payerUpiId && WHOLE_UPI_ID_PATTERN.test(payerUpiId))
    return { text: payerUpiId, isUnique: true };

  const words = listNameWords(payerName ?? '');
  const isWholeName = !isNameTruncated && words.filter((word) => word.length > 1).length > 1;
  const hasPartialUpiId = words.length > 0 && payerUpiId !== null;
  return isWholeName || hasPartialUpiId
    ? { text: [...words, payerUpiId].join(' '), isUnique: false }
    : null;
}
