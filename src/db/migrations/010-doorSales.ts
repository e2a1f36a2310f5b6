import type { Migration } from './migration';

export const DOOR_SALES: Migration = { sql: '' };
