import {
  type AnyPgColumn,
  bigint,
  foreignKey,
  type ForeignKeyBuilder,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const QUANTITY_COLUMN = { precision: 15, scale: 3, mode: 'number' } as const;

export const identityColumns = { id: uuid().primaryKey(), businessId: uuid().notNull() };

/** `syncVersion` is the business's counter in the transaction that last changed the row. */
export const syncedColumns = {
  ...identityColumns,
  syncVersion: bigint({ mode: 'number' }).notNull(),
};

/** Orders the append-only rows that share a date. */
export const entryOrderColumns = {
  entryNo: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
};

/** A composite foreign key, which stops a row from referring to another business's row. */
export function referenceWithinBusiness(
  name: string,
  columns: [businessId: AnyPgColumn, parentId: AnyPgColumn],
  parent: { businessId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [parent.businessId, parent.id] }).onDelete(
    'cascade',
  );
}
