import type { Migration } from './migration';

export const MARK_HISTORY: Migration = { sql: '' };
