import type { SQL } from 'drizzle-orm';
import type { Transaction } from './database.ts';
import type { Pipeline } from './pipeline.ts';
import type { members } from './schema/accounts.ts';

export type MemberRecord = typeof members.$inferSelect;

/** The member whose access limits a query. In a `CachedStatement`, the ids are parameters. */
export interface Viewer extends Pick<MemberRecord, 'role' | 'perms'> {
  id: string | SQL;
  businessId: string | SQL;
  routeIds: readonly string[] | SQL;
  /** If true, a row's customer is looked up, instead of listing all the customers in scope. */
  readsFewRows?: boolean;
}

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
  pipeline?: Pipeline;
  /** If true, `runWrites` does not wait, and its error fails the whole transaction. */
  pipelinesWrites?: boolean;
}

export interface MemberReadContext extends ReadContext {
  member: MemberRecord;
}

export interface MemberWriteContext extends WriteContext {
  member: MemberRecord;
  /** Set for an outbox batch: its sender had seen no row with a greater `syncVersion`. */
  pulledVersion?: number;
  /** Set for an outbox batch: identifies the phone, since a member can have several. */
  sessionId?: string;
}
