import type { Customer } from '@domain/customer';
import type { ReturnableTxn } from '@domain/returnableTxn';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ResponseBody } from '../../api/operations';
import { listAssumedGains, subtractAssumedGains } from '../../db/queries/assumedGains';
import { listContainerHolders, type ContainerHolder } from '../../db/queries/containerHolders';
import type { CustomerDetails } from '../../db/queries/customers';
import { compareDatesDescending, mergeHistory } from '../../services/history';
import { useLocalQuery } from '../useLocalQuery';
import { usePagedServerQuery, useServerQuery, type PagedItems } from '../useServerQuery';
import { useToday } from '../useToday';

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

export type { ContainerHolder };

export function useLocalContainerHolders(): UseQueryResult<ContainerHolder[]> {
  return useLocalQuery(['containerHolders'], listContainerHolders);
}

/** Longest idle first. Offline, `lastDate` is null for a movement that the phone no longer stores. */
export function useContainerHolders(): { query: UseQueryResult; holders: ContainerHolder[] } {
  const query = useLocalContainerHolders();
  const { data: response } = useServerQuery(['containerHolders'], (api) =>
    api.get('/container-holders'),
  );
  const localHolders = query.data;
  const holders = useMemo(() => {
    const serverDatesById = new Map(
      response?.items.map((item) => [item.customerId, item.lastDate]),
    );
    return (localHolders ?? [])
      .map((holder) => ({
        ...holder,
        lastDate: holder.lastDate ?? serverDatesById.get(holder.id) ?? null,
      }))
      .sort((first, second) => (first.lastDate ?? '').localeCompare(second.lastDate ?? ''));
  }, [localHolders, response]);
  return { query, holders };
}

/** `customer` without the containers that the assumed days after `date` added. */
export function useHolderOn(customer: Customer, date: string): Customer {
  const { data: gains = [] } = useLocalQuery(
    ['assumedGains', customer.id, date],
    (reader) => listAssumedGains(reader, [customer.id], date),
    { tables: ['deliveries'], enabled: date < useToday() },
  );
  return subtractAssumedGains(customer, gains);
}
