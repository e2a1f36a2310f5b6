import { isDeepStrictEqual } from 'node:util';

import type { z } from 'zod';

import { type ImportField, MULTI_COLUMN_FIELDS } from '../../../../domain/importFields.ts';
import type { RowValues } from '../cells/rowSchemas.ts';
import type { SheetRow } from '../files/sheet.ts';
import { mapInSlices } from '../../shared/mapInSlices.ts';
import type { RowErrorCode } from '../../shared/schemas.ts';
import {
  type Diagnostics,
  reportCellError,
  reportError,
  reportIssues,
  reportWarning,
  type TextRow,
} from './diagnostics.ts';
import type { Table } from './readTable.ts';

export interface ParsedRow<Values = RowValues> extends TextRow {
  values: Values;
}

/** Room for the longest valid cell, a list of 366 dates. */
const MAX_CELL_LENGTH = 5000;

const BLANK_PLACEHOLDER = /^((₹\s*)?[-–—]+|n\.?\/?a\.?|nil|null)$/i;
const SEPARATOR_LINE = /^[-=_*~`]+$/;
const TOTAL_LABEL = /^((grand |sub ?)?totals?|कुल( योग)?|योग|टोटल|एकूण|बेरीज)\s?:?$/i;
const FORMULA_ERROR = /^(#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|ERROR!)|#{3,})$/;

/** Devanagari that went through a Western encoding becomes "???", U+FFFD or "à¤". */
const CORRUPTED_TEXT = /^\?{2,}|(?<!\S)\?{3,}(?!\S)|\ufffd|à[¤¥]/;

function checkColumns(diagnostics: Diagnostics, requiredFields: readonly ImportField[]): void {
  const { header, fields } = diagnostics.table;
  for (const field of requiredFields) {
    if (!fields.includes(field))
      reportError(diagnostics, 'COLUMN_MISSING', { ...header, texts: {} }, field);
  }
  fields.forEach((field, columnIndex) => {
    if (field && !MULTI_COLUMN_FIELDS.includes(field) && fields.indexOf(field) < columnIndex) {
      reportCellError(diagnostics, 'COLUMN_DUPLICATED', header, columnIndex);
    }
  });
}

function findCellError({ fields }: Table, text: string, columnIndex: number): RowErrorCode | null {
  if (!text || fields[columnIndex] === null) return null;
  // An unquoted comma in an address shifts the rest of its row past the last title.
  if (columnIndex >= fields.length) return 'CELL_WITHOUT_COLUMN';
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
    (code, columnIndex) => code && reportCellError(diagnostics, code, row, columnIndex),
  );
  return codes.every((code) => code === null);
}

function toTextRow({ fields }: Table, { rowNumber, cells }: SheetRow): TextRow {
  const texts: TextRow['texts'] = {};
  fields.forEach((field, columnIndex) => {
    const text = cells[columnIndex];
    // Nil is also a first name.
    if (!field || !text || (field !== 'name' && BLANK_PLACEHOLDER.test(text))) return;
    texts[field] = texts[field] ? `${texts[field]}, ${text}` : text;
  });
  return { rowNumber, texts };
}

/** A header repeated on each printed page, or a line drawn between sections. */
function isHeadingRow({ header }: Table, { cells }: SheetRow): boolean {
  return isDeepStrictEqual(cells, header.cells) || SEPARATOR_LINE.test(cells.join(''));
}

function isTotalRow({ cells }: SheetRow, { texts }: TextRow): boolean {
  return TOTAL_LABEL.test(texts.name ?? texts.product ?? cells.find(Boolean) ?? '');
}

function parseRow<Values>(
  diagnostics: Diagnostics,
  schema: z.ZodType<Values>,
  row: SheetRow,
): ParsedRow<Values> | null {
  const textRow = toTextRow(diagnostics.table, row);
  if (isHeadingRow(diagnostics.table, row)) {
    reportWarning(diagnostics, 'TITLE_ROW_SKIPPED', row);
    return null;
  }
  if (isTotalRow(row, textRow)) {
    reportWarning(diagnostics, 'TOTAL_ROW_SKIPPED', row);
    return null;
  }
  if (!checkCells(diagnostics, row)) return null;

  const result = schema.safeParse(textRow.texts);
  if (result.success) return { ...textRow, values: result.data };
  reportIssues(diagnostics, textRow, result.error);
  return null;
}

/** Returns the valid rows. Every other row of the sheet is reported as an error or a warning. */
export async function parseRows<Values>(
  diagnostics: Diagnostics,
  schema: z.ZodType<Values>,
  requiredFields: readonly ImportField[],
): Promise<ParsedRow<Values>[]> {
  const { table } = diagnostics;
  if (!table.isHeaderRecognized) reportWarning(diagnostics, 'HEADER_UNRECOGNIZED', table.header);
  for (const row of table.titleRows) reportWarning(diagnostics, 'TITLE_ROW_SKIPPED', row);

  checkColumns(diagnostics, requiredFields);
  if (diagnostics.errors.length > 0) return [];
  const rows = await mapInSlices(table.rows, (row) => parseRow(diagnostics, schema, row));
  return rows.filter((row) => row !== null);
}
