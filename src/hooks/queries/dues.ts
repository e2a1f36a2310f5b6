import { indexById, sumBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { getCustomerSearchTexts } from '@domain/search/searchIndex';

import { listCustomersWithDues } from '../../db/queries/customers';
import type { QueryState } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useSearchResults, useServerSearchText } from '../useSearchResults';
import { usePagedServerQuery } from '../useServerQuery';

export const DUE_SORT_ORDERS = ['amount', 'age'] as const;
export type DueSortOrder = (typeof DUE_SORT_ORDERS)[number];

export interface DueItem {
  customer: Customer;
  oldestDueDate?: string;
}

interface Dues {
  query: QueryState<unknown>;
  items: DueItem[];
  totalPaise: number;
  customerCount: number;
  loadMore?: () => void;
}

const NO_CUSTOMERS: Customer[] = [];

/** Balances are on the phone, so sorting by amount works offline. Ages need the server's ledger. */
export function useDues(sortOrder: DueSortOrder, searchText: string): Dues {
  const localQuery = useLocalQuery(['customersWithDues'], listCustomersWithDues);
  const customers = localQuery.data ?? NO_CUSTOMERS;
  const matchingCustomers = useSearchResults(customers, searchText, getCustomerSearchTexts);
  const search = useServerSearchText(searchText);
  const duesByAge = usePagedServerQuery(
    ['duesByAge', search],
    (api, cursor) => api.get('/dues', { query: { sort: 'age', search, cursor } }),
    {
      enabled: sortOrder === 'age',
      keepsPreviousData: true,
    },
  );
  const totals = {
    totalPaise: sumBy(customers, (customer) => customer.balancePaise ?? 0),
    customerCount: customers.length,
  };

  if (sortOrder === 'amount') {
    return {
      ...totals,
      query: localQuery,
      items: matchingCustomers.map((customer) => ({ customer })),
    };
  }
  const customersById = indexById(customers);
  const items = duesByAge.items.flatMap(({ customerId, oldestDueDate }) => {
    const customer = customersById.get(customerId);
    return customer ? { customer, oldestDueDate } : [];
  });
  return { ...totals, ...duesByAge, items };
}
