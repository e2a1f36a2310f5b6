import { readXlsx } from 'hucre';

/** Returns the rows of the first sheet, keyed by column title. */
export async function readTitledRows(file: Uint8Array): Promise<Record<string, unknown>[]> {
  const [titles = [], ...rows] = (await readXlsx(file)).sheets[0]?.rows ?? [];
  return rows.map((cells) =>
    Object.fromEntries(titles.map((title, index) => [title, cells[index]])),
  );
}
