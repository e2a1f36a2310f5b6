import type { Migration } from './migration';

export const MARK_HISTORY: Migration = {
  sql: `
ALTER TABLE deliveries ADD COLUMN markId TEXT;
ALTER TABLE deliveries ADD COLUMN marks TEXT;
ALTER TABLE deliveries ADD COLUMN withdrawnMarkIds TEXT;
`,
};
