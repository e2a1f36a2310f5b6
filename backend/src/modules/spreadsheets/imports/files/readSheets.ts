import { readCsv, type HeaderFinder } from './readCsv.ts';
import { isWorkbook, readHtmlTables, readWorkbook } from './readWorkbook.ts';
import { createUnreadableFileError, type SheetContent } from './sheet.ts';

const PDF_SIGNATURE = '%PDF-';

export function decodeText(bytes: Buffer): string {
  if (bytes.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE)
    throw createUnreadableFileError('PDF');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createUnreadableFileError('NOT_UTF8');
  }
}

export function isHtml(text: string): boolean {
  return text.trimStart().startsWith('<') && /<table\b/i.test(text);
}

function readText(text: string, findHeaderIndex: HeaderFinder): SheetContent[] {
  return isHtml(text) ? readHtmlTables(text) : [readCsv(text, findHeaderIndex)];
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
    : readText(decodeText(bytes), findHeaderIndex);
  return sheets.filter((sheet) => sheet.rows.length > 0);
}
