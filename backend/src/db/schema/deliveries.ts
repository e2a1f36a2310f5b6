import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { DeliveryLineStatus, MarkSource, Shift, SkipReason } from '../../domain/enums.ts';
import type { Mark } from '../../domain/markRanking.ts';
import { members } from './accounts.ts';
import { products } from './catalogue.ts';
import { identityColumns, QUANTITY_COLUMN, referenceWithinBusiness } from './columns.ts';
import { customers } from './customers.ts';
import { subscriptions } from './schedules.ts';

export const deliveries = pgTable(
  'deliveries',
  {
    ...identityColumns,
    customerId: uuid().notNull(),
    productId: uuid().notNull(),
    subscriptionId: uuid(),
    date: date().notNull(),
    shift: text().$type<Shift>().notNull(),
    expectedQty: numeric(QUANTITY_COLUMN).notNull(),
    extraQty: numeric(QUANTITY_COLUMN).notNull().default(0),
    requestedQty: numeric(QUANTITY_COLUMN),
    deliveredQty: numeric(QUANTITY_COLUMN).notNull().default(0),
    returnedCount: integer(),
    status: text().$type<DeliveryLineStatus>().notNull().default('pending'),
    skipReason: text().$type<SkipReason>(),
    unitPricePaise: integer(),
    salePricePaise: integer(),
    saleId: uuid(),
    markSource: text().$type<MarkSource>(),
    markedBy: uuid(),
    markedAt: timestamp({ withTimezone: true }),
    markId: uuid(),
    marks: jsonb().$type<Mark[]>(),
    withdrawnMarkIds: uuid().array(),
    /** The `markedAt` that copied `unitPricePaise`. Null until the row is changed again. */
    firstMarkedAt: timestamp({ withTimezone: true }),
    /** The outbox item that last changed the row. Null if it equals `markId`, which saves its space. */
    clientId: uuid(),
    /**
     * Null on a row that no phone pulls: one that only the schedule has written, which phones
     * compute themselves, or one that is older than they retain.
     */
    syncVersion: bigint({ mode: 'number' }),
    /** Set while a bulk mark delivers the line: the version that last changed its marks. */
    bulkMarkVersion: bigint({ mode: 'number' }),
    monthStartDate: date()
      .notNull()
      .generatedAlwaysAs(sql`date_trunc('month', date::timestamp)::date`),
    /** PostgreSQL cannot deduplicate an index that has a numeric column. */
    deliveredThousandths: integer()
      .notNull()
      .generatedAlwaysAs(sql`(delivered_qty * 1000)::integer`),
  },
  (table) => [
    referenceWithinBusiness(
      'deliveries_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    referenceWithinBusiness('deliveries_product_fk', [table.businessId, table.productId], products),
    referenceWithinBusiness('deliveries_member_fk', [table.businessId, table.markedBy], members),
    foreignKey({
      name: 'deliveries_subscription_fk',
      columns: [table.customerId, table.subscriptionId],
      foreignColumns: [subscriptions.customerId, subscriptions.id],
    }).onDelete('cascade'),
    // A month's invoice is calculated from this index alone. It has no `date`, so that the equal
    // lines of a month share one deduplicated entry.
    index('deliveries_customer_index').on(
      table.customerId,
      table.monthStartDate,
      table.productId,
      table.unitPricePaise,
      table.subscriptionId,
      table.deliveredThousandths,
    ),
    index('deliveries_date_index').on(table.businessId, table.date),
    index('deliveries_pending_index')
      .on(table.businessId, table.date)
      .where(sql`${table.status} = 'pending'`),
    index('deliveries_sync_index')
      .on(table.businessId, table.syncVersion, table.id)
      .where(sql`${table.syncVersion} is not null`),
    check('deliveries_quantity_in_range', sql`${table.deliveredQty} between 0 and 99`),
    check(
      'deliveries_delivered_has_price',
      sql`${table.status} <> 'delivered' or ${table.unitPricePaise} is not null`,
    ),
  ],
);
