import { parsePhone } from '../typedInput.ts';
import type { IndexEntry, ParseText, SearchIndex, SearchTexts } from './searchIndex.ts';
import { extractNumbers, isDigitString, parseWord, splitWords, type Word } from './words.ts';
import { getNumberSimilarity, getWordSimilarity, MIN_STRONG_SIMILARITY } from './wordSimilarity.ts';

const MAX_TERM_COUNT = 12;
const MAX_WEAK_MATCH_COUNT = 20;
const MAX_WEAK_MATCH_COUNT_AFTER_STRONG = 3;

/** A shorter term starts too many words to identify an item by itself. */
const MIN_DISTINCTIVE_TERM_LENGTH = 3;

/** Ranks a match in the name above an equal match in the address. */
const DETAIL_WEIGHT = 0.99;

/** Returns the similarity of one term to the closest word of `text`. */
type ScoreText = (text: string) => number;

interface Term {
  isDistinctive: boolean;
  scoreText: ScoreText;
}

interface Match<Item> {
  item: Item;
  score: number;
  /** The similarity of the term that matches worst. It is 0 if one term is missing. */
  minSimilarity: number;
}

function isShortWord({ isNumber, text }: Word): boolean {
  return !isNumber && text.length < MIN_DISTINCTIVE_TERM_LENGTH;
}

/** A letter beside a number is a wing: the "b" of "b 502" is not the start of Bhosale. */
function isWingLetter(words: readonly Word[], index: number): boolean {
  const isBesideNumber = [words[index - 1], words[index + 1]].some((word) => word?.isNumber);
  return isBesideNumber && words[index]?.letter !== undefined;
}

/** Numbers are mostly unique, so caching them would cost more than comparing them. */
function createNumberScorer(term: Word): ScoreText {
  return (text) =>
    extractNumbers(text).reduce(
      (best, number) => Math.max(best, getNumberSimilarity(term.text, number)),
      0,
    );
}

function createWordScorer(term: Word, isWing: boolean, parseText: ParseText): ScoreText {
  const similarityByWord = new Map<Word, number>();
  return (text) => {
    if (isDigitString(text)) return 0;
    let bestSimilarity = 0;
    for (const word of parseText(text)) {
      if (isWing && word.letter !== term.letter) continue;
      let similarity = similarityByWord.get(word);
      if (similarity === undefined) {
        similarity = getWordSimilarity(term, word);
        similarityByWord.set(word, similarity);
      }
      bestSimilarity = Math.max(bestSimilarity, similarity);
    }
    return bestSimilarity;
  };
}

function getBestSimilarity({ scoreText }: Term, texts: SearchTexts): number {
  let bestSimilarity = 0;
  for (let index = 0; index < texts.length; index += 1) {
    const text = texts[index];
    const weight = index === 0 ? 1 : DETAIL_WEIGHT;
    if (text) bestSimilarity = Math.max(bestSimilarity, scoreText(text) * weight);
  }
  return bestSimilarity;
}

/** One term can be missing, provided that a distinctive one matches. */
function matchEntry<Item>(entry: IndexEntry<Item>, terms: readonly Term[]): Match<Item> | null {
  let score = 0;
  let minSimilarity = 1;
  let hasDistinctiveMatch = false;
  for (const term of terms) {
    const similarity = getBestSimilarity(term, entry.texts);
    if (similarity === 0 && minSimilarity === 0) return null;
    score += similarity;
    minSimilarity = Math.min(minSimilarity, similarity);
    hasDistinctiveMatch ||= term.isDistinctive && similarity > 0;
  }
  const isMatch = score > 0 && (minSimilarity > 0 || hasDistinctiveMatch);
  return isMatch ? { item: entry.item, score, minSimilarity } : null;
}

function listMatches<Item>(
  { entries, parseText }: SearchIndex<Item>,
  searchText: string,
): Match<Item>[] {
  const words = splitWords(parsePhone(searchText) ?? searchText)
    .slice(0, MAX_TERM_COUNT)
    .map(parseWord);
  const terms = words.map((word, index) => ({
    isDistinctive: !word.isNumber && !isShortWord(word),
    scoreText: word.isNumber
      ? createNumberScorer(word)
      : createWordScorer(word, isWingLetter(words, index), parseText),
  }));
  // One or two letters start a word in most addresses.
  const searchesNameOnly = words.length === 1 && words.every(isShortWord);
  return entries
    .map(({ item, texts }) =>
      matchEntry({ item, texts: searchesNameOnly ? texts.slice(0, 1) : texts }, terms),
    )
    .filter((match) => match !== null);
}

function isStrongMatch({ minSimilarity }: Match<unknown>): boolean {
  return minSimilarity >= MIN_STRONG_SIMILARITY;
}

/** Returns the items that match every term strongly, in index order. */
export function filterItems<Item>(index: SearchIndex<Item>, searchText: string): Item[] {
  return listMatches(index, searchText)
    .filter(isStrongMatch)
    .map(({ item }) => item);
}

/**
 * Returns every strong match, then the best weak ones, closest first. Items that miss a term
 * appear only if there is no strong match.
 */
export function searchItems<Item>(index: SearchIndex<Item>, searchText: string): Item[] {
  const matches = listMatches(index, searchText).sort(
    (first, second) => second.score - first.score,
  );
  const strongMatches = matches.filter(isStrongMatch);
  const weakMatches =
    strongMatches.length === 0
      ? matches.slice(0, MAX_WEAK_MATCH_COUNT)
      : matches
          .filter((match) => !isStrongMatch(match) && match.minSimilarity > 0)
          .slice(0, MAX_WEAK_MATCH_COUNT_AFTER_STRONG);
  return [...strongMatches, ...weakMatches].map(({ item }) => item);
}
