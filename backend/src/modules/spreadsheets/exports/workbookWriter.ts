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
  for await (const row of rows) yield columns.map((column) => toCellValue(column, row, language));
}

export function streamWorkbook<Row>(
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
