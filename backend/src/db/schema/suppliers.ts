import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

import type { PurchaseType } from '../../domain/purchase.ts';
import type { SupplierEntryType } from '../../domain/supplierEntry.ts';
import type { SupplyLine } from '../../domain/supplierOrder.ts';
import { businesses } from './accounts.ts';
import { referenceWithinBusiness, syncedColumns } from './columns.ts';

export const suppliers = pgTable(
  'suppliers',
  {
    ...syncedColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    phone: text(),
    active: boolean().notNull(),
  },
  (table) => [unique('suppliers_business_id_unique').on(table.businessId, table.id)],
);

const datedColumns = { ...syncedColumns, supplierId: uuid().notNull(), date: date().notNull() };

const reversibleColumns = {
  ...datedColumns,
  isReversed: boolean().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
};

function listConstraints(
  tableName: string,
  table: Record<keyof typeof datedColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  const { businessId, supplierId } = table;
  return [
    referenceWithinBusiness(`${tableName}_supplier_fk`, [businessId, supplierId], suppliers),
    index(`${tableName}_date_index`).on(businessId, table.date),
    index(`${tableName}_sync_index`).on(businessId, table.syncVersion, table.id),
  ];
}

export const supplierOrders = pgTable(
  'supplier_orders',
  { ...datedColumns, lines: jsonb().$type<SupplyLine[]>().notNull() },
  (table) => listConstraints('supplier_orders', table),
);

export const purchases = pgTable(
  'purchases',
  {
    ...reversibleColumns,
    type: text().$type<PurchaseType>().notNull(),
    orderDate: date().notNull(),
    lines: jsonb().$type<SupplyLine[]>().notNull(),
  },
  (table) => listConstraints('purchases', table),
);

export const supplierEntries = pgTable(
  'supplier_entries',
  {
    ...reversibleColumns,
    type: text().$type<SupplierEntryType>().notNull(),
    amountPaise: integer().notNull(),
    note: text(),
  },
  (table) => listConstraints('supplier_entries', table),
);
