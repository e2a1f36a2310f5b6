import ExcelJS from 'exceljs';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import type { Test } from 'supertest';

import type { RequestClient } from './apiClient.ts';

export type Grid = ExcelJS.CellValue[][];

export function buildCsv(grid: Grid, options: Papa.UnparseConfig = {}): Buffer {
  return Buffer.from(Papa.unparse(grid, { newline: '\n', ...options }));
}

/** `customize` may change the first sheet, or add others through `sheet.workbook`. */
export async function buildXlsx(
  grid: Grid,
  customize?: (sheet: ExcelJS.Worksheet) => void,
): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Sheet 1');
  sheet.addRows(grid);
  customize?.(sheet);
  return Buffer.from(await workbook.xlsx.writeBuffer());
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
