import { getCustomerSearchTexts, type SearchIndex } from '@domain/search/searchIndex';
import { searchItems } from '@domain/search/searchItems';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  listChangedCustomerDays,
  listCustomerDays,
  listSearchableCustomers,
  type CustomerDay,
  type ProductDayItem,
  type SearchableCustomer,
} from '../../db/queries/customerDays';
import type { ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalPrefetch } from '../useLocalPrefetch';
import { useLocalQuery } from '../useLocalQuery';
import { usePreparedSearchIndex } from '../useSearchResults';

export type { CustomerDay, ProductDayItem };

const MAX_RESULT_COUNT = 30;

function getChangesKey(date: string | null): QueryKey {
  return ['changedCustomerDays', date];
}

/** A null `date` discards the result, so that it is neither refreshed nor shown outdated later. */
export function useChangedCustomerDays(date: string | null): UseQueryResult<CustomerDay[]> {
  return useLocalQuery(
    getChangesKey(date),
    async (reader) => (date === null ? [] : listChangedCustomerDays(reader, date)),
    { enabled: date !== null },
  );
}

export function useChangedDaysPrefetch(): (date: string) => void {
  const prefetchQuery = useLocalPrefetch();
  return (date) =>
    prefetchQuery(getChangesKey(date), (reader) => listChangedCustomerDays(reader, date));
}

export type CustomerIndex = SearchIndex<SearchableCustomer>;

/** Undefined until the customers have loaded. */
export function useCustomerIndex(options: ScreenQueryOptions): CustomerIndex | undefined {
  const { data: customers } = useLocalQuery(['searchableCustomers'], listSearchableCustomers, {
    ...options,
    tables: ['customers'],
  });
  return usePreparedSearchIndex(customers, getCustomerSearchTexts);
}

interface CustomerDaySearch {
  query: UseQueryResult<CustomerDay[]>;
  /** Can exceed the length of the query's data. */
  matchCount: number;
}

/** Loads only the closest matches, so that a tap reads the same few rows in a business of any size. */
export function useCustomerDaySearch(
  date: string,
  index: CustomerIndex,
  searchText: string,
): CustomerDaySearch {
  const matches = useMemo(() => searchItems(index, searchText), [index, searchText]);
  const ids = matches.slice(0, MAX_RESULT_COUNT).map(({ id }) => id);
  const query = useLocalQuery(
    ['customerDays', date, ids],
    (reader) => listCustomerDays(reader, date, ids),
    { keepsPreviousData: true },
  );
  return { query, matchCount: matches.length };
}
