import type { Migration } from './migration';

export const PRODUCT_OPTIONS: Migration = { sql: '' };
