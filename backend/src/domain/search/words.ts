import { toLatinDigits } from '../typedInput.ts';
import { getPhoneticKeys, isDevanagari, type PhoneticKey } from './phoneticKeys.ts';

export interface Word {
  text: string;
  isNumber: boolean;
  isDevanagari: boolean;
  /** The Latin letter that the word names, as a wing or an initial: "b" for "b" and for "बी". */
  letter: string | undefined;
  /** Set by `getWordKeys` on first use, since most keystrokes compare only some of the words. */
  keys: PhoneticKey[] | null;
}

// prettier-ignore
const LETTER_BY_DEVANAGARI_NAME = new Map(Object.entries({
  ए: 'a', बी: 'b', सी: 'c', डी: 'd', ई: 'e', एफ: 'f', जी: 'g', एच: 'h', आय: 'i', आई: 'i',
  जे: 'j', के: 'k', एल: 'l', एम: 'm', एन: 'n', ओ: 'o', पी: 'p', क्यू: 'q', आर: 'r', एस: 's',
  टी: 't', यू: 'u', वी: 'v', व्ही: 'v', डब्ल्यू: 'w', एक्स: 'x', वाय: 'y', वाई: 'y', झेड: 'z', जेड: 'z',
  अ: 'a', ब: 'b', क: 'c', ड: 'd',
}));

/** Latin accents, apostrophes, and the zero-width joiners that Marathi keyboards insert. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|['’]|\u200c|\u200d/g;

/** Returns normalized words and numbers: "B-502" and "b५०२" both give "b" and "502". */
export function splitWords(text: string): string[] {
  const normalizedText = toLatinDigits(text)
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase();
  return normalizedText.match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
}

export function isDigitString(text: string): boolean {
  return /^\d+$/.test(text);
}

export function extractNumbers(text: string): string[] {
  if (isDigitString(text)) return [text];
  return text.match(/[\d०-९]+/g)?.map(toLatinDigits) ?? [];
}

/** `text` is one element of the result of `splitWords`. */
export function parseWord(text: string): Word {
  return {
    text,
    isNumber: /^\d/.test(text),
    isDevanagari: isDevanagari(text),
    letter: /^[a-z]$/.test(text) ? text : LETTER_BY_DEVANAGARI_NAME.get(text),
    keys: null,
  };
}

export function getWordKeys(word: Word): PhoneticKey[] {
  word.keys ??= getPhoneticKeys(word.text);
  return word.keys;
}
