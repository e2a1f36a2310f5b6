import { sumBy } from '@domain/collections';
import { getCustomerSearchTexts, type SearchTexts } from '@domain/search/searchIndex';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  listCollectionStops,
  listDebtors,
  listDueRoutes,
  listPendingClaims,
  type CollectionStop,
  type Debtor,
  type DueRoute,
  type NamedClaim,
  type RouteFilter,
} from '../../db/queries/dues';
import type { QueryState, ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useSearchResults, useServerSearchText } from '../useSearchResults';
import { usePagedServerQuery } from '../useServerQuery';
import { useToday } from '../useToday';

export type { CollectionStop, Debtor, DueRoute, NamedClaim, RouteFilter };

export const DUE_SORT_ORDERS = ['amount', 'age'] as const;
export type DueSortOrder = (typeof DUE_SORT_ORDERS)[number];

export interface DueItem extends Debtor {
  oldestDueDate?: string;
}

interface Dues {
  query: QueryState<unknown>;
  items: readonly DueItem[];
  totalPaise: number;
  customerCount: number;
  loadMore?: () => void;
}

const NO_DEBTORS: Debtor[] = [];

export function getDebtorSearchTexts({ customer }: Pick<Debtor, 'customer'>): SearchTexts {
  return getCustomerSearchTexts(customer);
}

export function useDebtors(routeId: RouteFilter): UseQueryResult<Debtor[]> {
  // In an array, a query key would not tell undefined from null.
  return useLocalQuery(['debtors', { routeId }], (reader) => listDebtors(reader, routeId), {
    keepsPreviousData: true,
  });
}

/** Balances are on the phone, so sorting by amount works offline. Ages need the server's ledger. */
export function useDues(sortOrder: DueSortOrder, searchText: string, routeId: RouteFilter): Dues {
  const localQuery = useDebtors(routeId);
  const debtors = localQuery.data ?? NO_DEBTORS;
  const matchingDebtors = useSearchResults<Debtor>(debtors, searchText, getDebtorSearchTexts);
  const filter = { search: useServerSearchText(searchText), routeId: routeId ?? undefined };
  const duesByAge = usePagedServerQuery(
    ['duesByAge', filter],
    (api, cursor) => api.get('/dues', { query: { ...filter, sort: 'age', cursor } }),
    {
      enabled: sortOrder === 'age',
      keepsPreviousData: true,
    },
  );
  const totals = {
    totalPaise: sumBy(debtors, ({ customer }) => customer.balancePaise ?? 0),
    customerCount: debtors.length,
  };

  if (sortOrder === 'amount') return { ...totals, query: localQuery, items: matchingDebtors };
  const debtorsById = new Map(debtors.map((debtor) => [debtor.customer.id, debtor]));
  const items = duesByAge.items.flatMap(({ customerId, oldestDueDate }) => {
    const debtor = debtorsById.get(customerId);
    return debtor ? { ...debtor, oldestDueDate } : [];
  });
  return { ...totals, ...duesByAge, items };
}

/** The routes on which somebody owes money, or has paid today. */
export function useDueRoutes(): UseQueryResult<DueRoute[]> {
  const today = useToday();
  return useLocalQuery(['dueRoutes', today], (reader) => listDueRoutes(reader, today));
}

/** Does not run while `routeId` is undefined. */
export function useCollectionStops(
  routeId: string | null | undefined,
): UseQueryResult<CollectionStop[]> {
  const today = useToday();
  return useLocalQuery(
    ['collectionStops', { routeId }, today],
    (reader) => listCollectionStops(reader, { routeId: routeId ?? null, today }),
    { enabled: routeId !== undefined, keepsPreviousData: true },
  );
}

export function usePendingClaims(options?: ScreenQueryOptions): UseQueryResult<NamedClaim[]> {
  return useLocalQuery(['pendingClaims'], listPendingClaims, options);
}
