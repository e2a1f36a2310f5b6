import type { Migration } from './migration';

export const SETTLEMENTS: Migration = {
  sql: `
CREATE TABLE expenses (
  id TEXT PRIMARY KEY, category TEXT NOT NULL, amountPaise INTEGER NOT NULL, paidDate TEXT NOT NULL,
  note TEXT, memberId TEXT, isReversed INTEGER NOT NULL, createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX expensesByDate ON expenses (paidDate);
CREATE TABLE settlements (
  id TEXT PRIMARY KEY, memberId TEXT NOT NULL, date TEXT NOT NULL, shift TEXT NOT NULL,
  routeIds TEXT NOT NULL, lines TEXT NOT NULL, handedOverPaise INTEGER NOT NULL,
  seenCarriedPaise INTEGER NOT NULL, isReversed INTEGER NOT NULL, postingCount INTEGER NOT NULL,
  savedAt TEXT NOT NULL, createdAt TEXT NOT NULL
) STRICT;
CREATE TABLE cashBalances (id TEXT PRIMARY KEY, dailyBalances TEXT NOT NULL) STRICT;`,
};
