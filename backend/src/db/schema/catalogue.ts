import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ReturnableType, Unit } from '../../domain/enums.ts';
import type { GstRates } from '../../domain/gst.ts';
import type { PriceVersion } from '../../domain/priceVersion.ts';
import type { ProductColor } from '../../domain/product.ts';
import { businesses } from './accounts.ts';
import {
  entryOrderColumns,
  identityColumns,
  QUANTITY_COLUMN,
  referenceWithinBusiness,
  syncedColumns,
} from './columns.ts';
import { customers } from './customers.ts';
import { suppliers } from './suppliers.ts';

export const products = pgTable(
  'products',
  {
    ...syncedColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    category: text().notNull(),
    unit: text().$type<Unit>().notNull(),
    packSize: numeric(QUANTITY_COLUMN).notNull(),
    quantityStep: numeric(QUANTITY_COLUMN).notNull(),
    returnableType: text().$type<ReturnableType>().notNull(),
    exchangesContainers: boolean().notNull().default(false),
    exchangesFromDate: date(),
    color: text().$type<ProductColor>(),
    lowStockThreshold: numeric(QUANTITY_COLUMN),
    tracksStock: boolean().notNull(),
    supplierId: uuid(),
    packsPerCrate: integer(),
    /** The stored sum of the product's stock movements. */
    stockBalance: numeric(QUANTITY_COLUMN).notNull().default(0),
    hsnCode: text(),
    gstRatePercent: numeric({ precision: 6, scale: 3, mode: 'number' }).notNull(),
    earlierGstRates: jsonb().$type<GstRates['earlierGstRates']>().notNull().default([]),
    /** Stored because phones hold only recent deliveries. */
    firstDeliveryDate: date(),
    active: boolean().notNull(),
    /** The first date whose orders a deactivation cancelled. Not synced. */
    deactivatedDate: date(),
  },
  (table) => [
    unique('products_business_id_unique').on(table.businessId, table.id),
    referenceWithinBusiness(
      'products_supplier_fk',
      [table.businessId, table.supplierId],
      suppliers,
    ),
  ],
);

export const priceVersions = pgTable(
  'price_versions',
  {
    ...syncedColumns,
    productId: uuid().notNull(),
    customerId: uuid(),
    effectiveFrom: date().notNull(),
    pricePaise: integer(),
    weekdayPricesPaise: integer().array(),
    discountPaise: integer(),
    weekdayDiscountsPaise: integer().array(),
    monthlyPricePaise: integer(),
    monthlyDiscountPaise: integer(),
  },
  (table) => [
    referenceWithinBusiness(
      'price_versions_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    referenceWithinBusiness(
      'price_versions_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    index('price_versions_customer_index').on(table.businessId, table.customerId),
    index('price_versions_product_index').on(
      table.productId,
      table.customerId,
      table.effectiveFrom,
    ),
    index('price_versions_monthly_index')
      .on(table.businessId)
      .where(sql`${table.monthlyPricePaise} is not null`),
    index('price_versions_sync_index').on(table.businessId, table.syncVersion, table.id),
    check(
      'price_versions_list_price_required',
      sql`${table.customerId} is not null or ${table.pricePaise} is not null`,
    ),
    check(
      'price_versions_fixed_or_discount',
      sql`${table.pricePaise} is null or ${table.discountPaise} is null`,
    ),
    check(
      'price_versions_monthly_fixed_or_discount',
      sql`${table.monthlyPricePaise} is null or ${table.monthlyDiscountPaise} is null`,
    ),
  ],
);

/** Each price write, so that a mark that syncs after it gets the price from the time of the mark. */
export const priceChanges = pgTable(
  'price_changes',
  {
    ...identityColumns,
    ...entryOrderColumns,
    productId: uuid().notNull(),
    customerId: uuid(),
    fromDate: date().notNull(),
    toDate: date(),
    enteredAt: timestamp({ withTimezone: true }).notNull(),
    /** False if the author chose to keep the price of earlier marks. */
    updatesDeliveries: boolean().notNull(),
    coversFixedOwnPrices: boolean().notNull().default(false),
    savedVersionIds: uuid().array().notNull(),
    /** The versions that the write overwrote or deleted. */
    replacedVersions: jsonb().$type<PriceVersion[]>().notNull(),
  },
  (table) => [
    referenceWithinBusiness(
      'price_changes_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    index('price_changes_entered_index').on(table.businessId, table.enteredAt),
  ],
);
