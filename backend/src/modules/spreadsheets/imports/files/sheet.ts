import type { UnreadableFileReason } from '../../../../domain/importCodes.ts';
import { MAX_IMPORT_ROW_COUNT } from '../../../../domain/importFields.ts';
import { HttpError } from '../../../../domain/httpError.ts';

export const MAX_COLUMN_COUNT = 100;

/** The header is searched for among this many leading rows. */
export const MAX_HEADER_ROW_COUNT = 30;

/** Reading stops here. The margin over the row limit is for titles and blank rows. */
export const MAX_SCANNED_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT + 100;

export interface SheetRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface SheetContent {
  /** Empty for a CSV file. */
  name: string;
  /** Without blank rows. */
  rows: SheetRow[];
}

export function createUnreadableFileError(
  reason: UnreadableFileReason,
  details: Record<string, number> = {},
): HttpError {
  const advice = reason === 'PDF' ? '; download it as CSV or Excel (XLSX, XLS) instead' : '';
  return new HttpError(422, 'FILE_UNREADABLE', `file cannot be imported: ${reason}${advice}`, {
    reason,
    ...details,
  });
}

export function createTooManyRowsError(): HttpError {
  return new HttpError(422, 'TOO_MANY_ROWS', `file has more than ${MAX_IMPORT_ROW_COUNT} rows`, {
    maxRowCount: MAX_IMPORT_ROW_COUNT,
  });
}

export function createTooManyColumnsError(): HttpError {
  return createUnreadableFileError('TOO_MANY_COLUMNS', { maxColumnCount: MAX_COLUMN_COUNT });
}

/** Text pasted from a chat or a web page carries zero-width spaces and direction marks. */
function cleanCell(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replaceAll('\u00a0', ' ')
    .trim();
}

export function buildSheet(name: string, grid: readonly string[][]): SheetContent {
  const rows = grid.map((cells, rowIndex) => {
    if (cells.slice(MAX_COLUMN_COUNT).some(Boolean)) throw createTooManyColumnsError();
    return { rowNumber: rowIndex + 1, cells: cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell) };
  });
  return { name, rows: rows.filter((row) => row.cells.some(Boolean)) };
}
