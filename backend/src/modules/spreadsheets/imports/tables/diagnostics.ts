import type { z } from 'zod';

import { groupBy } from '../../../../domain/collections.ts';
import type { ImportWarningCode } from '../../../../domain/importCodes.ts';
import { getColumnName, type ImportField } from '../../../../domain/importFields.ts';
import type { SheetRow } from '../files/sheet.ts';
import {
  type ImportError,
  type RowErrorCode,
  rowErrorCodeSchema,
  type TableSummary,
} from '../../shared/schemas.ts';
import type { Table } from './readTable.ts';

const MAX_LISTED_ERROR_COUNT = 100;
const MAX_LISTED_WARNING_ROW_COUNT = 10;
const MAX_QUOTED_LENGTH = 80;

/** A row's non-blank cells, by field. */
export interface TextRow {
  rowNumber: number;
  texts: Partial<Record<ImportField, string>>;
}

/** Collects everything that the user is told about a table, so one preview lists it all. */
export interface Diagnostics {
  table: Table;
  errors: ImportError[];
  warnings: { code: ImportWarningCode; rowNumber: number }[];
}

export function createDiagnostics(table: Table): Diagnostics {
  return { table, errors: [], warnings: [] };
}

export function reportError(
  { table, errors }: Diagnostics,
  code: RowErrorCode,
  row: TextRow,
  field: ImportField,
  otherRow?: TextRow,
): void {
  const columnIndex = table.fields.indexOf(field);
  errors.push({
    code,
    row: row.rowNumber,
    column: columnIndex === -1 ? null : getColumnName(columnIndex),
    field,
    value: row.texts[field] ?? '',
    otherRow: otherRow?.rowNumber ?? null,
  });
}

/** Reports one issue per field. An issue's path starts with its field, and its message is a code. */
export function reportIssues(diagnostics: Diagnostics, row: TextRow, { issues }: z.ZodError): void {
  const messagesByField = new Map(
    issues.map(({ path, message }) => [path[0] as ImportField, message]),
  );
  for (const [field, message] of messagesByField) {
    reportError(
      diagnostics,
      rowErrorCodeSchema.safeParse(message).data ?? 'TEXT_INVALID',
      row,
      field,
    );
  }
}

/** For a cell that its field does not identify: the column has no field, or shares it. */
export function reportCellError(
  { table, errors }: Diagnostics,
  code: RowErrorCode,
  row: SheetRow,
  columnIndex: number,
): void {
  errors.push({
    code,
    row: row.rowNumber,
    column: getColumnName(columnIndex),
    field: table.fields[columnIndex] ?? null,
    value: row.cells[columnIndex] ?? '',
    otherRow: null,
  });
}

export function reportWarning(
  { warnings }: Diagnostics,
  code: ImportWarningCode,
  { rowNumber }: { rowNumber: number },
): void {
  warnings.push({ code, rowNumber });
}

function truncateText(text = ''): string {
  return text.slice(0, MAX_QUOTED_LENGTH);
}

export function summarizeTable({ table, errors, warnings }: Diagnostics): TableSummary {
  return {
    sheetNames: table.sheetNames,
    sheetIndex: table.sheetIndex,
    columns: table.fields.map((field, columnIndex) => ({
      title: truncateText(table.header.cells[columnIndex]),
      sample: truncateText(table.rows.find((row) => row.cells[columnIndex])?.cells[columnIndex]),
      field,
    })),
    rowCount: table.rows.length,
    errorCount: errors.length,
    errors: errors
      .toSorted((first, second) => first.row - second.row)
      .slice(0, MAX_LISTED_ERROR_COUNT)
      .map((error) => ({ ...error, value: truncateText(error.value) })),
    warnings: [...groupBy(warnings, (warning) => warning.code)].map(([code, codeWarnings]) => {
      const rowNumbers = [...new Set(codeWarnings.map((warning) => warning.rowNumber))];
      rowNumbers.sort((first, second) => first - second);
      return {
        code,
        rowCount: rowNumbers.length,
        rows: rowNumbers.slice(0, MAX_LISTED_WARNING_ROW_COUNT),
      };
    }),
  };
}
