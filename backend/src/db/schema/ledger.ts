import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FollowUpType } from '../../domain/dueFollowUp.ts';
import type {
  DepositEntryKind,
  LedgerEntryKind,
  PaymentMode,
  ReviewStatus,
} from '../../domain/enums.ts';
import type { LedgerReason } from '../../domain/ledgerEntry.ts';
import { members } from './accounts.ts';
import {
  entryOrderColumns,
  identityColumns,
  referenceWithinBusiness,
  syncedColumns,
} from './columns.ts';
import { customers } from './customers.ts';

const customerEntryColumns = {
  ...identityColumns,
  ...entryOrderColumns,
  customerId: uuid().notNull(),
  date: date().notNull(),
};

/**
 * Append-only, apart from the rows of `provisionalWithdrawals`. `customers.balancePaise` stores each
 * customer's debits minus credits.
 */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...customerEntryColumns,
    id: uuid().notNull().defaultRandom(),
    kind: text().$type<LedgerEntryKind>().notNull(),
    reason: text().$type<LedgerReason>().notNull(),
    debitPaise: bigint({ mode: 'number' }).notNull(),
    creditPaise: bigint({ mode: 'number' }).notNull(),
    /** The row that `reason` names, or the customer for an opening balance. */
    refId: uuid().notNull(),
    note: text(),
  },
  (table) => [
    referenceWithinBusiness(
      'ledger_entries_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    primaryKey({ columns: [table.customerId, table.entryNo] }),
    index('ledger_entries_date_index').on(table.businessId, table.date),
    check('ledger_entries_one_side', sql`least(${table.debitPaise}, ${table.creditPaise}) = 0`),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...customerEntryColumns,
    ...syncedColumns,
    amountPaise: integer().notNull(),
    roundOffPaise: integer().notNull().default(0),
    mode: text().$type<PaymentMode>().notNull(),
    reference: text(),
    /** `normalizeReference(reference)`, stored so that it can be indexed. */
    referenceKey: text(),
    distinctFromIds: uuid().array().notNull().default([]),
    recordedBy: uuid().notNull(),
    /** Set once the payment is reversed. */
    reversalReason: text(),
  },
  (table) => [
    referenceWithinBusiness(
      'payments_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    referenceWithinBusiness('payments_member_fk', [table.businessId, table.recordedBy], members),
    index('payments_customer_index').on(table.customerId, table.date),
    index('payments_date_index').on(table.businessId, table.date, table.entryNo),
    index('payments_sync_index').on(table.businessId, table.syncVersion, table.id),
    index('payments_reference_index')
      .on(table.businessId, table.referenceKey)
      .where(sql`${table.referenceKey} is not null`),
    check('payments_amount_positive', sql`${table.amountPaise} > 0`),
    check('payments_round_off_not_negative', sql`${table.roundOffPaise} >= 0`),
  ],
);

export const paymentClaims = pgTable(
  'payment_claims',
  {
    ...syncedColumns,
    customerId: uuid().notNull(),
    amountPaise: integer().notNull(),
    reference: text(),
    /** Not `date`, by which sync omits old rows: a claim stays on phones until it is decided. */
    paidDate: date().notNull(),
    recordedBy: uuid(),
    status: text().$type<ReviewStatus>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    referenceWithinBusiness(
      'payment_claims_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    referenceWithinBusiness(
      'payment_claims_member_fk',
      [table.businessId, table.recordedBy],
      members,
    ),
    index('payment_claims_customer_index').on(table.customerId),
    index('payment_claims_sync_index').on(table.businessId, table.syncVersion, table.id),
    check('payment_claims_amount_positive', sql`${table.amountPaise} > 0`),
  ],
);

/** One row for each customer and type. */
export const dueFollowUps = pgTable(
  'due_follow_ups',
  {
    ...syncedColumns,
    customerId: uuid().notNull(),
    type: text().$type<FollowUpType>().notNull(),
    lastDate: date().notNull(),
  },
  (table) => [
    referenceWithinBusiness(
      'due_follow_ups_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    index('due_follow_ups_customer_index').on(table.customerId),
    index('due_follow_ups_sync_index').on(table.businessId, table.syncVersion, table.id),
  ],
);

/**
 * Append-only, apart from the rows of `provisionalWithdrawals`. `customers.depositPaise` stores
 * received minus refunded and applied.
 */
export const depositEntries = pgTable(
  'deposit_entries',
  {
    ...customerEntryColumns,
    kind: text().$type<DepositEntryKind>().notNull(),
    amountPaise: bigint({ mode: 'number' }).notNull(),
    /** Set for a deposit that a member took. Null for an opening deposit, a refund or an application. */
    mode: text().$type<PaymentMode>(),
    recordedBy: uuid(),
    /** Set, like `mode`, for a deposit that a member took. */
    syncVersion: bigint({ mode: 'number' }),
  },
  (table) => [
    referenceWithinBusiness(
      'deposit_entries_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    referenceWithinBusiness(
      'deposit_entries_member_fk',
      [table.businessId, table.recordedBy],
      members,
    ),
    index('deposit_entries_customer_index').on(table.businessId, table.customerId, table.entryNo),
    index('deposit_entries_sync_index')
      .on(table.businessId, table.syncVersion, table.id)
      .where(sql`${table.syncVersion} is not null`),
    check('deposit_entries_amount_positive', sql`${table.amountPaise} > 0`),
  ],
);

/** The outcome of each Close account, which a repeated request gets back. */
export const accountClosures = pgTable(
  'account_closures',
  {
    ...identityColumns,
    customerId: uuid().notNull(),
    invoiceIds: uuid().array().notNull(),
    billedPaise: bigint({ mode: 'number' }).notNull(),
    containerChargePaise: bigint({ mode: 'number' }).notNull(),
    depositAppliedPaise: bigint({ mode: 'number' }).notNull(),
    depositRefundedPaise: bigint({ mode: 'number' }).notNull(),
    balancePaise: bigint({ mode: 'number' }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    referenceWithinBusiness(
      'account_closures_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    index('account_closures_customer_index').on(table.customerId),
  ],
);
