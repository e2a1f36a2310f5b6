import Papa from 'papaparse';

import {
  buildSheet,
  createTooManyRowsError,
  createUnreadableFileError,
  MAX_HEADER_ROW_COUNT,
  MAX_SCANNED_ROW_COUNT,
  type SheetContent,
} from './sheet.ts';

const MAX_HEADER_LENGTH = 5000;

/** Returns the index of the row that holds the column titles, or null. */
export type HeaderFinder = (rows: string[][]) => number | null;

/**
 * Runs Papa Parse's detection on the header line alone. On the whole text, a title row and the
 * commas of addresses and amounts outweigh a semicolon.
 */
function detectDelimiter(text: string, findHeaderIndex: HeaderFinder): string | undefined {
  const lines = text
    .trimStart()
    .split('\n', MAX_HEADER_ROW_COUNT)
    .map((line) => Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH)));
  const headerIndex = findHeaderIndex(lines.map((line) => line.data.flat()));
  return lines[headerIndex ?? 0]?.meta.delimiter;
}

export function readCsv(content: string, findHeaderIndex: HeaderFinder): SheetContent {
  const text = content.replace(/\r\n?/g, '\n');
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text, findHeaderIndex),
    preview: MAX_SCANNED_ROW_COUNT,
  });
  if (meta.truncated) throw createTooManyRowsError();
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError)
    throw createUnreadableFileError('UNBALANCED_QUOTE', { row: (quoteError.row ?? 0) + 1 });
  return buildSheet('', data);
}
