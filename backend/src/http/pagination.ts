import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { dateField } from '../domain/fields.ts';
import { HttpError, parseInput } from '../domain/httpError.ts';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** A cursor is client input, so its content is validated like any other. */
export function decodeCursor<SortKey>(sortKeySchema: z.ZodType<SortKey>, cursor: string): SortKey {
  let sortKey: unknown;
  try {
    sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw new HttpError(400, 'VALIDATION_FAILED', 'cursor is malformed');
  }
  return parseInput(sortKeySchema, sortKey);
}

/** `rows` is the result of a query with `limit + 1`; the extra row shows that a next page exists. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem === undefined ? null : encodeCursor(getSortKey(lastItem)) };
}

const entrySortKeySchema = z.object({ date: dateField, entryNo: z.int() });
export type EntrySortKey = z.infer<typeof entrySortKeySchema>;

export interface EntryPageBounds {
  /** Exclusive. Undefined on the first page. */
  before: EntrySortKey | undefined;
  limit: number;
}

export function isEntryBefore(
  { date, entryNo }: Record<keyof EntrySortKey, SQLWrapper>,
  before: EntryPageBounds['before'],
): SQL | undefined {
  return before && sql`(${date}, ${entryNo}) < (${before.date}, ${before.entryNo})`;
}

/** Pages through append-only rows, which `selectRows` orders by descending `date` and `entryNo`. */
export async function loadEntryPage<Row extends EntrySortKey>(
  { cursor, limit }: PageQuery,
  selectRows: (bounds: EntryPageBounds) => Promise<Row[]>,
): Promise<Page<Omit<Row, 'entryNo'>>> {
  const before = cursor ? decodeCursor(entrySortKeySchema, cursor) : undefined;
  const rows = await selectRows({ before, limit: limit + 1 });
  const page = buildPage(rows, limit, ({ date, entryNo }) => ({ date, entryNo }));
  return { ...page, items: page.items.map(({ entryNo, ...item }) => item) };
}

/** Loads one page of rows that are ordered by `entryNo`. `entryNo` is undefined for the first. */
export async function loadEntryNoPage<Row extends { entryNo: number }>(
  { cursor, limit }: PageQuery,
  selectRows: (entryNo: number | undefined, limit: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const entryNo = cursor === undefined ? undefined : decodeCursor(z.int(), cursor);
  return buildPage(await selectRows(entryNo, limit + 1), limit, (row) => row.entryNo);
}

export interface RowRange {
  offset: number;
  limit: number;
}

/** For an order that is computed from several tables, where no index could resume from a key. */
export async function loadOffsetPage<Row>(
  { cursor, limit }: PageQuery,
  selectRows: (range: RowRange) => Promise<Row[]>,
): Promise<Page<Row>> {
  const offset = cursor === undefined ? 0 : decodeCursor(z.int().min(0), cursor);
  return buildPage(await selectRows({ offset, limit: limit + 1 }), limit, () => offset + limit);
}
