import type { Migration } from './migration';

export const RUNNING_AMOUNTS: Migration = {
  sql: `
ALTER TABLE customers ADD COLUMN unbilledPaise INTEGER;
ALTER TABLE customers ADD COLUMN unbilledMonths TEXT;
ALTER TABLE deliveries ADD COLUMN corrections TEXT;
CREATE TABLE depositEntries (
  id TEXT PRIMARY KEY, customerId TEXT NOT NULL, kind TEXT NOT NULL, amountPaise INTEGER NOT NULL,
  date TEXT NOT NULL, mode TEXT NOT NULL, recordedBy TEXT NOT NULL, createdAt TEXT NOT NULL
) STRICT;`,
};
