import type { Transaction } from './database.ts';
import type { members } from './schema/accounts.ts';

export type MemberRecord = typeof members.$inferSelect;

export interface ReadContext {
  transaction: Transaction;
  businessId: string;
  now: Date;
  /** The business date of `now`, as YYYY-MM-DD. */
  today: string;
}

/** The business's lock is held, so nothing that the transaction reads changes before it commits. */
export interface WriteContext extends ReadContext {
  /** Stamp this on every synced row that the transaction changes. */
  syncVersion: number;
  /** The business's `lastSettlementDate`, if loaded. Copies of the context share its updates. */
  lastSettlement?: { date: string | null };
}

export interface MemberReadContext extends ReadContext {
  member: MemberRecord;
}

export interface MemberWriteContext extends WriteContext {
  member: MemberRecord;
}
