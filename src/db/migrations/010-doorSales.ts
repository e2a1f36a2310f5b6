import type { Migration } from './migration';

export const DOOR_SALES: Migration = {
  sql: `
ALTER TABLE deliveries ADD COLUMN returnedCount INTEGER;
ALTER TABLE deliveries ADD COLUMN salePricePaise INTEGER;
ALTER TABLE deliveries ADD COLUMN saleId TEXT;
`,
};
