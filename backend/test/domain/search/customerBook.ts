export type WordPair = [latin: string, devanagari: string];

export interface WordPairs {
  givenNames: WordPair[];
  surnames: WordPair[];
  addressWords: WordPair[];
}

export const LATIN = 0;
export const DEVANAGARI = 1;

/** Parses "Rao राव, Deo देव". */
export function parseWordPairs(text: string): WordPair[] {
  return text.split(',').map((pair) => pair.trim().split(' ') as WordPair);
}

/** Combines the words into distinct customers, written in the script at `scriptIndex`. */
export function buildCustomerBook(pairs: WordPairs, scriptIndex: 0 | 1, customerCount: number) {
  return Array.from({ length: customerCount }, (_, index) => {
    const pickWord = (list: WordPair[], stride: number) =>
      list[(index + stride * (1 + Math.floor(index / list.length))) % list.length]?.[scriptIndex] ??
      '';
    return {
      name: `${pickWord(pairs.givenNames, 0)} ${pickWord(pairs.surnames, 1)}`,
      phone: String(9_000_000_000 + index * 99_991),
      building: `${pickWord(pairs.addressWords, 3)} ${'ABCD'[index % 4]}`,
      flat: `${1 + (index % 11)}0${1 + (index % 7)}`,
      addressLine: `${pickWord(pairs.addressWords, 11)} ${pickWord(pairs.addressWords, 17)}`,
      landmark: null,
    };
  });
}
