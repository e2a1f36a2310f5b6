import { sumBy } from '../../../domain/collections.ts';
import { hasRequiredFields } from '../../../domain/statements.ts';
import { getReference, type StoredRows, type StoredPayment } from './matching/storedRows.ts';
import type { CreditMatch } from './matching/matchCredits.ts';
import type { MatchedStatement } from './planImport.ts';
import type { StatementTable } from './reading/parseRows.ts';
import type { Statement } from './reading/readStatement.ts';
import { getTransferKey, toDebitKeys } from './reading/selectCredits.ts';
import type { StatementCredit, StatementPreview, StatementTotals } from './schemas.ts';

const MAX_LISTED_ROW_COUNT = 100;
const MAX_SAMPLE_LENGTH = 80;

function summarizePayment(payment: StoredPayment): StatementCredit['similarPayments'][number] {
  const { customerId, amountPaise, date } = payment;
  return { customerId, amountPaise, date };
}

function listMemoryIds({ creditHash, evidence }: CreditMatch, storedRows: StoredRows): string[] {
  const { payerHash, customerIds } = evidence;
  const isConfirmed = customerIds.confirmed_payer.size + customerIds.confirmed_name.size > 0;
  return [payerHash ?? '', creditHash].filter(
    (hash) => storedRows.ignoredHashes.has(hash) || (isConfirmed && hash === payerHash),
  );
}

function summarizeCredit(match: CreditMatch, storedRows: StoredRows): StatementCredit {
  const { credit, status, customerId, isLikely, wasReversed, payment } = match;
  const { index, row, date, amountPaise, payerName, payerUpiId } = credit;
  const similarPayments = payment && !match.isIdentical ? [payment] : match.similarPayments;
  return {
    index,
    row,
    date,
    amountPaise,
    reference: getReference(credit),
    payerName,
    payerUpiId,
    note: credit.note ?? (payerName || payerUpiId ? null : credit.text),
    status,
    customerId,
    suggestions: match.candidates.map(({ score, ...suggestion }) => suggestion),
    isLikely,
    similarPayments: similarPayments.slice(0, MAX_LISTED_ROW_COUNT).map(summarizePayment),
    wasReversed,
    memoryIds: listMemoryIds(match, storedRows),
  };
}

/** Samples come from the middle of each column, away from a preamble and a footer. */
function summarizeColumns({ titles, fields, rows }: StatementTable): StatementPreview['columns'] {
  const length = rows.reduce((count, { cells }) => Math.max(count, cells.length), titles.length);
  return Array.from({ length }, (_, index) => {
    const texts = rows.map(({ cells }) => cells[index]).filter(Boolean);
    return {
      title: titles[index]?.slice(0, MAX_SAMPLE_LENGTH) ?? '',
      sample: texts[Math.floor(texts.length / 2)]?.slice(0, MAX_SAMPLE_LENGTH) ?? '',
      field: fields[index] ?? null,
    };
  });
}

export function summarizeTotals({ credits, unreadableRows }: Statement): StatementTotals {
  return {
    creditCount: credits.length,
    creditTotalPaise: sumBy(credits, (credit) => credit.amountPaise),
    unreadableRowCount: unreadableRows.length,
  };
}

export function needsColumns({ table }: Statement): boolean {
  return table !== null && !hasRequiredFields(table.fields);
}

export function summarizeStatement(
  statement: Statement,
  { storedRows, matches }: MatchedStatement,
): StatementPreview {
  const { table, excludedCount, unreadableRows, balanceGapDate } = statement;
  const debitKeys = toDebitKeys(statement.debits);
  return {
    ...summarizeTotals(statement),
    credits: matches.map((match) => summarizeCredit(match, storedRows)),
    excludedCount,
    unreadableRows: unreadableRows.slice(0, MAX_LISTED_ROW_COUNT),
    columns: table ? summarizeColumns(table) : [],
    needsColumns: needsColumns(statement),
    balanceGapDate,
    returnedPayments: storedRows.payments
      .filter((payment) => payment.reversalReason === null)
      .filter((payment) => debitKeys.has(getTransferKey(payment.referenceKey, payment.amountPaise)))
      .map(summarizePayment),
  };
}
