import type { Migration } from './migration';

export const RETAINED_ITEMS: Migration = { sql: '' };
