import type { Migration } from './migration';

export const BUILDINGS: Migration = {
  sql: `
ALTER TABLE customers ADD COLUMN building TEXT;
ALTER TABLE customers ADD COLUMN flat TEXT;
ALTER TABLE customers ADD COLUMN deliveryInstruction TEXT;`,
};
