import type { Migration } from './migration';

export const MONTHLY_RATES: Migration = { sql: '' };
