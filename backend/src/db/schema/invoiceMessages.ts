import { pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';

import { referenceWithinBusiness } from './columns.ts';
import { invoices } from './invoices.ts';

/** The invoices whose message was opened in WhatsApp. Whether it was then sent is unknown. */
export const invoiceMessages = pgTable(
  'invoice_messages',
  {
    businessId: uuid().notNull(),
    invoiceId: uuid().notNull(),
    openedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.invoiceId] }),
    referenceWithinBusiness(
      'invoice_messages_invoice_fk',
      [table.businessId, table.invoiceId],
      invoices,
    ),
  ],
);
