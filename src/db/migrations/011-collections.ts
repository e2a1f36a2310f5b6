import type { Migration } from './migration';

export const COLLECTIONS: Migration = { sql: '' };
