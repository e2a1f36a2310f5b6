import { SYNCED_ROW_SCHEMAS, SYNCED_TABLES, type SyncedTable } from '@domain/syncProtocol';
import { z } from 'zod';

export type TableName = SyncedTable | 'outbox' | 'syncState';

interface TableColumns {
  names: string[];
  /** An SQL expression that gives a row as JSON in the shape of its row schema. */
  jsonObject: string;
}

/** A boolean is stored as 0 or 1, and an array as JSON text. */
function getJsonExpression(name: string, schema: unknown): string {
  if (schema instanceof z.ZodNullable) return getJsonExpression(name, schema.unwrap());
  if (schema instanceof z.ZodBoolean) return `json(iif(${name}, 'true', 'false'))`;
  return schema instanceof z.ZodArray ? `json(${name})` : name;
}

function describeColumns(table: SyncedTable): TableColumns {
  const { shape } = SYNCED_ROW_SCHEMAS[table];
  const members = Object.entries(shape).map(
    ([name, schema]) => `'${name}', ${getJsonExpression(name, schema)}`,
  );
  return { names: Object.keys(shape), jsonObject: `json_object(${members.join()})` };
}

/** A synced table has one column for each field of its row schema. */
export const TABLE_COLUMNS = Object.fromEntries(
  SYNCED_TABLES.map((table) => [table, describeColumns(table)]),
) as Record<SyncedTable, TableColumns>;
