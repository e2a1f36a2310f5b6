import { sumBy } from '../../../../domain/collections.ts';
import {
  createTooManyColumnsError,
  createTooManyRowsError,
  createUnreadableFileError,
  MAX_COLUMN_COUNT,
  MAX_SCANNED_ROW_COUNT,
} from './sheet.ts';
import {
  findWorksheetPaths,
  openWorkbookArchive,
  scanXmlEntry,
  type WorkbookArchive,
} from './workbookArchive.ts';

// read-excel-file has no size limits, pads a sheet to its furthest cell, and reports failed
// formulas and merged cells as empty. This pass runs first and covers those gaps.

/** Formatting can extend a sheet to row 1,048,576, and the reader allocates each of those rows. */
const MAX_FORMATTED_ROW_COUNT = 4 * 2 ** 20;

const ERROR_CELL_TYPE = 'e';
const TEXT_RESULT_CELL_TYPE = 'str';

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface SheetLayout {
  /** Up to the last row that has a value. */
  filledRowCount: number;
  formattedRowCount: number;
  /** Cells that hold an error such as #REF!, or a formula that was never calculated. */
  failedFormulaCells: Set<CellPosition>;
  mergedRanges: { start: CellPosition; end: CellPosition }[];
}

function parseCellReference(reference = ''): CellPosition {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(reference) ?? [];
  if (!letters) throw createUnreadableFileError('WORKBOOK_CORRUPT');
  const columnNumber = [...letters].reduce(
    (total, letter) => total * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

async function inspectSheet(archive: WorkbookArchive, path: string): Promise<SheetLayout> {
  const failedFormulaCells = new Set<CellPosition>();
  const mergedRanges: SheetLayout['mergedRanges'] = [];
  let filledRowCount = 0;
  let formattedRowCount = 0;
  let position: CellPosition = { rowIndex: 0, columnIndex: 0 };
  let cellType: string | undefined;
  let currentTagName = '';

  // In sheet XML, <c> is a cell, <f> its formula, and <v> or <is> its value.
  await scanXmlEntry(archive, path, {
    onOpenTag: (tagName, attributes) => {
      currentTagName = tagName;
      if (tagName === 'row') {
        formattedRowCount = Math.max(formattedRowCount + 1, Number(attributes.r) || 0);
      } else if (tagName === 'c') {
        position = parseCellReference(attributes.r);
        cellType = attributes.t;
        formattedRowCount = Math.max(formattedRowCount, position.rowIndex + 1);
        if (cellType === ERROR_CELL_TYPE) failedFormulaCells.add(position);
      } else if (tagName === 'f' && cellType !== TEXT_RESULT_CELL_TYPE) {
        failedFormulaCells.add(position);
      } else if (tagName === 'v' || tagName === 'is') {
        filledRowCount = formattedRowCount;
        if (filledRowCount > MAX_SCANNED_ROW_COUNT) throw createTooManyRowsError();
        if (position.columnIndex >= MAX_COLUMN_COUNT) throw createTooManyColumnsError();
      } else if (tagName === 'mergeCell') {
        const [start, end = start] = attributes.ref?.split(':') ?? [];
        mergedRanges.push({ start: parseCellReference(start), end: parseCellReference(end) });
      }
    },
    onText: () => {
      const isCalculatedResult = currentTagName === 'v' && cellType !== ERROR_CELL_TYPE;
      if (isCalculatedResult) failedFormulaCells.delete(position);
    },
  });
  return { filledRowCount, formattedRowCount, failedFormulaCells, mergedRanges };
}

/** Returns each sheet's layout by sheet name, or throws once the workbook exceeds a limit. */
export async function inspectWorkbook(bytes: Buffer): Promise<Map<string, SheetLayout>> {
  const archive = await openWorkbookArchive(bytes);
  const layoutsBySheetName = new Map<string, SheetLayout>();
  for (const [sheetName, path] of await findWorksheetPaths(archive)) {
    layoutsBySheetName.set(sheetName, await inspectSheet(archive, path));
  }
  const layouts = [...layoutsBySheetName.values()];
  if (sumBy(layouts, (layout) => layout.filledRowCount) > MAX_SCANNED_ROW_COUNT)
    throw createTooManyRowsError();
  if (sumBy(layouts, (layout) => layout.formattedRowCount) > MAX_FORMATTED_ROW_COUNT) {
    throw createUnreadableFileError('WORKBOOK_TOO_LARGE');
  }
  return layoutsBySheetName;
}
