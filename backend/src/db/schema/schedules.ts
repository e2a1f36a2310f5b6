import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Pattern, Shift } from '../../domain/enums.ts';
import { businesses } from './accounts.ts';
import { products } from './catalogue.ts';
import { QUANTITY_COLUMN, referenceWithinBusiness, syncedColumns } from './columns.ts';
import { customers, routes } from './customers.ts';

export const subscriptions = pgTable(
  'subscriptions',
  {
    ...syncedColumns,
    customerId: uuid().notNull(),
    productId: uuid().notNull(),
    quantity: numeric(QUANTITY_COLUMN).notNull(),
    pattern: text().$type<Pattern>().notNull(),
    weekdays: integer().array(),
    customDates: date().array(),
    intervalDays: integer(),
    monthDays: integer().array(),
    shift: text().$type<Shift>().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    trackedFromDate: date(),
  },
  (table) => [
    unique('subscriptions_business_id_unique').on(table.businessId, table.id),
    unique('subscriptions_customer_unique').on(table.customerId, table.id),
    referenceWithinBusiness(
      'subscriptions_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    referenceWithinBusiness(
      'subscriptions_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    index('subscriptions_sync_index').on(table.businessId, table.syncVersion, table.id),
    check('subscriptions_quantity_positive', sql`${table.quantity} > 0`),
  ],
);

export const subscriptionVersions = pgTable(
  'subscription_versions',
  {
    ...syncedColumns,
    subscriptionId: uuid().notNull(),
    effectiveFrom: date().notNull(),
    productId: uuid(),
    quantity: numeric(QUANTITY_COLUMN),
    pattern: text().$type<Pattern>(),
    weekdays: integer().array(),
    customDates: date().array(),
    intervalDays: integer(),
    monthDays: integer().array(),
    shift: text().$type<Shift>(),
  },
  (table) => [
    referenceWithinBusiness(
      'subscription_versions_subscription_fk',
      [table.businessId, table.subscriptionId],
      subscriptions,
    ),
    referenceWithinBusiness(
      'subscription_versions_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    unique('subscription_versions_date_unique').on(table.subscriptionId, table.effectiveFrom),
    index('subscription_versions_sync_index').on(table.businessId, table.syncVersion, table.id),
  ],
);

export const pauses = pgTable(
  'pauses',
  {
    ...syncedColumns,
    subscriptionId: uuid().notNull(),
    fromDate: date().notNull(),
    toDate: date(),
  },
  (table) => [
    referenceWithinBusiness(
      'pauses_subscription_fk',
      [table.businessId, table.subscriptionId],
      subscriptions,
    ),
    index('pauses_subscription_index').on(table.subscriptionId),
    index('pauses_sync_index').on(table.businessId, table.syncVersion, table.id),
    check('pauses_dates_ordered', sql`${table.fromDate} <= ${table.toDate}`),
  ],
);

export const holidays = pgTable(
  'holidays',
  {
    ...syncedColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    fromDate: date().notNull(),
    toDate: date().notNull(),
    routeId: uuid(),
    productId: uuid(),
    note: text(),
  },
  (table) => [
    referenceWithinBusiness('holidays_route_fk', [table.businessId, table.routeId], routes),
    referenceWithinBusiness('holidays_product_fk', [table.businessId, table.productId], products),
    index('holidays_sync_index').on(table.businessId, table.syncVersion, table.id),
    check('holidays_dates_ordered', sql`${table.fromDate} <= ${table.toDate}`),
  ],
);

export const productIssues = pgTable(
  'product_issues',
  { ...syncedColumns, productId: uuid().notNull(), deliveryDate: date().notNull() },
  (table) => [
    referenceWithinBusiness(
      'product_issues_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    unique('product_issues_date_unique').on(table.productId, table.deliveryDate),
    index('product_issues_sync_index').on(table.businessId, table.syncVersion, table.id),
  ],
);
