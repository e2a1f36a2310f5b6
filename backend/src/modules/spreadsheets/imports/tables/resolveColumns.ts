import { groupBy } from '../../../../domain/collections.ts';
import { getQuestionId, IGNORE_ANSWER } from '../../../../domain/importCodes.ts';
import {
  getColumnName,
  IMPORT_FIELDS,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportKind,
} from '../../../../domain/importFields.ts';
import type { Product } from '../../../../domain/product.ts';
import { findTitleField } from '../cells/headers.ts';
import { SERIAL_NUMBER_TITLES, UNUSED_NUMBER_TITLES } from '../cells/headerSynonyms.ts';
import { createWordSet } from '../../../../domain/matchKey.ts';
import { isBlankCell, parseNumberCell, resemblesNumber } from '../cells/numbers.ts';
import { splitPackText } from '../cells/measures.ts';
import { BOOLEAN_WORDS } from '../cells/vocabulary.ts';
import { buildCellError, reportError, type Diagnostics } from './diagnostics.ts';
import {
  assignColumnProducts,
  getProductColumnField,
  listTitleProducts,
} from './productColumns.ts';
import { askQuestion, toOptions } from './questions.ts';
import type { Column, Table } from './readTable.ts';

const MAX_SAMPLE_COUNT = 200;

const SELLING_PRICE_TITLE = /sell|sale|retail|list|own|special|customer|बिक्री|विक्री|खास/i;
const REFERENCE_PRICE_TITLE = /m\.?r\.?p|market|cost|purchase/i;

const isSerialNumberTitle = createWordSet(SERIAL_NUMBER_TITLES);
const isUnusedNumberTitle = createWordSet(UNUSED_NUMBER_TITLES);

export interface ColumnOptions {
  kind: ImportKind;
  requiredFields: readonly ImportField[];
  /** The request's `columns`. */
  requestedFields: readonly (ImportField | null)[] | undefined;
  activeProducts: readonly Product[];
}

function hasField({ columns }: Table, field: ImportField): boolean {
  return columns.some((column) => column.field === field);
}

function listSamples({ rows }: Table, { index }: Column): string[] {
  return rows
    .map(({ cells }) => cells[index] ?? '')
    .filter((text) => !isBlankCell(text))
    .slice(0, MAX_SAMPLE_COUNT);
}

function isMostly(texts: readonly string[], predicate: (text: string) => boolean): boolean {
  return texts.length > 0 && 2 * texts.filter(predicate).length >= texts.length;
}

function hasNumbers(table: Table, column: Column): boolean {
  return isMostly(listSamples(table, column), resemblesNumber);
}

function hasSerialNumbers(table: Table, column: Column): boolean {
  const numbers = listSamples(table, column).flatMap((text) => parseNumberCell(text) ?? []);
  const isSequence = numbers.length > 2 && numbers.every((value, index) => value === index + 1);
  return (
    isSerialNumberTitle(column.title) || column.title === '#' || (column.index === 0 && isSequence)
  );
}

/** Uses the column's cells where its title is not enough. */
function inferField(
  table: Table,
  column: Column,
  { kind, activeProducts }: ColumnOptions,
): ImportField | null {
  const { field, title } = column;
  if (field === 'quantity' && !findTitleField(title, kind)) {
    // A Morning column of Yes and No holds no quantities.
    return listSamples(table, column).every(
      (text) => !resemblesNumber(text) && BOOLEAN_WORDS.parse(text) !== null,
    )
      ? null
      : field;
  }
  if (field) return field;
  if (kind === 'products') {
    const hasPacks = isMostly(listSamples(table, column), (text) => {
      const { name, packaging } = splitPackText(text);
      return packaging !== null && !name.includes(' ');
    });
    return hasPacks && !hasField(table, 'packSize') && !hasField(table, 'unit') ? 'packSize' : null;
  }
  const namesProduct =
    !hasField(table, 'product') && listTitleProducts(title, activeProducts).length > 0;
  return namesProduct && column.sample ? getProductColumnField(title) : null;
}

