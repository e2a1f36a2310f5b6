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

export interface NameMatches {
  /** For each word of the payer's name, the customers who have it. Credits share these sets. */
  idsByWord: ReadonlySet<string>[];
  /** The customers who have two of the words. */
  fullMatchIds: Set<string>;
}

export function listCommonIds(first: ReadonlySet<string>, second: ReadonlySet<string>): string[] {
  if (first.size > second.size) return listCommonIds(second, first);
  return [...first].filter((id) => second.has(id));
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
  const customerIdsByKey = new Map<string, Set<string>>();

  function findCustomerIds(text: string, minSimilarity: number): Set<string> {
    const key = `${text}:${minSimilarity}`;
    let customerIds = customerIdsByKey.get(key);
    if (!customerIds) {
      const term = parseWord(text.slice(0, MAX_WORD_LENGTH));
      customerIds = new Set(
        listInitialSounds(term)
          .flatMap((sound) => entriesBySound.get(sound) ?? [])
          .filter(({ indexedWord }) => getWordSimilarity(term, indexedWord.word) >= minSimilarity)
          .flatMap(({ indexedWord }) => indexedWord.customerIds),
      );
      customerIdsByKey.set(key, customerIds);
    }
    return customerIds;
  }

  return (payerName) => {
    const texts = [...new Set(listNameWords(payerName))].slice(0, MAX_WORD_COUNT);
    // Only the last word can be cut short.
    const idsByWord = texts.map((text) =>
      findCustomerIds(
        text,
        text === texts.at(-1) ? MIN_STRONG_SIMILARITY : MIN_WHOLE_WORD_SIMILARITY,
      ),
    );
    const fullMatchIds = idsByWord.flatMap((ids, index) =>
      idsByWord.slice(0, index).flatMap((earlierIds) => listCommonIds(ids, earlierIds)),
    );
    return { idsByWord, fullMatchIds: new Set(fullMatchIds) };
  };
}
