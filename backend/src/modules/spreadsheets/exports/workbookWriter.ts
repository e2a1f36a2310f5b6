import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

import { writeXlsxStream, type Cell, type CellValue } from 'hucre';

import type { Language } from '../../../domain/enums.ts';
import type { Translations } from '../../../domain/importFields.ts';

/** The number format `@` keeps a text that starts with "=" from becoming a formula when edited. */
const COLUMN_FORMATS = {
  text: { width: 16, numFmt: '@' },
  longText: { width: 30, numFmt: '@' },
  number: { width: 12, numFmt: 'General' },
  paise: { width: 14, numFmt: '#,##0.00' },
  date: { width: 12, numFmt: 'dd/mm/yyyy' },
};

const HEADER_STYLE = { font: { name: 'Calibri', size: 11, bold: true } };

/** Other requests, and the ZIP compression, run between slices of this many rows. */
const ROWS_PER_EVENT_LOOP_TURN = 20;

export interface SheetColumn<Row> {
  title: Translations;
  /** `paise` is written as rupees, and `date` takes `YYYY-MM-DD`. */
  format: keyof typeof COLUMN_FORMATS;
  getValue: (row: Row, language: Language) => string | number | null | undefined;
}

export interface SheetDefinition<Row> {
  title: Translations;
  columns: readonly SheetColumn<Row>[];
  rows: Iterable<Row> | AsyncIterable<Row>;
}

function toCellValue<Row>(
  { format, getValue }: SheetColumn<Row>,
  row: Row,
  language: Language,
): CellValue {
  const value = getValue(row, language) ?? '';
  if (value === '') return null;
  if (format === 'paise') return Number(value) / 100;
  // The writer converts a Date as UTC, so the cell does not depend on the host's time zone.
  return format === 'date' ? new Date(`${value}T00:00:00Z`) : value;
}

async function* streamCells<Row>(
  { columns, rows }: SheetDefinition<Row>,
  language: Language,
): AsyncGenerator<(CellValue | Pick<Cell, 'value' | 'style'>)[]> {
  yield columns.map(({ title }) => ({ value: title[language], style: HEADER_STYLE }));
  let rowCount = 0;
  for await (const row of rows) {
    yield columns.map((column) => toCellValue(column, row, language));
    rowCount += 1;
    if (rowCount % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
  }
}

function streamWorkbook<Row>(
  sheet: SheetDefinition<Row>,
  language: Language,
): ReadableStream<Uint8Array> {
  return writeXlsxStream(streamCells(sheet, language), {
    name: sheet.title[language],
    freezePane: { rows: 1 },
    columns: sheet.columns.map(({ title, format }) => {
      const { width, numFmt } = COLUMN_FORMATS[format];
      return { width: Math.max(width, title[language].length + 2), style: { numFmt } };
    }),
  });
}

/**
 * Writes an XLSX workbook to a temporary file and returns its content. Memory stays flat at any
 * size, and a slow download holds no database connection.
 */
export async function writeWorkbook<Row>(
  sheet: SheetDefinition<Row>,
  language: Language,
): Promise<Readable> {
  const path = join(tmpdir(), `pheri-${randomUUID()}.xlsx`);
  const output = createWriteStream(path, { flags: 'wx', mode: 0o600 });
  try {
    await pipeline(streamWorkbook(sheet, language), output);
    const content = createReadStream(path);
    await once(content, 'open');
    return content;
  } finally {
    output.destroy();
    // An open file stays readable after its name is removed.
    await rm(path, { force: true });
  }
}
