import type { Migration } from './migration';

export const SETTLEMENTS: Migration = { sql: '' };
