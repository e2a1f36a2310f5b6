import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Shift } from '../../domain/enums.ts';
import type { ExpenseCategory } from '../../domain/expense.ts';
import type { SettlementLine } from '../../domain/settlement.ts';
import { businesses, members } from './accounts.ts';
import { referenceWithinBusiness, syncedColumns } from './columns.ts';

export const expenses = pgTable(
  'expenses',
  {
    ...syncedColumns,
    category: text().$type<ExpenseCategory>().notNull(),
    amountPaise: integer().notNull(),
    /** Not `date`, by which sync omits old rows: every month's expenses open offline. */
    paidDate: date().notNull(),
    note: text(),
    memberId: uuid(),
    isReversed: boolean().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    // `expenses_member_fk` does not cascade to a row without a member.
    foreignKey({
      name: 'expenses_business_fk',
      columns: [table.businessId],
      foreignColumns: [businesses.id],
    }).onDelete('cascade'),
    referenceWithinBusiness('expenses_member_fk', [table.businessId, table.memberId], members),
    index('expenses_date_index').on(table.businessId, table.paidDate),
    index('expenses_sync_index').on(table.businessId, table.syncVersion, table.id),
    check('expenses_amount_positive', sql`${table.amountPaise} > 0`),
  ],
);

/** One row for each member, date and shift. */
export const settlements = pgTable(
  'settlements',
  {
    ...syncedColumns,
    memberId: uuid().notNull(),
    date: date().notNull(),
    shift: text().$type<Shift>().notNull(),
    routeIds: jsonb().$type<(string | null)[]>().notNull(),
    lines: jsonb().$type<SettlementLine[]>().notNull(),
    handedOverPaise: integer().notNull(),
    seenCarriedPaise: integer().notNull(),
    isReversed: boolean().notNull(),
    postingCount: integer().notNull(),
    savedAt: timestamp({ withTimezone: true }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    referenceWithinBusiness('settlements_member_fk', [table.businessId, table.memberId], members),
    index('settlements_date_index').on(table.businessId, table.date),
    index('settlements_member_index').on(table.memberId, table.date),
    index('settlements_sync_index').on(table.businessId, table.syncVersion, table.id),
    check('settlements_handed_over_not_negative', sql`${table.handedOverPaise} >= 0`),
  ],
);

/** Holds only the `syncVersion` of a member's carried cash, which is derived as it is read. */
export const cashBalances = pgTable('cash_balances', syncedColumns, (table) => [
  referenceWithinBusiness('cash_balances_member_fk', [table.businessId, table.id], members),
  index('cash_balances_sync_index').on(table.businessId, table.syncVersion, table.id),
]);
