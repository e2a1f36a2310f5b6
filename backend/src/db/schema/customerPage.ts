import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { CustomerRequest } from '../../domain/customerRequest.ts';
import type { Shift } from '../../domain/enums.ts';
import type { AppliedChanges } from '../../domain/requestUndo.ts';
import { products } from './catalogue.ts';
import {
  entryOrderColumns,
  QUANTITY_COLUMN,
  referenceWithinBusiness,
  syncedColumns,
} from './columns.ts';
import { customers } from './customers.ts';

/** Holds no token. A customer has no row until their link is opened or revoked. */
export const customerLinks = pgTable(
  'customer_links',
  {
    customerId: uuid().primaryKey(),
    businessId: uuid().notNull(),
    revocationCount: integer().notNull().default(0),
    /** The last date on which the current link was opened in a browser. */
    openedDate: date(),
  },
  (table) => [
    referenceWithinBusiness(
      'customer_links_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
  ],
);

export const customerRequests = pgTable(
  'customer_requests',
  {
    ...syncedColumns,
    ...entryOrderColumns,
    customerId: uuid().notNull(),
    action: text().$type<CustomerRequest['action']>().notNull(),
    fromDate: date().notNull(),
    /** The last date. Sync omits old rows by a column of this name. */
    date: date().notNull(),
    productId: uuid(),
    shift: text().$type<Shift>(),
    quantity: numeric(QUANTITY_COLUMN),
    status: text().$type<CustomerRequest['status']>().notNull(),
    /** Set on acceptance, and not synced. */
    appliedChanges: jsonb().$type<AppliedChanges>(),
  },
  (table) => [
    referenceWithinBusiness(
      'customer_requests_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    referenceWithinBusiness(
      'customer_requests_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    index('customer_requests_customer_index').on(table.customerId, table.date),
    index('customer_requests_sync_index').on(table.businessId, table.syncVersion, table.id),
    check('customer_requests_dates_ordered', sql`${table.fromDate} <= ${table.date}`),
  ],
);
