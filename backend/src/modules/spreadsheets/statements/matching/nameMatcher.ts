import { groupBy } from '../../../../domain/collections.ts';
import { getWordKeys, parseWord, type Word } from '../../../../domain/search/words.ts';
import {
  getWordSimilarity,
  MIN_STRONG_SIMILARITY,
} from '../../../../domain/search/wordSimilarity.ts';
import { listNameWords } from './payers.ts';

/** Above the similarity of a prefix, and below that of another spelling of the same word. */
const MIN_WHOLE_WORD_SIMILARITY = 0.89;

const MAX_WORD_COUNT = 6;
const MAX_WORD_LENGTH = 30;

/** Customers who share two words with a payer's name, and those who share one whole word. */
export interface NameMatches {
  fullMatchIds: Set<string>;
  partialMatchIds: Set<string>;
}

interface IndexedWord {
  word: Word;
  customerIds: string[];
}

function listInitialSounds(word: Word): string[] {
  const sounds = getWordKeys(word).map((key) => key.consonants.charAt(0));
  return sounds.length > 0 ? [...new Set(sounds)] : [word.text.charAt(0)];
}

/** Matches across scripts and word orders. Each distinct word is compared once. */
export function createNameMatcher(
  customers: readonly { id: string; name: string }[],
): (payerName: string) => NameMatches {
  const occurrences = customers.flatMap(({ id, name }) =>
    [...new Set(listNameWords(name))].map((text) => ({ id, text })),
  );
  const entries = [...groupBy(occurrences, ({ text }) => text)].flatMap(([text, group]) => {
    const indexedWord = { word: parseWord(text), customerIds: group.map(({ id }) => id) };
    return listInitialSounds(indexedWord.word).map((sound) => ({ sound, indexedWord }));
  });
  const entriesBySound = groupBy(entries, ({ sound }) => sound);
  const similarWordsByKey = new Map<string, IndexedWord[]>();

  function listSimilarWords(text: string, minSimilarity: number): IndexedWord[] {
    const key = `${text}:${minSimilarity}`;
    let similarWords = similarWordsByKey.get(key);
    if (!similarWords) {
      const term = parseWord(text.slice(0, MAX_WORD_LENGTH));
      similarWords = listInitialSounds(term)
        .flatMap((sound) => entriesBySound.get(sound) ?? [])
        .map(({ indexedWord }) => indexedWord)
        .filter(({ word }) => getWordSimilarity(term, word) >= minSimilarity);
      similarWordsByKey.set(key, similarWords);
    }
    return similarWords;
  }

  function listCustomerIds(text: string, minSimilarity: number): string[] {
    return listSimilarWords(text, minSimilarity).flatMap(({ customerIds }) => customerIds);
  }

  return (payerName) => {
    const texts = [...new Set(listNameWords(payerName))].slice(0, MAX_WORD_COUNT);
    const matches: NameMatches = { fullMatchIds: new Set(), partialMatchIds: new Set() };
    for (const text of texts) {
      // Only the last word can be cut short.
      const isLast = text === texts.at(-1);
      const minSimilarity = isLast ? MIN_STRONG_SIMILARITY : MIN_WHOLE_WORD_SIMILARITY;
      for (const id of listCustomerIds(text, minSimilarity))
        if (matches.partialMatchIds.has(id)) matches.fullMatchIds.add(id);
      for (const id of listCustomerIds(text, MIN_WHOLE_WORD_SIMILARITY))
        matches.partialMatchIds.add(id);
    }
    return matches;
  };
}
