import { readCsv, type HeaderFinder } from './readCsv.ts';
import { isWorkbook, readHtmlTables, readWorkbook } from './readWorkbook.ts';
import { createUnreadableFileError, type SheetContent } from './sheet.ts';

function decodeUtf8(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createUnreadableFileError('NOT_UTF8');
  }
}

function readText(text: string, findHeaderIndex: HeaderFinder): SheetContent[] {
  const isHtml = text.trimStart().startsWith('<') && /<table\b/i.test(text);
  return isHtml ? readHtmlTables(text) : [readCsv(text, findHeaderIndex)];
}

/**
 * Returns the non-empty sheets of an XLSX, XLS, HTML or delimited text file, told apart by content.
 * Text is never converted. A number cell has its plain digits, and a date cell is `YYYY-MM-DD`.
 */
export async function readSheets(
  bytes: Buffer,
  findHeaderIndex: HeaderFinder,
): Promise<SheetContent[]> {
  const sheets = isWorkbook(bytes)
    ? await readWorkbook(bytes)
    : readText(decodeUtf8(bytes), findHeaderIndex);
  return sheets.filter((sheet) => sheet.rows.length > 0);
}
