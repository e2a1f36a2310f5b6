import type { z } from 'zod';

import { groupBy } from '../../../../domain/collections.ts';
import type { ImportWarningCode } from '../../../../domain/importCodes.ts';
import { getColumnName, type ImportField } from '../../../../domain/importFields.ts';
import type { SheetRow } from '../files/sheet.ts';
import {
  type ImportError,
  type ImportQuestion,
  type RowErrorCode,
  rowErrorCodeSchema,
  type TableSummary,
} from '../../shared/schemas.ts';
import type { Column, Table } from './readTable.ts';

const MAX_LISTED_ERROR_COUNT = 100;
const MAX_LISTED_QUESTION_COUNT = 100;
const MAX_LISTED_WARNING_ROW_COUNT = 10;
const MAX_QUOTED_LENGTH = 80;

/** A row's non-blank cells, by field. */
export interface TextRow {
  rowNumber: number;
  texts: Partial<Record<ImportField, string>>;
  /** The columns that `texts` was read from. At most one holds a quantity. */
  columns: readonly Column[];
}

/** Collects everything that the user is told about a table, so one preview lists it all. */
export interface Diagnostics {
  table: Table;
  /** The request's answers, by question id. */
  answers: ReadonlyMap<string, string>;
  questions: ImportQuestion[];
  errors: ImportError[];
  warnings: { code: ImportWarningCode; rowNumber: number }[];
}

export function createDiagnostics(
  table: Table,
  answers: Diagnostics['answers'] = new Map(),
): Diagnostics {
  return { table, answers, questions: [], errors: [], warnings: [] };
}

export function findColumn(
  { columns }: Pick<TextRow, 'columns'>,
  field: ImportField,
): Column | undefined {
  return columns.find((column) => column.field === field);
}

export function buildError(
  code: RowErrorCode,
  row: TextRow,
  field: ImportField,
  otherRow?: TextRow,
): ImportError {
  const column = findColumn(row, field);
  return {
    code,
    row: row.rowNumber,
    column: column ? getColumnName(column.index) : null,
    field,
    value: row.texts[field] ?? '',
    otherRow: otherRow?.rowNumber ?? null,
  };
}

export function reportError(
  { errors }: Diagnostics,
  ...details: Parameters<typeof buildError>
): void {
  errors.push(buildError(...details));
}

/** Reports one issue per field. An issue's path starts with its field, and its message is a code. */
export function reportIssues(diagnostics: Diagnostics, row: TextRow, { issues }: z.ZodError): void {
  const messagesByField = new Map(
    issues.map(({ path, message }) => [path[0] as ImportField, message]),
  );
  for (const [field, message] of messagesByField) {
    reportError(
      diagnostics,
      rowErrorCodeSchema.safeParse(message).data ?? 'TEXT_INVALID',
      row,
      field,
    );
  }
}

/** For a cell that its field does not identify: the column has no field, or shares it. */
export function buildCellError(
  { table }: Diagnostics,
  code: RowErrorCode,
  row: SheetRow,
  columnIndex: number,
): ImportError {
  return {
    code,
    row: row.rowNumber,
    column: getColumnName(columnIndex),
    field: table.columns[columnIndex]?.field ?? null,
    value: row.cells[columnIndex] ?? '',
    otherRow: null,
  };
}

export function reportWarning(
  { warnings }: Diagnostics,
  code: ImportWarningCode,
  { rowNumber }: { rowNumber: number },
): void {
  warnings.push({ code, rowNumber });
}

function truncateText(text = ''): string {
  return text.slice(0, MAX_QUOTED_LENGTH);
}

/** Keeps the file's order. Past the limit, answered questions give way to open ones. */
function listQuestions(questions: readonly ImportQuestion[]): ImportQuestion[] {
  const openFirst = questions.toSorted(
    (first, second) => Number(first.answer !== null) - Number(second.answer !== null),
  );
  const listed = new Set(openFirst.slice(0, MAX_LISTED_QUESTION_COUNT));
  return questions
    .filter((question) => listed.has(question))
    .map((question) => ({
      ...question,
      subject: truncateText(question.subject),
      detail: truncateText(question.detail),
    }));
}

export function summarizeTable({
  table,
  questions,
  errors: reportedErrors,
  warnings,
}: Diagnostics): TableSummary {
  // A sheet row is parsed once for each of its quantity columns.
  const errorGroups = groupBy(reportedErrors, ({ code, row, column, field }) =>
    [code, row, column, field].join(),
  );
  const errors = [...errorGroups.values()].map(([error]) => error);
  return {
    sheetNames: table.sheetNames,
    sheetIndex: table.sheetIndex,
    columns: table.columns.map(({ title, sample, field }) => ({
      title: truncateText(title),
      sample: truncateText(sample),
      field,
    })),
    openQuestionCount: questions.filter(({ answer }) => answer === null).length,
    questions: listQuestions(questions),
    rowCount: table.rows.length,
    errorCount: errors.length,
    errors: errors
      .toSorted((first, second) => first.row - second.row)
      .slice(0, MAX_LISTED_ERROR_COUNT)
      .map((error) => ({ ...error, value: truncateText(error.value) })),
    warnings: [...groupBy(warnings, (warning) => warning.code)].map(([code, codeWarnings]) => {
      const rowNumbers = [...new Set(codeWarnings.map((warning) => warning.rowNumber))];
      rowNumbers.sort((first, second) => first - second);
      return {
        code,
        rowCount: rowNumbers.length,
        rows: rowNumbers.slice(0, MAX_LISTED_WARNING_ROW_COUNT),
      };
    }),
  };
}
