import type { Migration } from './migration';

export const CUSTOMER_REQUESTS: Migration = {
  sql: `
ALTER TABLE businesses ADD COLUMN requestMode TEXT NOT NULL DEFAULT 'ask';
ALTER TABLE businesses ADD COLUMN requestCutoffTime TEXT NOT NULL DEFAULT '21:00';
ALTER TABLE customers ADD COLUMN pageUrl TEXT;
ALTER TABLE customers ADD COLUMN pageOpenedDate TEXT;
CREATE TABLE customerRequests (
  id TEXT PRIMARY KEY, customerId TEXT NOT NULL, action TEXT NOT NULL, fromDate TEXT NOT NULL,
  date TEXT NOT NULL, productId TEXT, shift TEXT, quantity REAL, createdAt TEXT NOT NULL,
  status TEXT NOT NULL
) STRICT;
CREATE INDEX customerRequestsByStatus ON customerRequests (status);`,
};
