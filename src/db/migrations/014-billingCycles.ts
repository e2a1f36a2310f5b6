import type { Migration } from './migration';

export const BILLING_CYCLES: Migration = {
  sql: `ALTER TABLE customers ADD COLUMN billingCycle TEXT NOT NULL DEFAULT 'monthly';`,
};
