import {
  bigint,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Change, Effect } from '../../domain/changes.ts';
import type { ImportKind } from '../../domain/importFields.ts';
import { businesses } from './accounts.ts';

export interface UndoPlan {
  /** Delete the rows that the import created, and restore those that it changed. */
  effects: Effect[];
  /** Follow the removal of stored customers from the routes that the import gave them. */
  routeChanges: Change[];
  /** Created or changed. A later write that refers to one of these ids prevents the undo. */
  customerIds: string[];
  productIds: string[];
  newRouteIds: string[];
  /** `hashCustomers` of `customerIds`, directly after the import. */
  customerHash?: string;
}

/** Each confirmed import that changed something and was not undone. */
export const imports = pgTable(
  'imports',
  {
    id: uuid().notNull(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    kind: text().$type<ImportKind>().notNull(),
    /** A hash of the file and its options, which tells a repeated request from a reused id. */
    fingerprint: text().notNull(),
    changeCount: integer().notNull(),
    /** The response, which a repeated request gets back. */
    summary: json().notNull(),
    undoPlan: json().$type<UndoPlan>(),
    syncVersion: bigint({ mode: 'number' }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.id] })],
);
