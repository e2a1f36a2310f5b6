import { SYNCED_ROW_SCHEMAS, type SyncedTable } from '@domain/syncProtocol';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

export type TableName = SyncedTable | 'outbox' | 'syncState' | 'billMessages';

/** A boolean is stored as 0 or 1, and an array as JSON text. */
function getJsonExpression(name: string, schema: unknown): string {
  if (schema instanceof z.ZodNullable) return getJsonExpression(name, schema.unwrap());
  if (schema instanceof z.ZodBoolean) return `json(iif(${name}, 'true', 'false'))`;
  return schema instanceof z.ZodArray ? `json(${name})` : name;
}

const getCachedJsonExpression = weakMapMemoize(getJsonExpression);

/** A synced table has one column for each field of its row schema. */
export function listColumnNames(table: SyncedTable): string[] {
  return Object.keys(SYNCED_ROW_SCHEMAS[table].shape);
}

/** Returns an SQL expression that gives these columns as JSON, typed as in the row schema. */
export function buildJsonObject(table: SyncedTable, columnNames: readonly string[]): string {
  const members = Object.entries(SYNCED_ROW_SCHEMAS[table].shape)
    .filter(([name]) => columnNames.includes(name))
    .map(([name, schema]) => `'${name}', ${getCachedJsonExpression(name, schema)}`);
  return `json_object(${members.join()})`;
}
