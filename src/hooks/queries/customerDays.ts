import { getCustomerSearchTexts } from '@domain/search/searchIndex';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  listChangedCustomerDays,
  listCustomerDays,
  listSearchableCustomers,
  type CustomerDay,
  type ProductDayItem,
  type SearchableCustomer,
} from '../../db/queries/customerDays';
import { useLocalQuery } from '../useLocalQuery';
import { useSearchResults } from '../useSearchResults';

export type { CustomerDay, ProductDayItem };

const MAX_RESULT_COUNT = 30;
const NO_CUSTOMERS: readonly SearchableCustomer[] = [];

export function useChangedCustomerDays(date: string): UseQueryResult<CustomerDay[]> {
  return useLocalQuery(['changedCustomerDays', date], (reader) =>
    listChangedCustomerDays(reader, date),
  );
}

export interface CustomerDaySearch {
  query: UseQueryResult<CustomerDay[]>;
  /** Can exceed the length of the query's data. Undefined until the customers have loaded. */
  matchCount: number | undefined;
}

/** Loads only the closest matches, so that a tap reads the same few rows in a business of any size. */
export function useCustomerDaySearch(date: string, searchText: string): CustomerDaySearch {
  const customers = useLocalQuery(['searchableCustomers'], listSearchableCustomers, {
    tables: ['customers'],
  }).data;
  const results = useSearchResults(customers ?? NO_CUSTOMERS, searchText, getCustomerSearchTexts);
  // `useSearchResults` returns its input until a search text applies.
  const matches = results === customers ? undefined : results;
  const ids = (matches ?? []).slice(0, MAX_RESULT_COUNT).map(({ id }) => id);
  const query = useLocalQuery(
    ['customerDays', date, ids],
    (reader) => listCustomerDays(reader, date, ids),
    {
      keepsPreviousData: true,
    },
  );
  return { query, matchCount: customers && matches?.length };
}
