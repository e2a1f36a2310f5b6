import {
  bigint,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { StoredRow } from '../../domain/changes.ts';
import type { ErrorCode } from '../../domain/errorCodes.ts';
import type { SyncedTable } from '../../domain/syncProtocol.ts';
import { businesses, members } from './accounts.ts';

interface StoredError {
  status: number;
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown>;
}

/** The outcome of each outbox item, which a repeated `clientId` gets back, until it is confirmed. */
export const outboxResults = pgTable(
  'outbox_results',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    clientId: uuid().notNull(),
    status: text().$type<'applied' | 'superseded' | 'rejected' | 'held'>().notNull(),
    error: jsonb().$type<StoredError>(),
    syncVersion: bigint({ mode: 'number' }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  // With `businessId` first, stale statistics make a lookup scan all of that business's results.
  (table) => [
    primaryKey({ columns: [table.clientId, table.businessId] }),
    index('outbox_results_business_index').on(table.businessId),
  ],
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

/** Copies of a deleted customer's or product's rows, for a phone that still holds an entry of theirs. */
export const deletedRows = pgTable(
  'deleted_rows',
  {
    id: uuid().notNull(),
    tableName: text().$type<SyncedTable>().notNull(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    /** The customer or product with which the row was deleted. */
    rootId: uuid().notNull(),
    row: jsonb().$type<StoredRow>().notNull(),
    deletedDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.id, table.tableName] })],
);

/** The latest edit of each editable value, which an earlier edit that syncs late cannot replace. */
export const latestEdits = pgTable(
  'latest_edits',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    /** Names the value by ids, dates and a field's name. The value itself is not stored. */
    key: text().notNull(),
    madeAt: timestamp({ withTimezone: true }).notNull(),
    /** The version that first accepted the edit. */
    syncVersion: bigint({ mode: 'number' }).notNull(),
    /** The phone that sent it. Null for a replayed edit, or one that the server made. */
    sessionId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.key] })],
);

/** After a restore: the outbox items that cannot apply yet. */
export const recoveryItems = pgTable(
  'recovery_items',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    /** The version that first accepted the item. Items are ordered by it, then by `id`. */
    version: bigint({ mode: 'number' }).notNull(),
    item: jsonb()
      .$type<{ clientId: string; entity: string; payload?: unknown; subjectName?: string }>()
      .notNull(),
    /** Why the item is held. */
    errorCode: text().$type<ErrorCode>().notNull(),
  },
  (table) => [
    index('recovery_items_business_index').on(table.businessId),
    index('recovery_items_member_index').on(table.memberId),
  ],
);
