import type { Migration } from './migration';

export const MONTHLY_RATES: Migration = {
  sql: `
ALTER TABLE priceVersions ADD COLUMN monthlyPricePaise INTEGER;
ALTER TABLE priceVersions ADD COLUMN monthlyDiscountPaise INTEGER;
CREATE INDEX priceVersionsMonthly ON priceVersions (productId) WHERE monthlyPricePaise IS NOT NULL;`,
};
