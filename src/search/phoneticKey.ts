const DEVANAGARI_BY_LATIN = {
  a: 'अआा',
  i: 'इईिी',
  u: 'उऊुू',
  e: 'एेऍॅॲ',
  ai: 'ऐै',
  o: 'ओोऑॉ',
  au: 'औौ',
  ri: 'ऋृ',
  k: 'कख',
  g: 'गघ',
  ch: 'चछ',
  j: 'जझ',
  t: 'टठतथ',
  d: 'डढदध',
  n: 'ङणनंँ',
  ny: 'ञ',
  p: 'पफ',
  b: 'बभ',
  m: 'म',
  y: 'य',
  r: 'र',
  l: 'लळ',
  v: 'व',
  s: 'शषस',
  h: 'ह',
};

const LATIN_BY_DEVANAGARI = new Map(
  Object.entries(DEVANAGARI_BY_LATIN).flatMap(([latin, characters]) =>
    [...characters].map((character) => [character, latin]),
  ),
);

/** Applied in order. Each merges spellings that people use for one sound. */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/jny|dny/g, 'gy'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/ee|y/g, 'i'],
  [/oo|ou|ow(?![aeiou])/g, 'u'],
  [/w/g, 'v'],
  [/ng/g, 'n'],
  [/n(?=[bp])/g, 'm'],
  // Devanagari leaves the short "a" unwritten, and Latin spellings mark aspiration inconsistently.
  [/(?!^)[ah]/g, ''],
  [/(.)\1+/g, '$1'],
];

/**
 * Returns the same key for a word's Latin and Devanagari spellings: "ptil" for "patil" and for
 * "पाटील". `word` must be lowercase and NFD-normalized.
 */
export function getPhoneticKey(word: string): string {
  const latinWord = word.replace(
    /[^a-z]/g,
    (character) => LATIN_BY_DEVANAGARI.get(character) ?? '',
  );
  return SPELLING_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    latinWord,
  );
}
