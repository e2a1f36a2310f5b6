import { z } from 'zod';
import { dateField } from '../domain/fields.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from './pagination.ts';

const entrySortKeySchema = z.object({ date: dateField, entryNo: z.int() });
export type EntrySortKey = z.infer<typeof entrySortKeySchema>;

export interface EntryPageBounds {
  /** Exclusive. Undefined on the first page. */
  before: EntrySortKey | undefined;
  limit: number;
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
