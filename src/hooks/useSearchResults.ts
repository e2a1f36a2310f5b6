import { MAX_NAME_LENGTH } from '@domain/fields';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { buildSearchIndex, searchItems, type GetSearchTexts } from '../search/searchIndex';

const DEBOUNCE_DELAY_MS = 300;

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

/** Follows `searchText` once it stops changing, so that typing sends one request and not one per key. */
export function useServerSearchText(searchText: string): string {
  const text = searchText.trim().slice(0, MAX_NAME_LENGTH);
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
