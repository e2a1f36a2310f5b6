import type { Migration } from './migration';

export const SUPPLIERS: Migration = {
  sql: `
ALTER TABLE products ADD COLUMN supplierId TEXT;
ALTER TABLE products ADD COLUMN packsPerCrate INTEGER;
ALTER TABLE stockMovements ADD COLUMN sourceId TEXT;
CREATE TABLE suppliers (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, phone TEXT, active INTEGER NOT NULL
) STRICT;
CREATE TABLE costVersions (
  id TEXT PRIMARY KEY, productId TEXT NOT NULL, effectiveFrom TEXT NOT NULL,
  costPaise INTEGER NOT NULL
) STRICT;
CREATE TABLE supplierOrders (
  id TEXT PRIMARY KEY, supplierId TEXT NOT NULL, date TEXT NOT NULL, lines TEXT NOT NULL
) STRICT;
CREATE TABLE purchases (
  id TEXT PRIMARY KEY, supplierId TEXT NOT NULL, type TEXT NOT NULL, date TEXT NOT NULL,
  orderDate TEXT NOT NULL, lines TEXT NOT NULL, isReversed INTEGER NOT NULL, createdAt TEXT NOT NULL
) STRICT;
CREATE TABLE supplierEntries (
  id TEXT PRIMARY KEY, supplierId TEXT NOT NULL, type TEXT NOT NULL, amountPaise INTEGER NOT NULL,
  date TEXT NOT NULL, note TEXT, isReversed INTEGER NOT NULL, createdAt TEXT NOT NULL
) STRICT;`,
};
