import { unzipSync } from 'fflate';
import { EncryptedFileError, fromHtml, read, type Cell, type CellValue, type Sheet } from 'hucre';

import { sumBy } from '../../../../domain/collections.ts';
import { HttpError } from '../../../../domain/httpError.ts';
import {
  buildSheet,
  createTooManyColumnsError,
  createTooManyRowsError,
  createUnreadableFileError,
  MAX_COLUMN_COUNT,
  MAX_SCANNED_ROW_COUNT,
  type SheetContent,
} from './sheet.ts';

const ZIP_SIGNATURE = '504b0304';

/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_SHEET_COUNT = 100;

/** Bounds the sheet count times the largest part, because all sheets can name the same part. */
const MAX_PARSED_BYTES = 2 * MAX_UNPACKED_BYTES;

/** An .xls sheet is read as a rectangle up to its furthest cell. */
const MAX_DENSE_CELL_COUNT = 1_000_000;

const MAX_DEFLATE_RATIO = 1032;

/** Excel shows 15 significant digits, which hides binary residue such as 0.30000000000000004. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function formatCellValue(value: CellValue): string {
  // The reader returns a date cell as UTC, whatever the host's time zone.
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return String(value ?? '');
}

/** A formula that was never calculated reads as a failed one, not as a blank. */
function formatCell({ type, value }: Cell): string {
  return type === 'formula' && value === null ? '#VALUE!' : formatCellValue(value);
}

/** An .xlsx sheet has only `cells`, keyed by "row,column". The other formats have `rows`. */
function buildGrid({ rows, cells }: Sheet): string[][] {
  if (rows.findLastIndex((values) => values.some(Boolean)) >= MAX_SCANNED_ROW_COUNT)
    throw createTooManyRowsError();
  const grid = rows.map((values) => Array.from(values, formatCellValue));
  for (const [key, cell] of cells ?? []) {
    const text = formatCell(cell);
    if (!text) continue;
    const [rowIndex = 0, columnIndex = 0] = key.split(',').map(Number);
    if (rowIndex >= MAX_SCANNED_ROW_COUNT) throw createTooManyRowsError();
    if (columnIndex >= MAX_COLUMN_COUNT) throw createTooManyColumnsError();
    (grid[rowIndex] ??= [])[columnIndex] = text;
  }
  return Array.from(grid, (texts = []) => texts);
}

/** A value merged down several rows, such as a route beside its customers, applies to each row. */
function fillMergedRanges(grid: string[][], { merges = [] }: Sheet): void {
  for (const { startRow, startCol, endRow } of merges) {
    const text = grid[startRow]?.[startCol];
    if (!text) continue;
    for (let rowIndex = startRow + 1; rowIndex <= endRow; rowIndex += 1) {
      const cells = grid[rowIndex];
      if (!cells || cells[startCol]) break;
      cells[startCol] = text;
    }
  }
}

function toSheetContent(sheet: Sheet): SheetContent {
  const grid = buildGrid(sheet);
  fillMergedRanges(grid, sheet);
  const columnCount = grid.reduce(
    (count, cells) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    0,
  );
  if (columnCount > MAX_COLUMN_COUNT) throw createTooManyColumnsError();
  const padRow = (cells: string[]): string[] =>
    cells.some(Boolean)
      ? Array.from({ length: columnCount }, (_, index) => cells[index] ?? '')
      : [];
  return buildSheet(sheet.name, grid.map(padRow));
}

/** Reads only the ZIP directory. The reader stops an entry at its declared size, unless that is 0. */
function listUnpackedSizes(bytes: Buffer): number[] {
  const sizes: number[] = [];
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      sizes.push(originalSize || size * MAX_DEFLATE_RATIO);
      return false;
    },
  });
  return sizes;
}

function checkSheetCount(sheetCount: number, bytesPerSheet: number): void {
  if (sheetCount > MAX_SHEET_COUNT || sheetCount * bytesPerSheet > MAX_PARSED_BYTES)
    throw createUnreadableFileError('WORKBOOK_TOO_LARGE');
}

function getSignature(bytes: Buffer): string {
  return bytes.toString('hex', 0, 4);
}

export function isWorkbook(bytes: Buffer): boolean {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].includes(getSignature(bytes));
}

export async function readWorkbook(bytes: Buffer): Promise<SheetContent[]> {
  try {
    const sizes = getSignature(bytes) === ZIP_SIGNATURE ? listUnpackedSizes(bytes) : [bytes.length];
    if (sumBy(sizes, (size) => size) > MAX_UNPACKED_BYTES)
      throw createUnreadableFileError('WORKBOOK_TOO_LARGE');
    const largestSize = sizes.reduce((largest, size) => Math.max(largest, size), 0);
    const { sheets } = await read(bytes, {
      // Formatting can extend a sheet to its last row and column.
      sparse: true,
      maxDecompressedBytes: MAX_UNPACKED_BYTES,
      maxTotalCells: MAX_DENSE_CELL_COUNT,
      sheets: ({ index }) => {
        checkSheetCount(index + 1, largestSize);
        return true;
      },
    });
    return sheets.map(toSheetContent);
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw createUnreadableFileError(
      error instanceof EncryptedFileError ? 'LEGACY_OR_ENCRYPTED_WORKBOOK' : 'WORKBOOK_CORRUPT',
    );
  }
}

/** Billing software and banks save HTML under the name .xls. Each table is one sheet. */
export function readHtmlTables(html: string): SheetContent[] {
  const tableCount = html.match(/<table\b/gi)?.length ?? 0;
  checkSheetCount(tableCount, html.length);
  try {
    return Array.from({ length: tableCount }, (_, tableIndex) =>
      toSheetContent(
        fromHtml(html, {
          tableIndex,
          sheetName: String(tableIndex + 1),
          typeInference: false,
          classes: false,
        }),
      ),
    );
  } catch (error) {
    // `fromHtml` throws only for spans that would exhaust memory.
    throw error instanceof HttpError ? error : createUnreadableFileError('WORKBOOK_TOO_LARGE');
  }
}
