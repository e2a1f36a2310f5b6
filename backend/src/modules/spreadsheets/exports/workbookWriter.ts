import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

import ExcelJS from 'exceljs';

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
): ExcelJS.CellValue {
  const value = getValue(row, language) ?? '';
  if (value === '') return null;
  if (format === 'paise') return Number(value) / 100;
  // ExcelJS converts a Date as UTC, so the cell does not depend on the host's time zone.
  return format === 'date' ? new Date(`${value}T00:00:00Z`) : value;
}

async function writeSheet<Row>(
  stream: Writable,
  { title, columns, rows }: SheetDefinition<Row>,
  language: Language,
): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  workbook.creator = 'Pheri';
  const worksheet = workbook.addWorksheet(title[language], {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  worksheet.columns = columns.map((column) => {
    const header = column.title[language];
    const { width, numFmt } = COLUMN_FORMATS[column.format];
    return { header, width: Math.max(width, header.length + 2), style: { numFmt } };
  });
  worksheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };

  for await (const row of rows) {
    if (stream.errored) throw stream.errored;
    const sheetRow = worksheet.addRow(columns.map((column) => toCellValue(column, row, language)));
    // ExcelJS caches styles by identity, and would serialize each cell's own copy again.
    sheetRow.eachCell((cell, columnNumber) => {
      cell.style = worksheet.getColumn(columnNumber).style;
    });
    sheetRow.commit();
    if (sheetRow.number % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
  }
  await workbook.commit();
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
    await Promise.all([writeSheet(output, sheet, language), finished(output)]);
    const content = createReadStream(path);
    await once(content, 'open');
    return content;
  } finally {
    output.destroy();
    // An open file stays readable after its name is removed.
    await rm(path, { force: true });
  }
}
