import type { Product } from '@domain/product';
import type { UseQueryResult } from '@tanstack/react-query';

import { getErrorCode } from '../../api/appError';
import {
  listLocalStockHistory,
  listStockedProducts,
  type StockHistoryEntry,
} from '../../db/queries/stock';
import { listLowStockWarnings, type LowStockWarning } from '../../db/queries/today';
import { compareDatesDescending, mergeHistory } from '../../services/history';
import { useLocalQuery } from '../useLocalQuery';
import { usePagedServerQuery, type PagedItems } from '../useServerQuery';
import { useMember } from '../useSession';
import { useToday } from '../useToday';

export type { LowStockWarning, StockHistoryEntry };

export function useStockedProducts(): UseQueryResult<Product[]> {
  return useLocalQuery(['stockedProducts'], listStockedProducts);
}

export function useLowStockWarnings(): UseQueryResult<LowStockWarning[]> {
  const memberId = useMember().id;
  const today = useToday();
  return useLocalQuery(['lowStockWarnings', today], (reader) =>
    listLowStockWarnings(reader, memberId, today),
  );
}

export function useStockHistory(
  productId?: string,
): PagedItems<StockHistoryEntry> & { isOffline: boolean } {
  const { data: localRows = [] } = useLocalQuery(['stockHistory', productId], (reader) =>
    listLocalStockHistory(reader, productId ?? null),
  );
  const history = usePagedServerQuery(['stockHistory', productId], (api, cursor) =>
    api.get('/stock-movements', { query: { productId, cursor } }),
  );
  const isOffline = getErrorCode(history.query.error) === 'OFFLINE';
  if (isOffline || history.query.isPending) return { ...history, isOffline, items: localRows };

  // The phone's daily delivery totals do not share the server's ids, so they cannot be merged.
  const movements = history.query.data ? localRows.filter(({ type }) => type !== 'delivered') : [];
  const entries = mergeHistory(movements, history.items, { prefersServer: true });
  return { ...history, isOffline, items: entries.sort(compareDatesDescending) };
}
