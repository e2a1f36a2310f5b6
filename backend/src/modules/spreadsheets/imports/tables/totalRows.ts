import type { ImportField } from '../../../../domain/importFields.ts';
import { toThousandths } from '../../../../domain/quantities.ts';
import { BALANCE_FIELDS } from '../cells/headers.ts';
import { createWordSet, splitWords } from '../../../../domain/matchKey.ts';
import { isBlankCell, parseNumberCell } from '../cells/numbers.ts';
import type { SheetRow } from '../files/sheet.ts';
import { buildCellError, type Diagnostics } from './diagnostics.ts';
import { askQuestion, toOptions } from './questions.ts';
import type { Table } from './readTable.ts';

type Fields = readonly (ImportField | null)[];

const CONTACT_FIELDS: Fields = ['phone', 'address', 'flat', 'customerCode', 'unit', 'packSize'];
const SUMMED_FIELDS: Fields = [
  ...BALANCE_FIELDS,
  'quantity',
  'containers',
  'bottles',
  'cans',
  'crates',
  'listPrice',
];

const TOTAL_WORD =
  /(?<![\p{L}\p{M}])((sub|grand)?totals?|कुल|योग|टोटल|एकूण|एकुण|बेरीज)(?![\p{L}\p{M}])/iu;
const isTotalQualifier = createWordSet(
  'grand, sub, net, page, due, dues, baki, balance, amount, बाकी, बकाया, थकबाकी, रक्कम, रकम',
);

/** The rows since a total, or since the header. `sums` has thousandths, one for each summed column. */
interface Section {
  rowCount: number;
  sums: number[];
}

interface RowFacts {
  /** The customer's or product's name. */
  name: string;
  hasTotalWord: boolean;
  hasContact: boolean;
  hasNumbers: boolean;
  hasAmount: boolean;
  /** Of the rows above whose sums equal every number of this row, or 0. */
  summedRowCount: number;
  /** Every number is at most half of its section's sum, or no row is above. */
  isTooSmall: boolean;
  isLast: boolean;
}

type Verdict = 'total' | 'customer' | 'probablyCustomer' | 'unclear';

function classifyRow(facts: RowFacts): Verdict {
  const { name, hasTotalWord, hasContact, summedRowCount } = facts;
  if (!name) return hasTotalWord || (summedRowCount > 1 && !hasContact) ? 'total' : 'customer';
  if (hasContact) return hasTotalWord && summedRowCount > 1 ? 'unclear' : 'customer';
  if (!hasTotalWord) {
    // Two dues often add up to a third by chance.
    if (!facts.hasAmount || summedRowCount < 2) return 'customer';
    return facts.isLast && summedRowCount > 2 ? 'unclear' : 'probablyCustomer';
  }
  if (summedRowCount > 0) return 'total';
  const isLabelOnly = splitWords(name).every(
    (word) => TOTAL_WORD.test(word) || isTotalQualifier(word),
  );
  if (!facts.hasNumbers) return isLabelOnly ? 'total' : 'probablyCustomer';
  return facts.isTooSmall && !isLabelOnly ? 'probablyCustomer' : 'unclear';
}

function listTexts({ columns }: Table, { cells }: SheetRow, fields: Fields): string[] {
  return columns
    .filter(({ field }) => fields.includes(field))
    .map(({ index }) => cells[index] ?? '');
}

function hasText(table: Table, row: SheetRow, fields: Fields): boolean {
  return !listTexts(table, row, fields).every(isBlankCell);
}

function addRow({ rowCount, sums }: Section, numbers: readonly number[]): Section {
  return {
    rowCount: rowCount + 1,
    sums: numbers.map((value, index) => value + (sums[index] ?? 0)),
  };
}

/** Returns a predicate for total rows. It keeps running sums, so call it once for each row, in order. */
export function createTotalRowDetector(diagnostics: Diagnostics): (row: SheetRow) => boolean {
  const { table } = diagnostics;
  const fields = table.columns.map(({ field }) => field);
  const nameIndex = fields.indexOf(fields.includes('name') ? 'name' : 'product');
  let section: Section = { rowCount: 0, sums: [] };
  let sheet = section;

  function collectFacts(row: SheetRow, numbers: readonly number[]): RowFacts {
    const nameText = row.cells[nameIndex] ?? '';
    const name = isBlankCell(nameText) ? '' : nameText;
    const hasNumbers = numbers.some(Boolean);
    const summedSection = [section, sheet].find(({ sums }) =>
      numbers.every((value, index) => value === 0 || value === sums[index]),
    );
    return {
      name,
      hasTotalWord: TOTAL_WORD.test(name || row.cells.join(' ')),
      hasContact: hasText(table, row, CONTACT_FIELDS),
      hasNumbers,
      hasAmount: hasText(table, row, BALANCE_FIELDS),
      summedRowCount: hasNumbers ? (summedSection?.rowCount ?? 0) : 0,
      isTooSmall:
        sheet.rowCount === 0 ||
        numbers.every((value, index) => 2 * value <= (section.sums[index] ?? 0)),
      isLast: row === table.rows.at(-1),
    };
  }

  function askIsTotal(row: SheetRow, name: string, suggestion: string | null): boolean {
    const { rowNumber } = row;
    const options = toOptions(['total', 'entry']);
    const error = buildCellError(diagnostics, 'TOTAL_AMBIGUOUS', row, nameIndex);
    const question = { key: rowNumber, row: rowNumber, subject: name, options, suggestion };
    return askQuestion(diagnostics, { ...question, kind: 'total' }, error) === 'total';
  }

  return (row) => {
    const numbers = listTexts(table, row, SUMMED_FIELDS).map((text) =>
      toThousandths(parseNumberCell(text) ?? 0),
    );
    const facts = collectFacts(row, numbers);
    const verdict = classifyRow(facts);
    const isTotal =
      verdict === 'total' ||
      (verdict !== 'customer' &&
        askIsTotal(row, facts.name, verdict === 'unclear' ? null : 'entry'));
    if (isTotal) {
      section = { rowCount: 0, sums: [] };
    } else if (facts.hasNumbers) {
      section = addRow(section, numbers);
      sheet = addRow(sheet, numbers);
    }
    return isTotal;
  };
}
