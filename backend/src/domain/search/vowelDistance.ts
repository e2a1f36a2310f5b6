import { INHERENT_VOWEL, type PhoneticKey } from './phoneticKeys.ts';

/** The distance between vowels that belong to different words, as in Patil and Patel. */
export const DIFFERENT_VOWEL_DISTANCE = 1;

/** The distance between two usual spellings of one sound, as in Kartik and Karthik. */
const VARIANT_DISTANCE = 0.2;

/** A Latin vowel group, then how Devanagari writes its English sound: "oa:o" for road and रोड. */
// prettier-ignore
const ENGLISH_VOWEL_PAIRS = new Set([
  'a:e', 'ai:e', 'ai:ea', 'au:a', 'au:o', 'e:A', 'ea:e', 'ea:i', 'ei:e', 'ei:i', 'eo:o', 'eu:iu',
  'i:ai', 'i:aiA', 'ie:aiA', 'ie:i', 'ieu:iu', 'oa:o', 'u:A', 'u:iu', 'ue:iu', 'ue:u',
  'aie:aiA', 'e:ai', 'o:oa', 'u:oa', 'ui:i',
]);

export interface KeyPair {
  termKey: PhoneticKey;
  wordKey: PhoneticKey;
  /** Which key comes from a Latin spelling, or null if both have the same script. */
  latinSide: 'term' | 'word' | null;
}

function listSpellings(vowelGroup: string): string[] {
  if (!vowelGroup.endsWith(INHERENT_VOWEL)) return [vowelGroup];
  const stem = vowelGroup.slice(0, -1);
  return [stem, `${stem}a`];
}

function haveSameSpelling(firstGroup: string, secondGroup: string): boolean {
  const secondSpellings = listSpellings(secondGroup);
  return listSpellings(firstGroup).some((spelling) => secondSpellings.includes(spelling));
}

function removeAspiration(vowelGroup: string): string {
  return vowelGroup.replaceAll('h', '').replace('aa', 'a');
}

function getGroupDistance({ termKey, wordKey, latinSide }: KeyPair, index: number): number {
  const termGroup = termKey.vowelGroups[index] ?? '';
  const wordGroup = wordKey.vowelGroups[index] ?? '';
  if (haveSameSpelling(termGroup, wordGroup)) return 0;

  const termVowels = removeAspiration(termGroup);
  const wordVowels = removeAspiration(wordGroup);
  if (haveSameSpelling(termVowels, wordVowels)) return VARIANT_DISTANCE;
  if (latinSide === null) return DIFFERENT_VOWEL_DISTANCE;

  const [latin, devanagari] =
    latinSide === 'term' ? [termVowels, wordVowels] : [wordVowels, termVowels];
  // English reduces vowels after the first syllable: colony is कॉलनी.
  const isReducedVowel = index > 1 && devanagari === INHERENT_VOWEL;
  return isReducedVowel || ENGLISH_VOWEL_PAIRS.has(`${latin}:${devanagari}`)
    ? VARIANT_DISTANCE
    : DIFFERENT_VOWEL_DISTANCE;
}

function sumGroupDistances(pair: KeyPair, groupCount: number): number {
  let distance = 0;
  for (let index = 0; index < groupCount; index += 1) distance += getGroupDistance(pair, index);
  return distance;
}

/** Compares the vowels of two keys that have the same consonants. */
export function getVowelDistance(pair: KeyPair): number {
  return sumGroupDistances(pair, pair.termKey.vowelGroups.length);
}

/** Compares `termKey` with the start of `wordKey`. The term's last vowel group can be incomplete. */
export function getPrefixVowelDistance(pair: KeyPair): number {
  const lastIndex = pair.termKey.consonants.length;
  const typedVowels = (pair.termKey.vowelGroups[lastIndex] ?? '').replace(INHERENT_VOWEL, '');
  const isLastGroupPrefix = listSpellings(pair.wordKey.vowelGroups[lastIndex] ?? '').some(
    (spelling) => spelling.startsWith(typedVowels),
  );
  return sumGroupDistances(pair, isLastGroupPrefix ? lastIndex : lastIndex + 1);
}
