import type { Migration } from './migration';

export const PRODUCT_OPTIONS: Migration = {
  sql: `
ALTER TABLE products ADD COLUMN exchangesContainers INTEGER NOT NULL DEFAULT 0;
ALTER TABLE products ADD COLUMN exchangesFromDate TEXT;
ALTER TABLE products ADD COLUMN color TEXT;

-- Format version 1 stored a blank threshold as 0. The phone holds only recent stock movements, so
-- the full sync restores the 0 of a sold-out product whose stock was entered earlier.
ALTER TABLE products RENAME COLUMN lowStockThreshold TO requiredThreshold;
ALTER TABLE products ADD COLUMN lowStockThreshold REAL;
UPDATE products SET lowStockThreshold = requiredThreshold
WHERE requiredThreshold > 0 OR stockBalance > 0 OR id IN (SELECT productId FROM stockMovements);
ALTER TABLE products DROP COLUMN requiredThreshold;`,
};
