import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { InvoiceStatus } from '../../domain/enums.ts';
import type {
  DailyQuantity,
  InvoiceBuyer,
  InvoiceLine,
  InvoiceSeller,
} from '../../domain/invoiceSnapshot.ts';
import { referenceWithinBusiness } from './columns.ts';
import { customers } from './customers.ts';

export const invoices = pgTable(
  'invoices',
  {
    id: uuid().notNull().defaultRandom(),
    businessId: uuid().notNull(),
    customerId: uuid().notNull(),
    month: text().notNull(),
    status: text().$type<InvoiceStatus>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),

    // Calculated by Generate. After any later write, Finalize and each read of a draft recalculate them.
    /** The business's last `syncVersion` at which these columns are known to be right. */
    calculatedVersion: bigint({ mode: 'number' }),
    periodStartDate: date().notNull(),
    periodEndDate: date().notNull(),
    seller: json().$type<InvoiceSeller>().notNull(),
    buyer: json().$type<InvoiceBuyer>().notNull(),
    lines: json().$type<InvoiceLine[]>().notNull(),
    deliveryChargePaise: integer().notNull(),
    /** The amounts of `lines` plus `deliveryChargePaise`. */
    subtotalPaise: bigint({ mode: 'number' }).notNull(),
    previousDuePaise: bigint({ mode: 'number' }).notNull(),
    totalPaise: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`subtotal_paise + previous_due_paise`),
    /** `previousDuePaise` is the sum of the customer's ledger entries with a lower `entryNo`. */
    ledgerCutoffNo: bigint({ mode: 'number' }).notNull(),
    depositPaise: bigint({ mode: 'number' }).notNull(),
    bottleCount: integer().notNull(),
    canCount: integer().notNull(),
    crateCount: integer().notNull(),

    // Set by Finalize.
    sequenceNo: integer(),
    number: text(),
    issueDate: date(),
    /** A phone whose `pulledVersion` is lower has not seen the period locked. */
    finalizedVersion: bigint({ mode: 'number' }),

    // Set by Void.
    voidReason: text(),
    /** Copied when the lock is released. Until then the locked deliveries hold these figures. */
    dailyQuantities: json().$type<DailyQuantity[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.id] }),
    referenceWithinBusiness(
      'invoices_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    index('invoices_month_index').on(table.businessId, table.month, table.status),
    index('invoices_customer_index').on(table.customerId),
    uniqueIndex('invoices_period_unique')
      .on(table.periodStartDate, table.customerId)
      .where(sql`${table.status} <> 'void'`),
    uniqueIndex('invoices_sequence_no_unique')
      .on(table.businessId, table.sequenceNo)
      .where(sql`${table.sequenceNo} is not null`),
    check(
      'invoices_numbered_unless_draft',
      sql`(${table.status} = 'draft') = (${table.number} is null)`,
    ),
  ],
);
