import type { ReturnableTxn } from '@domain/returnableTxn';

import type { ResponseBody } from '../../api/operations';
import type { CustomerDetails } from '../../db/queries/customers';
import { compareDatesDescending, mergeHistory } from '../../services/history';
import { usePagedServerQuery, type PagedItems } from '../useServerQuery';

type DepositEntry = ResponseBody<'/customers/{id}/deposits'>['items'][number];

function compareNewestFirst(first: ReturnableTxn, second: ReturnableTxn): number {
  return compareDatesDescending(first, second) || second.createdAt.localeCompare(first.createdAt);
}

export function useReturnableTxns({
  customer,
  returnableTxns,
}: CustomerDetails): PagedItems<ReturnableTxn> {
  const history = usePagedServerQuery(['returnableTxns', customer.id], (api, cursor) =>
    api.get('/customers/{id}/returnables', { path: { id: customer.id }, query: { cursor } }),
  );
  const txns = mergeHistory(returnableTxns, history.items);
  return { ...history, items: txns.sort(compareNewestFirst) };
}

export function useDepositEntries(customerId: string): PagedItems<DepositEntry> {
  return usePagedServerQuery(['depositEntries', customerId], (api, cursor) =>
    api.get('/customers/{id}/deposits', { path: { id: customerId }, query: { cursor } }),
  );
}
