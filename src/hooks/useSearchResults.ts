import { useDeferredValue, useMemo } from 'react';

import { buildSearchIndex, searchItems, type GetSearchTexts } from '../search/searchIndex';

/** Filters `items` in either script. `getTexts` must be stable, or every render rebuilds the index. */
export function useSearchResults<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: GetSearchTexts<Item>,
): readonly Item[] {
  const deferredText = useDeferredValue(searchText).trim();
  const isSearching = deferredText !== '';
  const index = useMemo(
    () => (isSearching ? buildSearchIndex(items, getTexts) : null),
    [isSearching, items, getTexts],
  );
  return useMemo(
    () => (index ? searchItems(index, deferredText) : items),
    [index, items, deferredText],
  );
}
