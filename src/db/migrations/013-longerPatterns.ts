import type { Migration } from './migration';

export const LONGER_PATTERNS: Migration = { sql: '' };
