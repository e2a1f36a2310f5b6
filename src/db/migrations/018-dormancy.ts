import type { Migration } from './migration';

export const DORMANCY: Migration = {
  sql: 'ALTER TABLE businesses ADD COLUMN dormantSinceDate TEXT;',
};
