import type { CreditKeyKind } from '../../../../db/schema/statements.ts';

/** What a narration or an SMS says about a transfer. An RRN is the 12-digit UPI reference. */
export interface TransferDetails {
  rrn: string | null;
  payerName: string | null;
  isNameTruncated: boolean;
  /** Lowercase. A bank can cut it before the "@", and an app can mask it with "*". */
  payerUpiId: string | null;
  note: string | null;
}

export interface Transaction extends TransferDetails {
  /** One-based: a sheet's row, or the position of an SMS in the text. */
  row: number;
  /** Null for an SMS that states none. */
  date: string | null;
  /** Negative for a debit. */
  amountPaise: number;
  /** A bank's or an app's own reference. */
  transactionId: string | null;
  text: string;
  isFailed: boolean;
  balancePaise: number | null;
}

export interface UnreadableRow {
  row: number;
  field: 'date' | 'amount';
  value: string;
}

export type ParsedEntry = Transaction | UnreadableRow;

export function isTransaction(entry: ParsedEntry): entry is Transaction {
  return 'amountPaise' in entry;
}

/** Money that arrived and stayed. */
export interface Credit extends Transaction {
  /** Stable for one file and one choice of columns. */
  index: number;
  date: string;
  isDateAssumed: boolean;
  mode: 'upi' | 'bank';
  /** Equal for the same credit in any source that has the same `keyKind`. */
  key: string;
  keyKind: CreditKeyKind;
}
