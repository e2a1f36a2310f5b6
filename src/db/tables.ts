import { SYNCED_ROW_SCHEMAS, SYNCED_TABLES, type SyncedTable } from '@domain/syncProtocol';
import { z } from 'zod';

export type TableName = SyncedTable | 'outbox' | 'syncState';

interface TableColumns {
  names: string[];
  /** Stored as 0 or 1. */
  booleanNames: string[];
  /** Stored as JSON text. */
  arrayNames: string[];
}

function describeColumns(table: SyncedTable): TableColumns {
  const shape: Record<string, z.ZodType> = SYNCED_ROW_SCHEMAS[table].shape;
  const names = Object.keys(shape);
  const getValueSchema = (name: string): unknown =>
    shape[name] instanceof z.ZodNullable ? shape[name].unwrap() : shape[name];
  return {
    names,
    booleanNames: names.filter((name) => getValueSchema(name) instanceof z.ZodBoolean),
    arrayNames: names.filter((name) => getValueSchema(name) instanceof z.ZodArray),
  };
}

/** A synced table has one column for each field of its row schema. */
export const TABLE_COLUMNS = Object.fromEntries(
  SYNCED_TABLES.map((table) => [table, describeColumns(table)]),
) as Record<SyncedTable, TableColumns>;
