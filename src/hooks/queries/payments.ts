import { addDays } from '@domain/dates';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ResponseBody } from '../../api/operations';
import {
  getDailyCash,
  listRecentPayments,
  type DailyCash,
  type NamedPayment,
} from '../../db/queries/payments';
import { compareDatesDescending, mergeHistory } from '../../services/history';
import type { ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { usePagedServerQuery, useServerQuery, type PagedItems } from '../useServerQuery';

export type { NamedPayment };
type CashCollected = ResponseBody<'/payments/cash-collected'>;

/** The phone lists the payments from `retainedFromDate`, and the server the earlier ones. */
export function usePayments(retainedFromDate: string): PagedItems<NamedPayment> {
  const toDate = addDays(retainedFromDate, -1);
  const { data: localRows = [] } = useLocalQuery(['recentPayments', retainedFromDate], (reader) =>
    listRecentPayments(reader, retainedFromDate),
  );
  const history = usePagedServerQuery(['payments', toDate], (api, cursor) =>
    api.get('/payments', { query: { toDate, cursor } }),
  );
  const payments = mergeHistory<NamedPayment>(localRows, history.items, { prefersServer: true });
  return { ...history, items: payments.sort(compareDatesDescending) };
}

/** For a date that the phone retains. It works offline and counts unsynced cash. */
export function useDailyCash(date: string): UseQueryResult<DailyCash> {
  return useLocalQuery(['dailyCash', date], (reader) => getDailyCash(reader, date));
}

export function useCashCollected(
  date: string,
  options?: ScreenQueryOptions,
): UseQueryResult<CashCollected> {
  return useServerQuery(
    ['cashCollected', date],
    (api) => api.get('/payments/cash-collected', { query: { date } }),
    options,
  );
}

export function useReversePayment(id: string): ServerMutation<{ reason: string }> {
  return useServerMutation((api, body) =>
    api.post('/payments/{id}/reverse', { path: { id }, body }),
  );
}
