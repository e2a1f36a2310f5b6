import { isDeepStrictEqual } from 'node:util';

import type { z } from 'zod';

import { isBlankCell, parseNumberCell } from '../cells/numbers.ts';
import type { RowValues } from '../cells/rowSchemas.ts';
import type { SheetRow } from '../files/sheet.ts';
import type { RowErrorCode } from '../../shared/schemas.ts';
import {
  type Diagnostics,
  buildCellError,
  findColumn,
  reportError,
  reportIssues,
  reportWarning,
  type TextRow,
} from './diagnostics.ts';
import type { Column, Table } from './readTable.ts';
import { createTotalRowDetector } from './totalRows.ts';

export interface ParsedRow<Values = RowValues> extends TextRow {
  values: Values;
}

/** Room for the longest valid cell, a list of 366 dates. */
const MAX_CELL_LENGTH = 5000;

const SEPARATOR_LINE = /^[-=_*~`]+$/;
const FORMULA_ERROR = /^(#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|ERROR!)|#{3,})$/;

/** Devanagari that went through a Western encoding becomes "???", U+FFFD or "à¤". */
const CORRUPTED_TEXT = /^\?{2,}|(?<!\S)\?{3,}(?!\S)|\ufffd|à[¤¥]/;

function findCellError({ columns }: Table, text: string, columnIndex: number): RowErrorCode | null {
  if (!text || columns[columnIndex]?.field === null) return null;
  // An unquoted comma in an address shifts the rest of its row past the last title.
  if (columnIndex >= columns.length) return 'CELL_WITHOUT_COLUMN';
  if (text.length > MAX_CELL_LENGTH) return 'TEXT_TOO_LONG';
  if (FORMULA_ERROR.test(text)) return 'FORMULA_ERROR';
  return CORRUPTED_TEXT.test(text) ? 'TEXT_UNREADABLE' : null;
}

/** Reports the cells that no field could parse, and returns true if there are none. */
function checkCells(diagnostics: Diagnostics, row: SheetRow): boolean {
  const codes = row.cells.map((text, columnIndex) =>
    findCellError(diagnostics.table, text, columnIndex),
  );
  codes.forEach(
    (code, columnIndex) =>
      code && diagnostics.errors.push(buildCellError(diagnostics, code, row, columnIndex)),
  );
  return codes.every((code) => code === null);
}

function toTextRow(columns: readonly Column[], { rowNumber, cells }: SheetRow): TextRow {
  const texts: TextRow['texts'] = {};
  for (const { field, index } of columns) {
    const text = cells[index];
    // Nil is also a first name.
    if (!field || !text || (field !== 'name' && isBlankCell(text))) continue;
    texts[field] = texts[field] ? `${texts[field]}, ${text}` : text;
  }
  return { rowNumber, texts, columns };
}

/** Leaves out the other quantity columns, and the prices of other products. */
function selectColumns({ columns }: Table, quantityColumn: Column | undefined): Column[] {
  const priceColumns = quantityColumn ? columns.filter(({ field }) => field === 'ownPrice') : [];
  const priceColumn =
    priceColumns.find(({ productId }) => productId === quantityColumn?.productId) ??
    priceColumns.find(({ productId }) => productId === null);
  return columns.filter(
    (column) =>
      column === quantityColumn ||
      column === priceColumn ||
      (column.field !== 'quantity' && column.field !== 'ownPrice'),
  );
}

function countProducts(columns: readonly (Column | undefined)[]): number {
  return new Set(columns.map((column) => column?.productId)).size;
}

/** Returns one row for each filled quantity column, as the template would have it. */
function splitRow(diagnostics: Diagnostics, row: SheetRow): TextRow[] {
  const { table } = diagnostics;
  const quantityColumns = table.columns.filter(({ field }) => field === 'quantity');
  if (quantityColumns.length === 0) return [toTextRow(table.columns, row)];

  const filledColumns = quantityColumns.filter(({ index }) => {
    const text = row.cells[index] ?? '';
    return !isBlankCell(text) && parseNumberCell(text) !== 0;
  });
  if (filledColumns.length === 0) {
    const column = countProducts(quantityColumns) === 1 ? quantityColumns[0] : undefined;
    return [toTextRow(selectColumns(table, column), row)];
  }

  const textRows = filledColumns.map((column) => toTextRow(selectColumns(table, column), row));
  const sharedPriceRows = textRows.filter(
    (textRow) => textRow.texts.ownPrice && !findColumn(textRow, 'ownPrice')?.productId,
  );
  if (
    sharedPriceRows[0] &&
    countProducts(sharedPriceRows.map((textRow) => findColumn(textRow, 'quantity'))) > 1
  )
    reportError(diagnostics, 'PRICE_AMBIGUOUS', sharedPriceRows[0], 'ownPrice');
  if (textRows[0]?.texts.monthlyPrice && countProducts(filledColumns) > 1)
    reportError(diagnostics, 'PRICE_AMBIGUOUS', textRows[0], 'monthlyPrice');
  return textRows;
}

/** A header repeated on each printed page, or a line drawn between sections. */
function isHeadingRow({ header }: Table, { cells }: SheetRow): boolean {
  return isDeepStrictEqual(cells, header.cells) || SEPARATOR_LINE.test(cells.join(''));
}

function parseRow<Values>(
  diagnostics: Diagnostics,
  schema: z.ZodType<Values>,
  row: SheetRow,
): ParsedRow<Values>[] {
  if (!checkCells(diagnostics, row)) return [];
  return splitRow(diagnostics, row).flatMap((textRow) => {
    const result = schema.safeParse(textRow.texts);
    if (result.success) return { ...textRow, values: result.data };
    reportIssues(diagnostics, textRow, result.error);
    return [];
  });
}

/** Returns the valid rows. Every other row of the sheet is reported as an error or a warning. */
export function parseRows<Values>(
  diagnostics: Diagnostics,
  schema: z.ZodType<Values>,
): ParsedRow<Values>[] {
  const { table } = diagnostics;
  if (!table.isHeaderRecognized) reportWarning(diagnostics, 'HEADER_UNRECOGNIZED', table.header);
  for (const row of table.titleRows) reportWarning(diagnostics, 'TITLE_ROW_SKIPPED', row);
  // While a column is unclear, the errors of its rows would only repeat that.
  if (diagnostics.errors.length > 0) return [];

  const isTotalRow = createTotalRowDetector(diagnostics);
  const rows = table.rows.map((row) => {
    if (isHeadingRow(table, row)) reportWarning(diagnostics, 'TITLE_ROW_SKIPPED', row);
    else if (isTotalRow(row)) reportWarning(diagnostics, 'TOTAL_ROW_SKIPPED', row);
    else return parseRow(diagnostics, schema, row);
    return [];
  });
  return rows.flat();
}
