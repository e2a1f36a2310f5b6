import readExcelFile from 'read-excel-file/universal';

import { HttpError } from '../../../../domain/httpError.ts';
import { inspectWorkbook, type SheetLayout } from './inspectWorkbook.ts';
import { buildSheet, createUnreadableFileError, type SheetContent } from './sheet.ts';

/** Excel shows 15 significant digits, which hides binary residue such as 0.30000000000000004. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function formatCellValue(value: unknown): string {
  // The reader returns a date cell as UTC midnight, whatever the host's time zone.
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return String(value ?? '');
}

/** A value merged down several rows, such as a route beside its customers, applies to each row. */
function fillMergedRanges(grid: string[][], { mergedRanges }: SheetLayout): void {
  for (const { start, end } of mergedRanges) {
    const text = grid[start.rowIndex]?.[start.columnIndex];
    if (!text) continue;
    for (let rowIndex = start.rowIndex + 1; rowIndex <= end.rowIndex; rowIndex += 1) {
      const cells = grid[rowIndex];
      if (!cells || cells[start.columnIndex]) break;
      cells[start.columnIndex] = text;
    }
  }
}

/** Writes what a CSV file holds for a failed formula, so that both formats report it alike. */
function markFailedFormulas(grid: string[][], { failedFormulaCells }: SheetLayout): void {
  for (const { rowIndex, columnIndex } of failedFormulaCells) {
    const cells = grid[rowIndex];
    if (cells && columnIndex < cells.length) cells[columnIndex] = '#VALUE!';
  }
}

export async function readWorkbook(bytes: Buffer): Promise<SheetContent[]> {
  try {
    const layoutsBySheetName = await inspectWorkbook(bytes);
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet: sheetName, data }) => {
      const grid = data.map((values) => values.map(formatCellValue));
      const layout = layoutsBySheetName.get(sheetName);
      if (layout) {
        markFailedFormulas(grid, layout);
        fillMergedRanges(grid, layout);
      }
      return buildSheet(sheetName, grid);
    });
  } catch (error) {
    // The ZIP and XML libraries throw plain errors for malformed input.
    throw error instanceof HttpError ? error : createUnreadableFileError('WORKBOOK_CORRUPT');
  }
}
