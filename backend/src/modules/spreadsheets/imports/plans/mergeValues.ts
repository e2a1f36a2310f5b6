import { isDeepStrictEqual } from 'node:util';

import type { ImportField } from '../../../../domain/importFields.ts';
import type { RowValues } from '../cells/rowSchemas.ts';
import { type Diagnostics, reportError, reportWarning } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';

// Several rows may describe one customer or product. They may repeat a value or leave it blank,
// and must not contradict it.

export interface ParsedCell<Value> {
  row: ParsedRow;
  field: ImportField;
  value: Value | undefined;
}

export function listCells<Field extends ImportField>(
  rows: readonly ParsedRow[],
  field: Field,
): ParsedCell<RowValues[Field]>[] {
  return rows.map((row) => ({ row, field, value: row.values[field] }));
}

export function mergeCells<Value>(
  diagnostics: Diagnostics,
  cells: readonly ParsedCell<Value>[],
): Value | undefined {
  const [firstCell, ...laterCells] = cells.filter((cell) => cell.value !== undefined);
  for (const { row, field, value } of laterCells) {
    if (!isDeepStrictEqual(value, firstCell?.value))
      reportError(diagnostics, 'VALUE_CONFLICT', row, field, firstCell?.row);
  }
  return firstCell?.value;
}

export function mergeField<Field extends ImportField>(
  diagnostics: Diagnostics,
  rows: readonly ParsedRow[],
  field: Field,
): RowValues[Field] | undefined {
  return mergeCells(diagnostics, listCells(rows, field));
}

/** For a due, deposit or container count. A repeat counts once, with a warning, and 0 is blank. */
export function mergeOpeningValue(
  diagnostics: Diagnostics,
  cells: readonly ParsedCell<number | undefined>[],
): number {
  const nonZeroCells = cells.filter((cell) => cell.value);
  const value = mergeCells(diagnostics, nonZeroCells) ?? 0;
  for (const cell of nonZeroCells.slice(1)) {
    if (cell.value === value && cell.row.rowNumber !== nonZeroCells[0]?.row.rowNumber)
      reportWarning(diagnostics, 'OPENING_VALUE_REPEATED', cell.row);
  }
  return value;
}
