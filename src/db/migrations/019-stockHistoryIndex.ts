import type { Migration } from './migration';

/** Covers the daily totals of the stock history, which otherwise sort every stored line. */
export const STOCK_HISTORY_INDEX: Migration = {
  sql: `CREATE INDEX deliveriesByProduct ON deliveries (productId, date, deliveredQty, markedAt)
WHERE deliveredQty > 0;`,
};
