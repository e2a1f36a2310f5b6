import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ContainerType, StockMovementType } from '../../domain/enums.ts';
import { products } from './catalogue.ts';
import {
  entryOrderColumns,
  identityColumns,
  QUANTITY_COLUMN,
  referenceWithinBusiness,
  syncedColumns,
} from './columns.ts';
import { customers } from './customers.ts';

const movementColumns = {
  ...identityColumns,
  ...entryOrderColumns,
  date: date().notNull(),
  /** Set on a row that belongs to one delivery. */
  deliveryId: uuid(),
  /** Null on a row that a delivery posted: phones hold the delivery itself. */
  syncVersion: bigint({ mode: 'number' }),
};

/** Selects the movements that each sum a product's deliveries of one date. */
export const IS_DAILY_STOCK_TOTAL = sql`type = 'delivered' and delivery_id is null`;

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...movementColumns,
    productId: uuid().notNull(),
    type: text().$type<StockMovementType>().notNull(),
    qty: numeric(QUANTITY_COLUMN).notNull(),
    note: text(),
    sourceId: uuid(),
  },
  (table) => [
    referenceWithinBusiness(
      'stock_movements_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    index('stock_movements_date_index').on(table.businessId, table.date, table.productId),
    uniqueIndex('stock_movements_daily_total_unique')
      .on(table.productId, table.date)
      .where(IS_DAILY_STOCK_TOTAL),
    index('stock_movements_sync_index')
      .on(table.businessId, table.syncVersion, table.id)
      .where(sql`${table.syncVersion} is not null`),
  ],
);

export const costVersions = pgTable(
  'cost_versions',
  {
    ...syncedColumns,
    productId: uuid().notNull(),
    effectiveFrom: date().notNull(),
    costPaise: integer().notNull(),
  },
  (table) => [
    referenceWithinBusiness(
      'cost_versions_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    index('cost_versions_product_index').on(table.productId, table.effectiveFrom),
    index('cost_versions_sync_index').on(table.businessId, table.syncVersion, table.id),
  ],
);

export const returnableTxns = pgTable(
  'returnable_txns',
  {
    ...movementColumns,
    customerId: uuid().notNull(),
    type: text().$type<ContainerType>().notNull(),
    issued: integer().notNull().default(0),
    returned: integer().notNull().default(0),
    lost: integer().notNull().default(0),
  },
  (table) => [
    referenceWithinBusiness(
      'returnable_txns_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    index('returnable_txns_customer_index').on(table.customerId, table.date),
    index('returnable_txns_date_index')
      .on(table.businessId, table.date)
      .where(sql`${table.syncVersion} is not null`),
    index('returnable_txns_sync_index')
      .on(table.businessId, table.syncVersion, table.id)
      .where(sql`${table.syncVersion} is not null`),
  ],
);

export const alerts = pgTable(
  'alerts',
  {
    ...syncedColumns,
    productId: uuid().notNull(),
    kind: text().$type<'low_stock'>().notNull(),
    date: date().notNull(),
    readBy: uuid().array().notNull().default([]),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    referenceWithinBusiness('alerts_product_fk', [table.businessId, table.productId], products),
    unique('alerts_product_date_unique').on(table.productId, table.date),
    index('alerts_sync_index').on(table.businessId, table.syncVersion, table.id),
  ],
);
