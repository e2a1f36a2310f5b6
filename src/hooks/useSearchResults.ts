import { MAX_NAME_LENGTH } from '@domain/fields';
import {
  buildSearchIndex,
  createTextParser,
  parseEntries,
  type GetSearchTexts,
  type SearchIndex,
} from '@domain/search/searchIndex';
import { filterItems, searchItems } from '@domain/search/searchItems';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;
const PARSE_BATCH_SIZE = 100;

/** `getTexts` must be stable, or every render rebuilds the index. */
function useMatchingItems<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: GetSearchTexts<Item>,
  selectItems: (index: SearchIndex<Item>, searchText: string) => Item[],
): readonly Item[] {
  const [parseText] = useState(createTextParser);
  const deferredText = useDeferredValue(searchText).trim();
  const isSearching = deferredText !== '';
  const index = useMemo(
    () => (isSearching ? buildSearchIndex(items, getTexts, parseText) : null),
    [isSearching, items, getTexts, parseText],
  );
  return useMemo(
    () => (index ? selectItems(index, deferredText) : items),
    [index, items, deferredText, selectItems],
  );
}

/** Searches `items` in either script. The closest come first, and the last can be weak matches. */
export function useSearchResults<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: GetSearchTexts<Item>,
): readonly Item[] {
  return useMatchingItems(items, searchText, getTexts, searchItems);
}

/** Keeps the order of `items` and omits weak matches, so that an action can apply to every result. */
export function useSearchFilter<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: GetSearchTexts<Item>,
): readonly Item[] {
  return useMatchingItems(items, searchText, getTexts, filterItems);
}

/**
 * For a screen that exists to be searched. It parses the texts while the app is idle, in batches,
 * so that the first keystroke only compares words. The index is usable at once.
 */
export function usePreparedSearchIndex<Item>(
  items: readonly Item[] | undefined,
  getTexts: GetSearchTexts<Item>,
): SearchIndex<Item> | undefined {
  const [parseText] = useState(createTextParser);
  const index = useMemo(
    () => items && buildSearchIndex(items, getTexts, parseText),
    [items, getTexts, parseText],
  );
  useEffect(() => {
    let callbackId: number;
    function scheduleBatch(startIndex: number): void {
      if (!index || startIndex >= index.entries.length) return;
      callbackId = requestIdleCallback(() => {
        parseEntries(index, startIndex, startIndex + PARSE_BATCH_SIZE);
        scheduleBatch(startIndex + PARSE_BATCH_SIZE);
      });
    }
    scheduleBatch(0);
    return () => cancelIdleCallback(callbackId);
  }, [index]);
  return index;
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
