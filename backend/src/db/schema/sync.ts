import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ErrorCode } from '../../domain/errorCodes.ts';
import type { SyncedTable } from '../../domain/syncProtocol.ts';
import { businesses } from './accounts.ts';

interface StoredError {
  status: number;
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown>;
}

/** The outcome of each outbox item, which a repeated `clientId` gets back. */
export const outboxResults = pgTable(
  'outbox_results',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    clientId: uuid().notNull(),
    status: text().$type<'applied' | 'superseded' | 'rejected'>().notNull(),
    error: jsonb().$type<StoredError>(),
    syncVersion: bigint({ mode: 'number' }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  // With `businessId` first, stale statistics make a lookup scan all of that business's results.
  (table) => [primaryKey({ columns: [table.clientId, table.businessId] })],
);

/** Tells phones that the row `id` of `tableName` was deleted. */
export const tombstones = pgTable(
  'tombstones',
  {
    id: uuid().notNull(),
    tableName: text().$type<SyncedTable>().notNull(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    syncVersion: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.tableName, table.id] }),
    index('tombstones_sync_index').on(table.businessId, table.syncVersion, table.id),
  ],
);
