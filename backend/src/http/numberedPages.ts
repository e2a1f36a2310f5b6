import { z } from 'zod';

import { buildPage, decodeCursor, type Page, type PageQuery } from './pagination.ts';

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
