import { MAX_IMPORT_ROW_COUNT } from '../../../../domain/importFields.ts';
import { MAX_AMOUNT_PAISE } from '../../../../domain/money.ts';
import { hasRequiredFields, type ColumnFields } from '../../../../domain/statements.ts';
import { decodeText, isHtml, readSheets } from '../../imports/files/readSheets.ts';
import { isWorkbook } from '../../imports/files/readWorkbook.ts';
import {
  createTooManyRowsError,
  createUnreadableFileError,
  MAX_COLUMN_COUNT,
  MAX_HEADER_ROW_COUNT,
  MAX_SCANNED_ROW_COUNT,
  type SheetContent,
} from '../../imports/files/sheet.ts';
import { mapInSlices } from '../../shared/mapInSlices.ts';
import { findHeaderIndex, matchTitles } from './columns.ts';
import {
  isTransaction,
  type Credit,
  type ParsedEntry,
  type Transaction,
  type UnreadableRow,
} from './credit.ts';
import { isTransactionMessage, parseMessage, splitMessages } from './parseMessages.ts';
import { parseStatementRows, type StatementTable } from './parseRows.ts';
import { findBalanceGapDate, listDebits, selectCredits } from './selectCredits.ts';

export interface Statement {
  /** Null for SMS text. */
  table: StatementTable | null;
  credits: Credit[];
  excludedCount: number;
  unreadableRows: UnreadableRow[];
  /** Those with an RRN, which can reverse a recorded payment. */
  debits: Transaction[];
  balanceGapDate: string | null;
}

interface Source {
  table: StatementTable | null;
  entries: ParsedEntry[];
}

const DIRECTION_CELL = /^(cr?|dr?|credit|debit)\.?$/i;

/** An unrecognized "Dr/Cr" title must not turn debits into credits, so its cells identify it. */
function addDirectionField(fields: ColumnFields, rows: SheetContent['rows']): ColumnFields {
  const columns = fields.flatMap((field, index) => {
    if (field !== null && field !== 'direction') return [];
    const texts = rows
      .map(({ cells }) => cells[index] ?? '')
      .filter((text) => DIRECTION_CELL.test(text));
    return texts.length > rows.length / 2 ? { index, isMixed: new Set(texts).size > 1 } : [];
  });
  // A second such column describes the balance.
  const columnIndex = (
    columns.find(({ index }) => fields[index - 1] === 'amount') ??
    columns.find(({ isMixed }) => isMixed) ??
    columns[0]
  )?.index;
  if (columnIndex === undefined) return fields;
  return fields
    .map((field): ColumnFields[number] => (field === 'direction' ? null : field))
    .with(columnIndex, 'direction');
}

function toTable(sheet: SheetContent): StatementTable {
  const headerIndex = findHeaderIndex(sheet.rows.map((row) => row.cells)) ?? -1;
  const titles = sheet.rows[headerIndex]?.cells ?? [];
  const rows = sheet.rows.slice(headerIndex + 1);
  return { titles, fields: addDirectionField(matchTitles(titles), rows), rows };
}

function countFields({ fields }: StatementTable): number {
  return fields.filter(Boolean).length;
}

/** Reads the sheet with the most recognized titles, and each sheet that continues it. */
async function readTables(bytes: Buffer, requestedFields?: ColumnFields): Promise<Source> {
  const tables = (await readSheets(bytes, findHeaderIndex)).map(toTable);
  const [mainTable] = tables.toSorted(
    (first, second) =>
      countFields(second) - countFields(first) || second.rows.length - first.rows.length,
  );
  if (!mainTable) throw createUnreadableFileError('NO_ROWS');
  const rows = tables
    .filter(({ titles }) => titles.join() === mainTable.titles.join())
    .flatMap((table) => table.rows);
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createTooManyRowsError();
  const table = { titles: mainTable.titles, fields: requestedFields ?? mainTable.fields, rows };
  return { table, entries: hasRequiredFields(table.fields) ? await parseStatementRows(table) : [] };
}

/** Returns null unless `text` is SMS text. */
async function readMessages(text: string): Promise<Source | null> {
  const lines = text.trimStart().split(/\r\n?|\n/, MAX_SCANNED_ROW_COUNT);
  const hasHeader = lines
    .slice(0, MAX_HEADER_ROW_COUNT)
    .some((line) => hasRequiredFields(matchTitles(line.split(/[,;|\t]/, MAX_COLUMN_COUNT))));
  if (hasHeader || isHtml(text)) return null;
  if (lines.length === MAX_SCANNED_ROW_COUNT) throw createTooManyRowsError();
  const messages = splitMessages(text);
  if (!messages.some(isTransactionMessage)) return null;
  if (messages.length > MAX_IMPORT_ROW_COUNT) throw createTooManyRowsError();
  const entries = await mapInSlices(messages.entries(), ([index, message]) =>
    parseMessage(message, index + 1),
  );
  return { table: null, entries: entries.filter((entry) => entry !== null) };
}

function findRangeError({ row, date, amountPaise }: Credit, today: string): UnreadableRow | null {
  if (date > today) return { row, field: 'date', value: date };
  if (amountPaise <= MAX_AMOUNT_PAISE) return null;
  return { row, field: 'amount', value: String(amountPaise / 100) };
}

/** Reads a statement file or SMS text, told apart by content. */
export async function readStatement(
  bytes: Buffer,
  today: string,
  requestedFields?: ColumnFields,
): Promise<Statement> {
  const isTable = requestedFields !== undefined || isWorkbook(bytes);
  const messageSource = isTable ? null : await readMessages(decodeText(bytes));
  const { table, entries } = messageSource ?? (await readTables(bytes, requestedFields));
  const transactions = entries.filter(isTransaction);
  const credits = selectCredits(transactions, today);
  return {
    table,
    credits: credits.filter((credit) => !findRangeError(credit, today)),
    excludedCount: transactions.length - credits.length,
    unreadableRows: [
      ...entries.flatMap((entry) => (isTransaction(entry) ? [] : entry)),
      ...credits.flatMap((credit) => findRangeError(credit, today) ?? []),
    ],
    debits: listDebits(transactions),
    balanceGapDate: findBalanceGapDate(transactions),
  };
}
