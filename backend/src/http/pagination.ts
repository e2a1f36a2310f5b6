import { z } from 'zod';
import { HttpError, parseInput } from './httpError.ts';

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
