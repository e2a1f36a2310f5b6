import type { Migration } from './migration';

export const COLLECTIONS: Migration = {
  sql: `
ALTER TABLE businesses ADD COLUMN roundOffLimitPaise INTEGER;
ALTER TABLE payments ADD COLUMN roundOffPaise INTEGER NOT NULL DEFAULT 0;
ALTER TABLE payments ADD COLUMN referenceKey TEXT;
ALTER TABLE payments ADD COLUMN distinctFromIds TEXT NOT NULL DEFAULT '[]';
CREATE TABLE paymentClaims (
  id TEXT PRIMARY KEY, customerId TEXT NOT NULL, amountPaise INTEGER NOT NULL, reference TEXT,
  paidDate TEXT NOT NULL, recordedBy TEXT, status TEXT NOT NULL, createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX paymentClaimsByStatus ON paymentClaims (status);
CREATE TABLE dueFollowUps (
  id TEXT PRIMARY KEY, customerId TEXT NOT NULL, type TEXT NOT NULL, lastDate TEXT NOT NULL
) STRICT;`,
};
