import type { ImportKind } from '../../../../domain/importFields.ts';
import { readCsv } from './readCsv.ts';
import { readWorkbook } from './readWorkbook.ts';
import { createUnreadableFileError, type SheetContent } from './sheet.ts';

const ZIP_SIGNATURE = '504b0304';

/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Returns the non-empty sheets of an XLSX workbook, or a CSV file as one sheet. */
export async function readSheets(bytes: Buffer, kind: ImportKind): Promise<SheetContent[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE)
    throw createUnreadableFileError('LEGACY_OR_ENCRYPTED_WORKBOOK');
  const sheets = signature === ZIP_SIGNATURE ? await readWorkbook(bytes) : [readCsv(bytes, kind)];
  return sheets.filter((sheet) => sheet.rows.length > 0);
}
