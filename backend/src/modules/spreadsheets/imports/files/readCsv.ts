import Papa from 'papaparse';

import type { ImportKind } from '../../../../domain/importFields.ts';
import { findHeaderIndex, MAX_HEADER_ROW_COUNT } from '../cells/headers.ts';
import {
  buildSheet,
  createTooManyRowsError,
  createUnreadableFileError,
  MAX_SCANNED_ROW_COUNT,
  type SheetContent,
} from './sheet.ts';

const MAX_HEADER_LENGTH = 5000;

function decodeUtf8(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createUnreadableFileError('NOT_UTF8');
  }
}

/**
 * Runs Papa Parse's detection on the header line alone. On the whole text, a title row and the
 * commas of addresses and amounts outweigh a semicolon.
 */
function detectDelimiter(text: string, kind: ImportKind): string | undefined {
  const lines = text
    .trimStart()
    .split('\n', MAX_HEADER_ROW_COUNT)
    .map((line) => Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH)));
  const headerIndex = findHeaderIndex(
    lines.map((line) => line.data.flat()),
    kind,
  );
  return lines[headerIndex ?? 0]?.meta.delimiter;
}

export function readCsv(bytes: Buffer, kind: ImportKind): SheetContent {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text, kind),
    preview: MAX_SCANNED_ROW_COUNT,
  });
  if (meta.truncated) throw createTooManyRowsError();
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError)
    throw createUnreadableFileError('UNBALANCED_QUOTE', { row: (quoteError.row ?? 0) + 1 });
  return buildSheet('', data);
}
