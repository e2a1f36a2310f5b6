import type { Migration } from './migration';

export const LONGER_PATTERNS: Migration = {
  sql: `
ALTER TABLE subscriptions ADD COLUMN intervalDays INTEGER;
ALTER TABLE subscriptions ADD COLUMN monthDays TEXT;
ALTER TABLE subscriptionVersions ADD COLUMN intervalDays INTEGER;
ALTER TABLE subscriptionVersions ADD COLUMN monthDays TEXT;
CREATE TABLE productIssues (
  id TEXT PRIMARY KEY, productId TEXT NOT NULL, deliveryDate TEXT NOT NULL
) STRICT;`,
};
