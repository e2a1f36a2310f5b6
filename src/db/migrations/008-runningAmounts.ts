import type { Migration } from './migration';

export const RUNNING_AMOUNTS: Migration = { sql: '' };
