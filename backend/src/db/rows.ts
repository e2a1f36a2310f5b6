/** For a statement that always returns exactly one row, such as an aggregate or a plain INSERT. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}
