import type { Shift, Unit } from '../../../../domain/enums.ts';
import {
  IMPORT_FIELD_TITLES,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
} from '../../../../domain/importFields.ts';
import { createLookup, createWordSet, splitWords } from '../../../../domain/matchKey.ts';
import { isMonthWord } from './amounts.ts';
import { BALANCE_QUALIFIERS, FILLER_WORDS, HEADER_SYNONYMS } from './headerSynonyms.ts';
import { isMeasuredUnit } from './measures.ts';
import { SHIFT_WORDS, UNIT_WORDS } from './vocabulary.ts';

const MAX_TITLE_LENGTH = 100;

/** The hint in "Opening due (₹)", "Start date (dd/mm/yyyy)" or "Rate Rs.". */
const TITLE_HINT = /\(.*\)|\[.*\]|\b(in )?(rs|inr)\b/gi;

export const BALANCE_FIELDS: readonly (ImportField | null)[] = ['openingDue', 'advance', 'deposit'];

const isFillerWord = createWordSet(FILLER_WORDS);
const isBalanceQualifier = createWordSet(BALANCE_QUALIFIERS);

export interface ParsedTitle {
  field: ImportField | null;
  /** As in "Qty (Ltr)" or "Rate per litre". */
  unit: Unit | null;
  shift: Shift | null;
}

function createFieldLookup(kind: ImportKind): (title: string) => ImportField | null {
  return createLookup(
    IMPORT_FIELDS[kind].map((field) => {
      const synonyms = HEADER_SYNONYMS[kind][field]?.split(',') ?? [];
      return [field, [...Object.values(IMPORT_FIELD_TITLES[field]), ...synonyms]] as const;
    }),
  );
}

const FIELD_LOOKUPS = {
  customers: createFieldLookup('customers'),
  products: createFieldLookup('products'),
};

/** Returns the field that the whole of `title` names, or null. */
export function findTitleField(title: string, kind: ImportKind): ImportField | null {
  return FIELD_LOOKUPS[kind](title.slice(0, MAX_TITLE_LENGTH).replace(TITLE_HINT, ''));
}

/** Returns the words of `title` other than its unit, its shift and filler words. */
export function listKeywords(title: string): string[] {
  return splitWords(title.slice(0, MAX_TITLE_LENGTH)).filter(
    (word) => !UNIT_WORDS.parse(word) && !SHIFT_WORDS.parse(word) && !isFillerWord(word),
  );
}

function findKeywordField(keywords: readonly string[], kind: ImportKind): ImportField | null {
  const unqualifiedField = findTitleField(
    keywords.filter((word) => !isBalanceQualifier(word)).join(' '),
    kind,
  );
  return BALANCE_FIELDS.includes(unqualifiedField)
    ? unqualifiedField
    : findTitleField(keywords.join(' '), kind);
}

/** As in "Monthly price" or "Rate (per month)". */
function namesMonthlyPrice(keywords: readonly string[]): boolean {
  const otherWords = keywords.filter((word) => !isMonthWord(word));
  return (
    otherWords.length < keywords.length &&
    findTitleField(otherWords.join(' '), 'customers') === 'ownPrice'
  );
}

export function parseTitle(title: string, kind: ImportKind): ParsedTitle {
  const words = splitWords(title.slice(0, MAX_TITLE_LENGTH));
  // In "Toned 500 ml", the unit belongs to the pack and the column counts packs.
  const unit = /\d/.test(title) ? null : (words.map(UNIT_WORDS.parse).find(isMeasuredUnit) ?? null);
  const shift = words.map(SHIFT_WORDS.parse).find(Boolean) ?? null;
  const keywords = listKeywords(title);
  if (namesMonthlyPrice(keywords)) return { field: 'monthlyPrice', unit, shift };
  const isQuantity = kind === 'customers' && keywords.length === 0 && Boolean(unit ?? shift);
  const field =
    findTitleField(title, kind) ?? (isQuantity ? 'quantity' : findKeywordField(keywords, kind));
  return { field, unit, shift };
}

/** Returns the index of the first row with the most recognized titles, or null if none has any. */
export function findHeaderIndex(
  rows: readonly (readonly string[])[],
  kind: ImportKind,
): number | null {
  const fieldCounts = rows.map(
    (cells) => new Set(cells.flatMap((title) => parseTitle(title, kind).field ?? [])).size,
  );
  const maxFieldCount = Math.max(0, ...fieldCounts);
  return maxFieldCount === 0 ? null : fieldCounts.indexOf(maxFieldCount);
}
