import { readXlsx, writeXlsx, type Cell, type CellValue, type WriteSheet } from 'hucre';
import Papa from 'papaparse';
import type { Test } from 'supertest';

import type { RequestClient } from './apiClient.ts';

export type Grid = (CellValue | Partial<Cell> | undefined)[][];

export function buildCsv(grid: Grid, options: Papa.UnparseConfig = {}): Buffer {
  return Buffer.from(Papa.unparse(grid, { newline: '\n', ...options }));
}

/** `grid` and `options` describe the first sheet. */
export async function buildXlsx(
  grid: Grid,
  options: Partial<WriteSheet> = {},
  otherSheets: WriteSheet[] = [],
): Promise<Buffer> {
  const rows = grid.map((cells) => cells.map((cell) => cell ?? null));
  return Buffer.from(
    await writeXlsx({ sheets: [{ name: 'Sheet 1', rows, ...options }, ...otherSheets] }),
  );
}

export async function readSheet(file: Buffer): Promise<CellValue[][]> {
  return (await readXlsx(file)).sheets[0]?.rows ?? [];
}

export function uploadFile(client: RequestClient, path: string, file: Buffer | string): Test {
  return client.post(path).type('application/octet-stream').send(Buffer.from(file));
}

export async function downloadFile(client: RequestClient, path: string): Promise<Buffer> {
  const { body } = await client.get(path).responseType('blob').expect(200);
  return body;
}

/** Downloads a workbook and returns its rows, keyed by column title. */
export async function downloadRows(
  client: RequestClient,
  path: string,
): Promise<Record<string, unknown>[]> {
  const [titles = [], ...rows] = await readSheet(await downloadFile(client, path));
  return rows.map((cells) =>
    Object.fromEntries(titles.map((title, index) => [title, cells[index]])),
  );
}
