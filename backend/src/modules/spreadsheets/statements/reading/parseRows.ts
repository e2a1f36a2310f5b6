import {
  STATEMENT_FIELDS,
  type ColumnFields,
  type StatementField,
} from '../../../../domain/statements.ts';
import type { SheetRow } from '../../imports/files/sheet.ts';
import { mapInSlices } from '../../shared/mapInSlices.ts';
import {
  isMonthFirstDate,
  isNumericDate,
  normalizeCell,
  parseRrnCell,
  parseSignedAmount,
  parseStatementDate,
  parseTransactionIdCell,
} from './cells.ts';
import type { ParsedEntry, Transaction } from './credit.ts';
import { extractUpiId, MAX_NARRATION_LENGTH, parseNarration } from './narration.ts';

interface StatementRow extends Record<StatementField, string> {
  row: number;
  /** The row has more cells than the header, so a delimiter in its text has moved the amounts. */
  isShifted: boolean;
}

export interface StatementTable {
  titles: string[];
  fields: ColumnFields;
  rows: SheetRow[];
}

const DEBIT_DIRECTION = /^(dr?|db)\b|debit|withdraw|refund|^paid|^sent|chargeback/i;
const DEBIT_NARRATION = /^(paid to|(money )?sent to|to transfer|wdl tfr)\b|\bUPI\w*\/(\d+\/)?DR\//i;
const SUCCESS_STATUS =
  /^$|^(txn_)?(success|settled|scheduled to settle|complete|credited|received|paid|captured)/i;
const SUMMARY_LABEL =
  /^(b\/f|c\/f|(balance )?(brought|carried) forward|(opening|closing) bal|(grand |transaction |page )?totals?\W*$|statement summary)/i;

/** Joins a narration that wraps onto rows of its own. Banks wrap in the middle of a word. */
function listStatementRows({ titles, fields, rows }: StatementTable): StatementRow[] {
  const statementRows: StatementRow[] = [];
  let lastJoinedRowNumber = 0;
  for (const { rowNumber, cells } of rows) {
    const values = Object.fromEntries(
      STATEMENT_FIELDS.map((field) => [
        field,
        normalizeCell(cells[fields.indexOf(field)] ?? '').slice(0, MAX_NARRATION_LENGTH),
      ]),
    ) as Record<StatementField, string>;
    const previousRow = statementRows.at(-1);
    const isContinuation =
      values.narration &&
      cells.filter(Boolean).length === 1 &&
      rowNumber === lastJoinedRowNumber + 1;
    if (previousRow && isContinuation) {
      const narration = previousRow.narration + values.narration;
      previousRow.narration = narration.slice(0, MAX_NARRATION_LENGTH);
    } else {
      const isShifted = titles.length > 0 && cells.slice(titles.length).some(Boolean);
      statementRows.push({ ...values, row: rowNumber, isShifted });
    }
    lastJoinedRowNumber = rowNumber;
  }
  return statementRows;
}

/** Returns a negative amount for a debit, 0 for a row without one, and null for an unreadable one. */
function parseRowAmount(row: StatementRow, hasCreditColumn: boolean): number | null {
  const debitPaise = parseSignedAmount(row.debit);
  if (hasCreditColumn) {
    const creditPaise = parseSignedAmount(row.credit);
    if (!debitPaise) return creditPaise;
    return creditPaise ? null : -Math.abs(debitPaise);
  }
  const amountPaise = parseSignedAmount(row.amount);
  const isDebit = DEBIT_DIRECTION.test(row.direction) || DEBIT_NARRATION.test(row.narration);
  return isDebit ? -Math.abs(amountPaise ?? 0) : amountPaise;
}

function buildTransaction(row: StatementRow, date: string, amountPaise: number): Transaction {
  const details = parseNarration(row.narration);
  const payerCellUpiId = extractUpiId(row.payerName);
  return {
    row: row.row,
    date,
    amountPaise,
    rrn: details.rrn ?? parseRrnCell(row.reference) ?? parseRrnCell(row.transactionId),
    transactionId:
      parseTransactionIdCell(row.transactionId) ?? parseTransactionIdCell(row.reference),
    payerName: (!payerCellUpiId && row.payerName) || details.payerName,
    isNameTruncated: details.isNameTruncated,
    payerUpiId: extractUpiId(row.payerUpiId) ?? payerCellUpiId ?? details.payerUpiId,
    note: row.note || details.note,
    text: row.narration || row.direction,
    isFailed: !SUCCESS_STATUS.test(row.status),
    balancePaise: row.balance ? parseSignedAmount(row.balance) : null,
  };
}

/** Skips rules, repeated headers and footers. A row that may hold a credit is never skipped. */
export async function parseStatementRows(table: StatementTable): Promise<ParsedEntry[]> {
  const rows = listStatementRows(table);
  const hasCreditColumn = table.fields.includes('credit');
  const isMonthFirst = rows.some((row) => isMonthFirstDate(row.date));

  function parseRow(row: StatementRow): ParsedEntry | null {
    if (SUMMARY_LABEL.test(row.narration) || SUMMARY_LABEL.test(row.date)) return null;
    const date = isMonthFirst && isNumericDate(row.date) ? null : parseStatementDate(row.date);
    const amountPaise = row.isShifted ? null : parseRowAmount(row, hasCreditColumn);
    if (date === null) {
      const hasDescription = /\p{L}/u.test(row.narration + row.payerName + row.status);
      const isCredit = amountPaise !== null && amountPaise > 0;
      return isCredit && (hasDescription || isNumericDate(row.date))
        ? { row: row.row, field: 'date', value: row.date }
        : null;
    }
    if (amountPaise === null)
      return { row: row.row, field: 'amount', value: row.credit || row.amount };
    return amountPaise === 0 ? null : buildTransaction(row, date, amountPaise);
  }

  return (await mapInSlices(rows, parseRow)).filter((entry) => entry !== null);
}
