import type { PhoneticKey } from './phoneticKeys.ts';
import {
  DIFFERENT_VOWEL_DISTANCE,
  getPrefixVowelDistance,
  getVowelDistance,
  type KeyPair,
} from './vowelDistance.ts';
import { getWordKeys, type Word } from './words.ts';

/** From this similarity on, the term is a spelling of the word or of its start. Below, it is a guess. */
export const MIN_STRONG_SIMILARITY = 0.8;

const SIMILARITY = {
  sameText: 1,
  sameSound: 0.96,
  textPrefix: 0.88,
  soundPrefix: 0.85,
  phonePart: 0.83,
  sameConsonants: 0.76,
  typo: 0.72,
  fullSoundTypo: 0.66,
  consonantPrefix: 0.62,
  stableSoundTypo: 0.6,
  prefixTypo: 0.55,
  substring: 0.5,
  consonantTypo: 0.45,
};
const PENALTY_PER_VOWEL = 0.07;

const MIN_PHONE_LENGTH = 7;
const MIN_PHONE_PART_LENGTH = 4;
const MIN_SUBSTRING_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;

/** Whether at most one insertion, deletion, substitution or adjacent transposition separates the texts. */
function isWithinOneTypo(first: string, second: string): boolean {
  if (Math.max(first.length, second.length) < MIN_TYPO_LENGTH) return false;
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  if (first.length > second.length) return first.slice(index + 1) === second.slice(index);
  if (first.length < second.length) return first.slice(index) === second.slice(index + 1);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  const suffixIndex = index + (isTransposed ? 2 : 1);
  return first.slice(suffixIndex) === second.slice(suffixIndex);
}

/** A flat number matches from its start, and a phone number at any position. */
export function getNumberSimilarity(term: string, number: string): number {
  if (term === number) return SIMILARITY.sameText;
  if (number.length < MIN_PHONE_LENGTH) return number.startsWith(term) ? SIMILARITY.textPrefix : 0;
  if (term.length < MIN_PHONE_PART_LENGTH) return 0;
  if (number.includes(term)) return SIMILARITY.phonePart;
  return isWithinOneTypo(term, number) ? SIMILARITY.typo : 0;
}

function getTextSimilarity(term: string, word: string): number {
  if (word.startsWith(term)) return SIMILARITY.textPrefix;
  if (isWithinOneTypo(term, word)) return SIMILARITY.typo;
  if (isWithinOneTypo(term, word.slice(0, term.length))) return SIMILARITY.prefixTypo;
  return term.length >= MIN_SUBSTRING_LENGTH && word.includes(term) ? SIMILARITY.substring : 0;
}

function getKeySimilarity(pair: KeyPair): number {
  const { termKey, wordKey } = pair;
  const consonantCount = termKey.consonants.length;
  let similarity = 0;

  if (wordKey.consonants === termKey.consonants) {
    const distance = getVowelDistance(pair);
    const penalty = distance * PENALTY_PER_VOWEL;
    if (distance < DIFFERENT_VOWEL_DISTANCE) return SIMILARITY.sameSound - penalty;
    if (distance <= consonantCount) similarity = SIMILARITY.sameConsonants - penalty;
  }
  if (wordKey.consonants.startsWith(termKey.consonants)) {
    const distance = getPrefixVowelDistance(pair);
    if (distance === 0) return SIMILARITY.soundPrefix;
    if (distance < consonantCount - 1) {
      similarity ||= SIMILARITY.consonantPrefix - distance * PENALTY_PER_VOWEL;
    }
  }
  return Math.max(similarity, getKeyTypoSimilarity(termKey, wordKey));
}

function getKeyTypoSimilarity(termKey: PhoneticKey, wordKey: PhoneticKey): number {
  if (isWithinOneTypo(termKey.fullSounds, wordKey.fullSounds)) return SIMILARITY.fullSoundTypo;
  if (isWithinOneTypo(termKey.stableSounds, wordKey.stableSounds))
    return SIMILARITY.stableSoundTypo;
  return isWithinOneTypo(termKey.consonants, wordKey.consonants) ? SIMILARITY.consonantTypo : 0;
}

/**
 * Returns how closely `term` matches `word` or its start, in either script: 1 for the same text and
 * 0 for unrelated words. It is asymmetric, since only `term` can be incomplete.
 */
export function getWordSimilarity(term: Word, word: Word): number {
  if (term.text === word.text) return SIMILARITY.sameText;
  if (term.isNumber !== word.isNumber) return 0;
  if (term.isNumber) return getNumberSimilarity(term.text, word.text);
  if (term.letter && term.letter === word.letter) return SIMILARITY.sameSound;

  const isSameScript = term.isDevanagari === word.isDevanagari;
  const latinSide = isSameScript ? null : term.isDevanagari ? 'word' : 'term';
  let similarity = isSameScript ? getTextSimilarity(term.text, word.text) : 0;
  for (const termKey of getWordKeys(term)) {
    for (const wordKey of getWordKeys(word)) {
      similarity = Math.max(similarity, getKeySimilarity({ termKey, wordKey, latinSide }));
    }
  }
  return similarity;
}
