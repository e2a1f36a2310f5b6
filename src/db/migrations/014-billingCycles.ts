import type { Migration } from './migration';

export const BILLING_CYCLES: Migration = { sql: '' };
