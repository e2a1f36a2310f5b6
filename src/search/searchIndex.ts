import { parsePhone, toLatinDigits } from '@domain/typedInput';

import { getPhoneticKey } from './phoneticKey';

const WORD_PATTERN = /[a-z]+|[\u0900-\u097f]+/g;
const LATIN_WORD_PATTERN = /^[a-z]/;

/** A shorter phonetic key, such as "s" for "shah", is the prefix of too many words. */
const MIN_PREFIX_KEY_LENGTH = 3;

export type GetSearchTexts<Item> = (item: Item) => readonly (string | null | undefined)[];

interface WordKeys {
  isLatin: boolean;
  phoneticKey: string;
  consonantKey: string;
}

interface IndexEntry<Item> {
  item: Item;
  text: string;
  words: WordKeys[];
}

export type SearchIndex<Item> = readonly IndexEntry<Item>[];

function normalizeText(text: string): string {
  // Marathi keyboards insert zero-width joiners (U+200C, U+200D) to select a conjunct's shape.
  return toLatinDigits(text)
    .normalize('NFD')
    .replace(/\u200c|\u200d/g, '')
    .toLowerCase();
}

function getWordKeys(word: string): WordKeys {
  const phoneticKey = getPhoneticKey(word);
  return {
    isLatin: LATIN_WORD_PATTERN.test(word),
    phoneticKey,
    consonantKey: phoneticKey.replace(/(?!^)[aeiou]/g, ''),
  };
}

export function buildSearchIndex<Item>(
  items: readonly Item[],
  getTexts: GetSearchTexts<Item>,
): SearchIndex<Item> {
  // Surnames and street names repeat, so each distinct word is converted once.
  const keysByWord = new Map<string, WordKeys>();
  function getCachedWordKeys(word: string): WordKeys {
    const keys = keysByWord.get(word) ?? getWordKeys(word);
    keysByWord.set(word, keys);
    return keys;
  }

  return items.map((item) => {
    const text = normalizeText(getTexts(item).join(' '));
    return { item, text, words: (text.match(WORD_PATTERN) ?? []).map(getCachedWordKeys) };
  });
}

function matchesPhonetically(word: WordKeys, term: WordKeys): boolean {
  if (word.phoneticKey === term.phoneticKey) return true;
  if (term.phoneticKey.length < MIN_PREFIX_KEY_LENGTH) return false;
  // English loanwords change their vowels between scripts: "society" is "सोसायटी".
  const isLoanword = word.isLatin !== term.isLatin && word.consonantKey === term.consonantKey;
  return isLoanword || word.phoneticKey.startsWith(term.phoneticKey);
}

/** Returns the items that match every term of `searchText`: literal matches, then phonetic ones. */
export function searchItems<Item>(index: SearchIndex<Item>, searchText: string): Item[] {
  const terms = normalizeText(parsePhone(searchText) ?? searchText)
    .split(/[\s,]+/)
    .map((text) => ({
      text,
      keys: text.match(WORD_PATTERN)?.[0] === text ? getWordKeys(text) : null,
    }));
  const literalMatches: Item[] = [];
  const phoneticMatches: Item[] = [];

  for (const { item, text, words } of index) {
    const missingTerms = terms.filter((term) => !text.includes(term.text));
    if (missingTerms.length === 0) {
      literalMatches.push(item);
    } else if (
      missingTerms.every(
        ({ keys }) => keys && words.some((word) => matchesPhonetically(word, keys)),
      )
    ) {
      phoneticMatches.push(item);
    }
  }
  return [...literalMatches, ...phoneticMatches];
}