/** Keeps one of `columns`, which all have `field`. */
function askSourceColumn(
  diagnostics: Diagnostics,
  field: ImportField,
  columns: readonly [Column, ...Column[]],
): void {
  const rankTitle = ({ title }: Column): number =>
    REFERENCE_PRICE_TITLE.test(title) ? -1 : Number(SELLING_PRICE_TITLE.test(title));
  const [best, next] = columns.toSorted((first, second) => rankTitle(second) - rankTitle(first));
  if (!best || !next) return;
  const isObvious = ['listPrice', 'ownPrice'].includes(field) && rankTitle(best) > rankTitle(next);
  const answer = askQuestion(
    diagnostics,
    {
      kind: 'sourceColumn',
      key: columns[0].index,
      subject: field,
      options: columns.map(({ index, title }) => ({
        value: String(index),
        label: `${getColumnName(index)} · ${title}`,
      })),
      suggestion: isObvious ? String(best.index) : null,
    },
    buildCellError(diagnostics, 'COLUMN_DUPLICATED', diagnostics.table.header, next.index),
  );
  for (const column of columns) {
    if (answer !== null && answer !== String(column.index)) column.field = null;
  }
}

function askColumnField(
  diagnostics: Diagnostics,
  column: Column,
  kind: ImportKind,
): ImportField | null {
  const { index, title, sample } = column;
  const answer = askQuestion(
    diagnostics,
    {
      kind: 'column',
      key: index,
      subject: title || getColumnName(index),
      detail: sample,
      options: toOptions([IGNORE_ANSWER, ...IMPORT_FIELDS[kind]]),
      suggestion: isUnusedNumberTitle(title) ? IGNORE_ANSWER : null,
    },
    buildCellError(diagnostics, 'COLUMN_UNMAPPED', diagnostics.table.header, index),
  );
  return toField(answer, kind);
}

function toField(answer: string | null, kind: ImportKind): ImportField | null {
  return IMPORT_FIELDS[kind].find((field) => field === answer) ?? null;
}

function matchColumns(diagnostics: Diagnostics, options: ColumnOptions): void {
  const { table } = diagnostics;
  for (const column of table.columns) column.field = inferField(table, column, options);

  // Beside another quantity column, a plain "Qty" may be their sum, so it needs an answer.
  const quantityColumns = table.columns.filter(({ field }) => field === 'quantity');
  for (const column of quantityColumns.length > 1 ? quantityColumns : []) {
    if (!column.shift && listTitleProducts(column.title, options.activeProducts).length === 0)
      column.field = null;
  }
  for (const column of table.columns) {
    if (!column.field && hasNumbers(table, column) && !hasSerialNumbers(table, column))
      column.field = askColumnField(diagnostics, column, options.kind);
  }
}

/** Sets the field and product of each column of `diagnostics.table`, and asks about the unclear ones. */
export function resolveColumns(diagnostics: Diagnostics, options: ColumnOptions): void {
  const { table, answers } = diagnostics;
  const { kind, requiredFields, requestedFields, activeProducts } = options;
  if (!requestedFields) matchColumns(diagnostics, options);
  for (const column of table.columns) {
    const answer = answers.get(getQuestionId('column', column.index));
    if (answer) column.field = toField(answer, kind);
    else if (requestedFields) column.field = requestedFields[column.index] ?? null;
  }
  if (kind === 'customers' && !hasField(table, 'product'))
    assignColumnProducts(diagnostics, activeProducts);

  for (const columns of groupBy(
    table.columns,
    ({ field, productId }) => `${field}:${productId}`,
  ).values()) {
    const { field } = columns[0];
    if (field && !MULTI_COLUMN_FIELDS.includes(field)) askSourceColumn(diagnostics, field, columns);
  }
  for (const field of requiredFields) {
    if (field === 'listPrice' && hasField(diagnostics.table, 'monthlyPrice')) continue;
    if (!hasField(table, field))
      reportError(
        diagnostics,
        'COLUMN_MISSING',
        { ...table.header, texts: {}, columns: [] },
        field,
      );
  }
}
