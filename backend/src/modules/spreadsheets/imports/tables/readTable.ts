import { type ImportKind, MAX_IMPORT_ROW_COUNT } from '../../../../domain/importFields.ts';
import { HttpError } from '../../../../domain/httpError.ts';
import { readSheets } from '../files/readSheets.ts';
import {
  createTooManyRowsError,
  createUnreadableFileError,
  MAX_HEADER_ROW_COUNT,
  type SheetContent,
  type SheetRow,
} from '../files/sheet.ts';
import type { ImportQuery } from '../../shared/schemas.ts';
import { findHeaderIndex, parseTitle, type ParsedTitle } from '../cells/headers.ts';

export interface Column extends ParsedTitle {
  index: number;
  title: string;
  /** The first cell that is not empty. */
  sample: string;
  /** Set for a quantity or price column of one product. */
  productId: string | null;
}

/** One sheet of a file, split at its header. */
export interface Table {
  sheetNames: string[];
  sheetIndex: number;
  titleRows: SheetRow[];
  header: SheetRow;
  isHeaderRecognized: boolean;
  /** A column without a field is not imported. */
  columns: Column[];
  rows: SheetRow[];
}

function findSheetHeaderIndex(sheet: SheetContent, kind: ImportKind): number | null {
  return findHeaderIndex(
    sheet.rows.slice(0, MAX_HEADER_ROW_COUNT).map((row) => row.cells),
    kind,
  );
}

function findDefaultSheetIndex(sheets: readonly SheetContent[], kind: ImportKind): number {
  const headers = sheets.map(
    (sheet) => sheet.rows[findSheetHeaderIndex(sheet, kind) ?? 0]?.cells ?? [],
  );
  return findHeaderIndex(headers, kind) ?? 0;
}

export async function readTable(
  bytes: Buffer,
  kind: ImportKind,
  query: ImportQuery,
): Promise<Table> {
  const sheets = await readSheets(bytes, (lines) => findHeaderIndex(lines, kind));
  if (sheets.length === 0) throw createUnreadableFileError('NO_ROWS');
  const sheetIndex = query.sheetIndex ?? findDefaultSheetIndex(sheets, kind);
  const sheet = sheets[sheetIndex];
  if (!sheet) {
    throw new HttpError(
      400,
      'VALIDATION_FAILED',
      `sheetIndex (${sheetIndex}) must be less than the sheet count (${sheets.length})`,
    );
  }

  const headerIndex = findSheetHeaderIndex(sheet, kind);
  const [header, ...rows] = sheet.rows.slice(headerIndex ?? 0);
  if (!header || rows.length === 0) throw createUnreadableFileError('NO_ROWS');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createTooManyRowsError();

  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex,
    titleRows: sheet.rows.slice(0, headerIndex ?? 0),
    header,
    isHeaderRecognized: headerIndex !== null,
    columns: header.cells.map((title, index) => ({
      ...parseTitle(title, kind),
      index,
      title,
      sample: rows.find((row) => row.cells[index])?.cells[index] ?? '',
      productId: null,
    })),
    rows,
  };
}
