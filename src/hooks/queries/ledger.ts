import type { UseQueryResult } from '@tanstack/react-query';

import type { RequestBody, ResponseBody } from '../../api/operations';
import { listCustomerPayments } from '../../db/queries/payments';
import { buildLedgerRows, type LedgerEntry, type LedgerRow } from '../../services/ledgerRows';
import type { ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useIdempotencyId, useServerMutation, type ServerMutation } from '../useServerMutation';
import { usePagedServerQuery, useServerQuery, type PagedItems } from '../useServerQuery';

export type { LedgerEntry, LedgerRow };
export type AdjustmentInput = Omit<RequestBody<'/adjustments'>, 'id'>;
export type DeliveryCorrection = RequestBody<'/adjustments/preview'>['delivery'];

export function useLedger(customerId: string): PagedItems<LedgerRow> {
  const { data: localPayments = [] } = useLocalQuery(['customerPayments', customerId], (reader) =>
    listCustomerPayments(reader, customerId),
  );
  const { query, items, loadMore } = usePagedServerQuery(['ledger', customerId], (api, cursor) =>
    api.get('/customers/{id}/ledger', { path: { id: customerId }, query: { cursor } }),
  );
  const ledger = query.data ? { entries: items, hasNextPage: query.hasNextPage } : null;
  return { query, items: buildLedgerRows(localPayments, ledger), loadMore };
}

/** Only the server knows the billed price and any earlier adjustment of a locked delivery. */
export function useAdjustmentPreview(
  customerId: string,
  delivery: DeliveryCorrection,
  options?: ScreenQueryOptions,
): UseQueryResult<ResponseBody<'/adjustments/preview', 'post'>> {
  return useServerQuery(
    ['adjustmentPreview', delivery.id, delivery.deliveredQty],
    (api) => api.post('/adjustments/preview', { body: { customerId, delivery } }),
    options,
  );
}

export function useCreateAdjustment(): ServerMutation<AdjustmentInput> {
  const id = useIdempotencyId();
  return useServerMutation((api, input) => api.post('/adjustments', { body: { ...input, id } }));
}
