import { z } from 'zod';
import type { Change } from './changes.ts';
import { HttpError } from './httpError.ts';
import type { MemberAccess } from './permissions.ts';
import type { SyncedRow, SyncedTable } from './syncProtocol.ts';

/** The current rows: PostgreSQL's on the server, and SQLite's with their effects on the phone. */
export interface RowSource {
  /** Lists the rows that equal `filter` in each of its fields, in no particular order. */
  listRows<Table extends SyncedTable>(
    table: Table,
    filter: Partial<SyncedRow<Table>>,
  ): Promise<SyncedRow<Table>[]>;
  findRow<Table extends SyncedTable>(table: Table, id: string): Promise<SyncedRow<Table> | null>;
  /** Returns 0 for a route without stops. */
  getLastSequence(routeId: string | null): Promise<number>;
  wasDeleted(table: SyncedTable, id: string): Promise<boolean>;
}

export interface Author {
  member: MemberAccess & { id: string };
  now: Date;
  today: string;
}

/** `superseded`: a change that arrived earlier has left this write nothing to do. */
export type WritePlan = Change[] | 'superseded';

/** One kind of outbox item. The phone and the server both run it. A refusal is an `HttpError`. */
export interface WriteDefinition<Payload, Rows = unknown> {
  payloadSchema: z.ZodType<Payload>;
  authorize(member: MemberAccess, payload: Payload): void;
  loadRows(source: RowSource, payload: Payload): Promise<Rows>;
  /** Pure. */
  planChanges(rows: Rows, payload: Payload, author: Author): WritePlan;
}

export function createNotFoundError(tableName: string, id: string): HttpError {
  return new HttpError(404, 'NOT_FOUND', `id ${id} does not exist in ${tableName}`);
}

export async function loadRow<Table extends SyncedTable>(
  source: RowSource,
  table: Table,
  id: string,
): Promise<SyncedRow<Table>> {
  const row = await source.findRow(table, id);
  if (!row) throw createNotFoundError(table, id);
  return row;
}

/** Returns the loaded row with `id`, or throws 404 NOT_FOUND. */
export type RowLookup<Row> = (id: string) => Row;

export function createRowLookup<Row extends Record<string, unknown>>(
  tableName: string,
  rows: readonly Row[],
): RowLookup<Row> {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return (id) => {
    const row = rowsById.get(id);
    if (!row) throw createNotFoundError(tableName, id);
    return row;
  };
}

export function requireDateNotInFuture({ today }: Pick<Author, 'today'>, date: string): void {
  if (date <= today) return;
  throw new HttpError(422, 'DATE_IN_FUTURE', `date (${date}) is after today (${today})`);
}

/** A payload may repeat the stored value of an immutable field, or omit it. */
export function requireUnchangedFields<Key extends string>(
  stored: Record<NoInfer<Key>, unknown>,
  payload: Partial<Record<NoInfer<Key>, unknown>>,
  immutableKeys: readonly Key[],
): void {
  const changedKeys = immutableKeys.filter(
    (key) =>
      payload[key] !== undefined && JSON.stringify(payload[key]) !== JSON.stringify(stored[key]),
  );
  if (changedKeys.length === 0) return;
  throw new HttpError(400, 'VALIDATION_FAILED', `immutable fields: ${changedKeys.join(', ')}`);
}

/** Writing only these fields lets two people edit different fields of one row. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  original: object = {},
): Partial<Fields> {
  const originalValues = new Map(Object.entries(original));
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(originalValues.get(name)),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
