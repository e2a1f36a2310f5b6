import { describe, expect, it } from 'vitest';

import {
  buildSearchIndex,
  getCustomerSearchTexts,
} from '../../../src/domain/search/searchIndex.ts';
import { searchItems } from '../../../src/domain/search/searchItems.ts';
import { buildCustomerBook, DEVANAGARI, LATIN } from './customerBook.ts';
import { HELD_OUT_PAIRS, TUNING_PAIRS } from './wordPairs.ts';

describe.each([
  { title: 'tuning', pairs: TUNING_PAIRS },
  { title: 'held-out', pairs: HELD_OUT_PAIRS },
])('the model-written $title words among 420 customers', ({ pairs }) => {
  it.each([
    ['Latin', LATIN, DEVANAGARI],
    ['Devanagari', DEVANAGARI, LATIN],
  ] as const)(
    'misses the first three results for at most 1 in 20 typed in %s',
    (_, queryScript, bookScript) => {
      const index = buildSearchIndex(
        buildCustomerBook(pairs, bookScript, 420),
        getCustomerSearchTexts,
      );
      const allPairs = [...pairs.givenNames, ...pairs.surnames, ...pairs.addressWords];

      const missedPairs = allPairs.filter((pair) => {
        const firstResults = searchItems(index, pair[queryScript]).slice(0, 3);
        return !firstResults
          .flatMap(getCustomerSearchTexts)
          .join(' ')
          .split(' ')
          .includes(pair[bookScript]);
      });

      expect(missedPairs.length / allPairs.length, missedPairs.join(' ')).toBeLessThanOrEqual(0.05);
    },
  );
});
