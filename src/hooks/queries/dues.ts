import { sumBy } from '@domain/collections';
import { getCustomerSearchTexts, type SearchTexts } from '@domain/search/searchIndex';
import {
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Reader } from '../../db/database';
import {
  getCollectionRound,
  listDebtors,
  listDueRoutes,
  listPendingClaims,
  type CollectionRound,
  type CollectionStop,
  type Debtor,
  type DueRoute,
  type NamedClaim,
  type RouteFilter,
} from '../../db/queries/dues';
import type { QueryState, ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalPrefetch } from '../useLocalPrefetch';
import { getLocalQueryKey, useLocalQuery } from '../useLocalQuery';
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

function defineRoundQuery(
  queryClient: QueryClient,
  routeId: string | null | undefined,
  today: string,
): [key: QueryKey, readData: (reader: Reader) => Promise<CollectionRound>] {
  const key = ['collectionRound', { routeId }, today];
  function readRound(reader: Reader): Promise<CollectionRound> {
    // The route of the previous result stays, so that a sync does not switch the round.
    const previous = queryClient.getQueryData<CollectionRound>(getLocalQueryKey(key));
    return getCollectionRound(reader, previous ? previous.routeId : routeId, today);
  }
  return [key, readRound];
}

/** An undefined `routeId` selects the route that is first when the screen opens. */
export function useCollectionRound(
  routeId: string | null | undefined,
): UseQueryResult<CollectionRound> {
  const [key, readRound] = defineRoundQuery(useQueryClient(), routeId, useToday());
  return useLocalQuery(key, readRound, { keepsPreviousData: true });
}

export function useCollectionPrefetch(): (routeId?: string | null) => void {
  const queryClient = useQueryClient();
  const today = useToday();
  const prefetchQuery = useLocalPrefetch();
  return (routeId) => prefetchQuery(...defineRoundQuery(queryClient, routeId, today));
}

export function usePendingClaims(options?: ScreenQueryOptions): UseQueryResult<NamedClaim[]> {
  return useLocalQuery(['pendingClaims'], listPendingClaims, options);
}
