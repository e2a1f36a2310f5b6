import type { Customer } from '../customer.ts';
import { getWordKeys, isDigitString, parseWord, splitWords, type Word } from './words.ts';

/** An item's name, then its other texts. */
export type SearchTexts = readonly (string | null | undefined)[];

export type GetSearchTexts<Item> = (item: Item) => SearchTexts;

export type ParseText = (text: string) => readonly Word[];

export interface IndexEntry<Item> {
  item: Item;
  texts: SearchTexts;
}

/** A text is parsed when a search first reads it, which spreads the cost over several keystrokes. */
export interface SearchIndex<Item> {
  entries: readonly IndexEntry<Item>[];
  parseText: ParseText;
}

export const CUSTOMER_SEARCH_FIELDS = [
  'name',
  'phone',
  'building',
  'flat',
  'addressLine',
  'landmark',
] as const;

export function getCustomerSearchTexts(
  customer: Pick<Customer, (typeof CUSTOMER_SEARCH_FIELDS)[number]>,
): (string | null)[] {
  return CUSTOMER_SEARCH_FIELDS.map((field) => customer[field]);
}

function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      result = compute(text);
      resultsByText.set(text, result);
    }
    return result;
  };
}

/** Returns a parser that converts each distinct text and each distinct word once. */
export function createTextParser(): ParseText {
  const parseToken = memoizeByText((token) => splitWords(token).map(parseWord));
  return memoizeByText((text) => {
    const words: Word[] = [];
    for (const token of text.split(' ')) words.push(...parseToken(token));
    return words;
  });
}

/** With the `parseText` of an earlier build, only the texts that have changed are parsed. */
export function buildSearchIndex<Item>(
  items: readonly Item[],
  getTexts: GetSearchTexts<Item>,
  parseText: ParseText = createTextParser(),
): SearchIndex<Item> {
  return { entries: items.map((item) => ({ item, texts: getTexts(item) })), parseText };
}

/** Does for the entries in [`startIndex`, `endIndex`) the parsing that their first search would do. */
export function parseEntries(
  { entries, parseText }: SearchIndex<unknown>,
  startIndex: number,
  endIndex: number,
): void {
  for (const { texts } of entries.slice(startIndex, endIndex)) {
    for (const text of texts)
      if (text && !isDigitString(text)) parseText(text).forEach(getWordKeys);
  }
}
