import { toLatinDigits } from './typedInput.ts';

/**
 * Returns `text` without the differences that people do not see as one: case, spacing,
 * punctuation, digit script and the nukta. A separator between digits stays, so that "1.5 L"
 * differs from "15 L" and flat "1/12" from "11/2".
 */
export function toMatchKey(text: string): string {
  return toLatinDigits(text.normalize('NFKD').toLowerCase())
    .replaceAll('\u093c', '')
    .replace(/(?<=\d)([^\p{L}\p{M}\d]+)(?=\d)|[^\p{L}\p{M}\d]+/gu, (_match, digitSeparator) =>
      digitSeparator ? '.' : '',
    );
}

/** Returns a function that finds the value that a text spells, or null if there is none. */
export function createLookup<Value>(
  spellingsByValue: Iterable<readonly [Value, readonly string[]]>,
): (text: string) => Value | null {
  const valuesByKey = new Map<string, Value>();
  for (const [value, spellings] of spellingsByValue) {
    for (const spelling of spellings) valuesByKey.set(toMatchKey(spelling), value);
  }
  return (text) => valuesByKey.get(toMatchKey(text)) ?? null;
}

/** Returns a predicate for the comma-separated entries of `list`. */
export function createWordSet(list: string): (text: string) => boolean {
  const keys = new Set(list.split(',').map(toMatchKey));
  return (text) => keys.has(toMatchKey(text));
}

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}
