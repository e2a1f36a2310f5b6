import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts.ts';
import { entryOrderColumns } from './columns.ts';
import { payments } from './ledger.ts';

// Every hash is an HMAC, so these tables reveal no payer's name, number or UPI ID.

/** What tells a credit from an equal one. `occurrence` is its position among identical rows. */
export type CreditKeyKind = 'rrn' | 'transactionId' | 'occurrence';

const businessColumns = {
  businessId: uuid()
    .notNull()
    .references(() => businesses.id, { onDelete: 'cascade' }),
};

/** Links a statement's credit to the payment that records it. */
export const creditLinks = pgTable(
  'credit_links',
  {
    ...businessColumns,
    ...entryOrderColumns,
    paymentId: uuid()
      .notNull()
      .references(() => payments.id, { onDelete: 'cascade' }),
    creditHash: text().notNull(),
    keyKind: text().$type<CreditKeyKind>().notNull(),
    /** Null if nothing identifies the payer, or if the payer was forgotten. */
    payerHash: text(),
    /** Whether a member's choice or the customer's code ties the payer to the customer. */
    isConfirmed: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.paymentId, table.creditHash] }),
    index('credit_links_business_index').on(table.businessId, table.entryNo),
  ],
);

/** "Not a customer". `hash` is the payer's, or the credit's if nothing identifies its payer. */
export const ignoredPayers = pgTable(
  'ignored_payers',
  { ...businessColumns, hash: text().notNull() },
  (table) => [primaryKey({ columns: [table.businessId, table.hash] })],
);
