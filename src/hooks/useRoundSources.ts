import type { Delivery } from '@domain/rows';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listAllDeliveries } from '../api/deliveries';
import { getRoundSchedules, SCHEDULE_TABLES, type RoundSchedules } from '../db/queries/rounds';
import { useLocalQuery } from './useLocalQuery';
import { useServerQuery } from './useServerQuery';
import { useToday } from './useToday';

export interface RoundScope {
  date: string;
  /** Null selects the customers without a route, and undefined selects all. */
  routeId?: string | null;
}

export interface RoundSources<Rows> {
  rows: Rows;
  schedules: RoundSchedules;
  /** Empty unless the phone no longer stores the date. */
  serverLines: readonly Delivery[];
}

export interface CombinedQuery<Data> extends Pick<
  UseQueryResult,
  'error' | 'isFetching' | 'isPaused' | 'refetch'
> {
  data: Data | undefined;
}

const NO_LINES: readonly Delivery[] = [];

/** Adds the schedules and the server's lines to `rowQuery`. The status is that of a missing part. */
export function useRoundSources<Rows>(
  { date, routeId }: RoundScope,
  rowQuery: UseQueryResult<Rows>,
): CombinedQuery<RoundSources<Rows>> {
  const isRetained = date >= getEarliestRetainedDate(useToday());
  const scheduleQuery = useLocalQuery(['roundSchedules'], getRoundSchedules, {
    tables: SCHEDULE_TABLES,
  });
  const serverQuery = useServerQuery(
    ['roundDeliveries', date, routeId],
    (api) =>
      listAllDeliveries(api, { fromDate: date, toDate: date, routeId: routeId ?? undefined }),
    { enabled: !isRetained },
  );
  const rows = rowQuery.data;
  const schedules = scheduleQuery.data;
  const serverLines = isRetained ? NO_LINES : serverQuery.data;
  const data = useMemo(
    () => (rows && schedules && serverLines ? { rows, schedules, serverLines } : undefined),
    [rows, schedules, serverLines],
  );

  const localQuery = schedules ? rowQuery : scheduleQuery;
  const query = serverLines ? localQuery : serverQuery;
  const { error, isPaused, refetch } = query;
  // Reading `isFetching` subscribes to it, which would add two renders to every mark.
  return { data, error, isPaused, refetch, isFetching: !data && query.isFetching };
}
