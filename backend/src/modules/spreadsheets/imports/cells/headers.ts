import {
  IMPORT_FIELD_TITLES,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
} from '../../../../domain/importFields.ts';
import { createLookup } from './matchKey.ts';
import { HEADER_SYNONYMS } from './headerSynonyms.ts';

const MAX_TITLE_LENGTH = 100;

/** The hint in "Opening due (₹)", "Start date (dd/mm/yyyy)" or "Rate Rs.". */
const TITLE_HINT = /\(.*\)|\[.*\]|\b(in )?(rs|inr)\b/gi;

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

/** Returns the field that each title names, or null for a title that is not recognized. */
export function matchTitles(titles: readonly string[], kind: ImportKind): (ImportField | null)[] {
  return titles.map((title) =>
    FIELD_LOOKUPS[kind](title.slice(0, MAX_TITLE_LENGTH).replace(TITLE_HINT, '')),
  );
}

/** Returns the index of the first row with the most recognized titles, or null if none has any. */
export function findHeaderIndex(
  rows: readonly (readonly string[])[],
  kind: ImportKind,
): number | null {
  const fieldCounts = rows.map((cells) => new Set(matchTitles(cells, kind).filter(Boolean)).size);
  const maxFieldCount = Math.max(0, ...fieldCounts);
  return maxFieldCount === 0 ? null : fieldCounts.indexOf(maxFieldCount);
}
