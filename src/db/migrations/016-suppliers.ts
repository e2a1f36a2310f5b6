import type { Migration } from './migration';

export const SUPPLIERS: Migration = { sql: '' };
