import type { Migration } from './migration';

export const CUSTOMER_REQUESTS: Migration = { sql: '' };
