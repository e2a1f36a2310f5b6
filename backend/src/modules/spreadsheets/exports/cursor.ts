import { type SQL, sql } from 'drizzle-orm';

import type { ReadContext } from '../../../db/contexts.ts';
import { getOnlyRow } from '../../../db/businessRows.ts';
import { HttpError } from '../../../domain/httpError.ts';

const FETCH_ROW_COUNT = 1000;

export function checkRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount > maxRowCount) {
    throw new HttpError(422, 'TOO_MANY_ROWS', `export exceeds maxRowCount (${maxRowCount})`, {
      maxRowCount,
    });
  }
}

/**
 * Reads `selection` through a PostgreSQL cursor, so that memory does not grow with the result.
 * The rows are counted first, which refuses an oversized export before any of it is written.
 */
export async function* streamRows<Row>(
  { transaction }: ReadContext,
  selection: SQL,
  order: SQL,
  maxRowCount: number,
): AsyncGenerator<Row> {
  const count = await transaction.execute<{ rowCount: number }>(
    sql`select count(*) as "rowCount" from (${selection} limit ${maxRowCount + 1}) as selected`,
  );
  checkRowCount(getOnlyRow(count.rows).rowCount, maxRowCount);

  await transaction.execute(
    sql`declare export_rows no scroll cursor for ${selection} order by ${order}`,
  );
  let rows: unknown[];
  do {
    ({ rows } = await transaction.execute(sql.raw(`fetch ${FETCH_ROW_COUNT} from export_rows`)));
    yield* rows as Row[];
  } while (rows.length === FETCH_ROW_COUNT);
}
