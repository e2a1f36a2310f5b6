import { groupBy, indexById } from '@domain/collections';
import type { Shift } from '@domain/enums';
import type { Customer } from '@domain/rows';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listAllDeliveries } from '../api/deliveries';
import {
  getRoundRows,
  getRoundSchedules,
  SCHEDULE_TABLES,
  type StopRows,
  type SubscriptionRows,
} from '../db/queries/rounds';
import { buildStop, type Stop } from '../services/stops';
import { useLocalQuery } from './useLocalQuery';
import { useServerQuery } from './useServerQuery';
import { useToday } from './useToday';

interface RoundScope {
  date: string;
  /** Null selects the customers without a route, and undefined selects all. */
  routeId?: string | null;
  shift?: Shift;
}

export interface Round {
  stops: Stop[];
  /** Every customer in the scope, including those with nothing due. */
  customers: Customer[];
}

interface RoundQuery extends Pick<UseQueryResult, 'error' | 'isFetching' | 'isPaused' | 'refetch'> {
  data: Round | undefined;
}

/** The stops of one date. A date that the phone no longer stores is loaded from the server. */
export function useRound({ date, routeId, shift }: RoundScope): RoundQuery {
  const isRetained = date >= getEarliestRetainedDate(useToday());
  const localQuery = useLocalQuery(['roundRows', date, { routeId }], (reader) =>
    getRoundRows(reader, date, routeId),
  );
  const scheduleQuery = useLocalQuery(['roundSchedules'], getRoundSchedules, {
    tables: SCHEDULE_TABLES,
  });
  const serverQuery = useServerQuery(
    ['roundDeliveries', date, routeId],
    (api) =>
      listAllDeliveries(api, { fromDate: date, toDate: date, routeId: routeId ?? undefined }),
    { enabled: !isRetained },
  );
  const { products, stopRows } = localQuery.data ?? {};
  const { rowsByCustomerId, holidays } = scheduleQuery.data ?? {};
  const serverLines = isRetained ? undefined : serverQuery.data;

  // A refetch keeps the identity of unchanged rows, so a mark recomputes and re-renders one stop.
  const getStop = useMemo(() => {
    const productsById = indexById(products ?? []);
    const linesByCustomerId = groupBy(serverLines ?? [], (line) => line.customerId);
    return weakMapMemoize((rows: StopRows, subscriptionRows: SubscriptionRows[] = []) =>
      buildStop(rows, subscriptionRows, {
        date,
        shift,
        productsById,
        holidays: holidays ?? [],
        serverLines: linesByCustomerId.get(rows.customer.id) ?? [],
      }),
    );
  }, [date, shift, products, holidays, serverLines]);

  const isWaitingForServer = !isRetained && !serverLines;
  const data = useMemo(() => {
    if (!stopRows || !rowsByCustomerId || isWaitingForServer) return undefined;
    return {
      stops: stopRows.flatMap((rows) => getStop(rows, rowsByCustomerId[rows.customer.id]) ?? []),
      customers: stopRows.map((rows) => rows.customer),
    };
  }, [stopRows, rowsByCustomerId, isWaitingForServer, getStop]);

  const pendingLocalQuery = rowsByCustomerId ? localQuery : scheduleQuery;
  const query = isWaitingForServer ? serverQuery : pendingLocalQuery;
  const { error, isPaused, refetch } = query;
  // Reading `isFetching` subscribes to it, which would add two renders to every mark.
  return { data, error, isPaused, refetch, isFetching: !data && query.isFetching };
}
