interface MergeOptions<Row> {
  /** Identifies a row in both lists. Defaults to its `id`. */
  getKey?: (row: Row) => string;
  /** For rows that the phone cannot edit. By default its copy wins, as it may be an unsynced edit. */
  prefersServer?: boolean;
}

/** Returns the rows that only the phone has, then the server's rows in their order. */
export function mergeHistory<Row extends { id: string }>(
  localRows: readonly Row[],
  serverRows: readonly Row[],
  { getKey = (row) => row.id, prefersServer = false }: MergeOptions<Row> = {},
): Row[] {
  if (serverRows.length === 0) return [...localRows];
  const serverKeys = new Set(serverRows.map(getKey));
  const localOnlyRows = localRows.filter((row) => !serverKeys.has(getKey(row)));
  if (prefersServer) return [...localOnlyRows, ...serverRows];

  const localRowsByKey = new Map(localRows.map((row) => [getKey(row), row]));
  return [...localOnlyRows, ...serverRows.map((row) => localRowsByKey.get(getKey(row)) ?? row)];
}

export function compareDatesDescending(first: { date: string }, second: { date: string }): number {
  return second.date.localeCompare(first.date);
}
