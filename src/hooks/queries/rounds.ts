import { groupBy, indexById } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { addDays, getEarlierDate, getMonthEndDate, getMonthStartDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import type { Shift } from '@domain/enums';
import { canAccessRoute } from '@domain/permissions';
import { getRouteIdOn } from '@domain/routeHistory';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { RequestQuery } from '../../api/operations';
import type { CustomerDetails } from '../../db/queries/customers';
import {
  getRoundRows,
  getRoundSchedules,
  SCHEDULE_TABLES,
  type ProductSummary,
  type RoundRows,
  type StopRows,
  type SubscriptionRows,
} from '../../db/queries/rounds';
import { getProgressRows } from '../../db/queries/today';
import { buildRoundStop, type RoundStop } from '../../services/roundStops';
import {
  buildLinesByDate,
  buildStop,
  summarizeRoutes,
  type RoundSources,
  type RouteSummary,
  type Stop,
} from '../../services/stops';
import type { QueryState, ScreenQueryOptions } from '../useFocusedQueryOptions';
import { getLocalQueryKey, useLocalQuery } from '../useLocalQuery';
import { useServerQuery } from '../useServerQuery';
import { useMember } from '../useSession';
import { useToday } from '../useToday';
import { listAllPages } from './allPages';
import { useAllRoutes } from './routes';

export type { ProductSummary };

interface RoundScope {
  date: string;
  /** Null selects the customers without a route, and undefined selects all. */
  routeId?: string | null;
}

type DeliveryFilter = Omit<RequestQuery<'/deliveries'>, 'cursor' | 'limit'>;

const NO_LINES: readonly Delivery[] = [];

function useServerDeliveries(
  filter: DeliveryFilter,
  options: ScreenQueryOptions,
): UseQueryResult<Delivery[]> {
  return useServerQuery(
    ['deliveries', filter],
    (api) => listAllPages((page) => api.get('/deliveries', { query: { ...filter, ...page } })),
    options,
  );
}

function getQueryStatus(query: UseQueryResult): Omit<QueryState<unknown>, 'data'> {
  const { data, error, isPaused, refetch } = query;
  // Reading `isFetching` subscribes to it for good, which would add a render to every mark.
  // Only a retry needs it: without an error, missing data already shows a spinner.
  return { error, isPaused, refetch, isFetching: !data && error !== null && query.isFetching };
}

/** Adds the schedules and the server's lines to `rowQuery`. The status is that of a missing part. */
function useRoundSources<Rows>(
  { date, routeId }: RoundScope,
  rowQuery: UseQueryResult<Rows>,
): QueryState<RoundSources<Rows>> {
  const isRetained = date >= getEarliestRetainedDate(useToday());
  const scheduleQuery = useLocalQuery(['roundSchedules'], getRoundSchedules, {
    tables: SCHEDULE_TABLES,
  });
  const serverQuery = useServerDeliveries(
    { fromDate: date, toDate: date, routeId: routeId ?? undefined },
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
  return { ...getQueryStatus(serverLines ? localQuery : serverQuery), data };
}

export interface Round<Item = Stop> {
  stops: Item[];
  /** Every customer in the scope, including those with nothing due. */
  customers: Customer[];
}

type ShiftScope = RoundScope & { shift?: Shift };

function hasEarlierRound({ rows, schedules }: RoundSources<RoundRows>, date: string): boolean {
  const previousDate = addDays(date, -1);
  return rows.stopRows.some(
    ({ customer }) =>
      getRouteIdOn(customer, previousDate) === getRouteIdOn(customer, date) &&
      schedules.rowsByCustomerId[customer.id]?.some(
        ({ subscription }) => subscription.startDate < date,
      ),
  );
}

function useRoundItems<Item>(
  { date, routeId, shift }: ShiftScope,
  buildItem: (...args: Parameters<typeof buildRoundStop>) => Item | null,
): QueryState<Round<Item>> {
  const queryClient = useQueryClient();
  const key = ['roundRows', date, { routeId }];
  const rowQuery = useLocalQuery(key, (reader) =>
    getRoundRows(reader, date, routeId, queryClient.getQueryData(getLocalQueryKey(key))),
  );
  const { data: sources, ...status } = useRoundSources({ date, routeId }, rowQuery);
  const products = sources?.rows.products;
  const holidays = sources?.schedules.holidays;
  const serverLines = sources?.serverLines;
  const isFirstRound = sources !== undefined && !hasEarlierRound(sources, date);

  // A refetch keeps the identity of unchanged rows, so a mark recomputes and re-renders one stop.
  const getStop = useMemo(() => {
    const productsById = indexById(products ?? []);
    const linesByCustomerId = groupBy(serverLines ?? [], (line) => line.customerId);
    return weakMapMemoize((rows: StopRows, subscriptionRows: SubscriptionRows[] = []) =>
      buildItem(rows, subscriptionRows, {
        date,
        shift,
        isFirstRound,
        productsById,
        holidays: holidays ?? [],
        serverLines: linesByCustomerId.get(rows.customer.id) ?? [],
      }),
    );
  }, [buildItem, date, shift, isFirstRound, products, holidays, serverLines]);

  const data = useMemo(() => {
    if (!sources) return undefined;
    const { stopRows } = sources.rows;
    const { rowsByCustomerId } = sources.schedules;
    return {
      stops: stopRows.flatMap((rows) => getStop(rows, rowsByCustomerId[rows.customer.id]) ?? []),
      customers: stopRows.map((rows) => rows.customer),
    };
  }, [sources, getStop]);

  return { ...status, data };
}

/** The stops of one date. A date that the phone no longer stores is loaded from the server. */
export function useRound(scope: ShiftScope): QueryState<Round> {
  return useRoundItems(scope, buildStop);
}

/** Like `useRound`, with each stop's changes, and with the homes that have no delivery. */
export function useRouteRun(scope: ShiftScope): QueryState<Round<RoundStop>> {
  return useRoundItems(scope, buildRoundStop);
}

/** Counts the stops of every route on `date`. */
export function useRouteSummaries(date: string): QueryState<RouteSummary[]> {
  const routeQuery = useAllRoutes();
  const rowQuery = useLocalQuery(
    ['progressRows', date],
    (reader) => getProgressRows(reader, date),
    // No row is rendered, so comparing the rows with the previous ones would save nothing.
    { tables: ['customers', 'deliveries'], structuralSharing: false },
  );
  const { data: sources, ...status } = useRoundSources({ date }, rowQuery);
  const routes = routeQuery.data;
  const data = useMemo(
    () => routes && sources && summarizeRoutes(routes, sources, date),
    [routes, sources, date],
  );
  return { ...(routes ? status : getQueryStatus(routeQuery)), data };
}

interface MonthDeliveries {
  linesByDate: ReadonlyMap<string, Delivery[]>;
  /** Loads the dates that the phone no longer stores. */
  historyQuery: UseQueryResult<Delivery[]>;
}

export function useMonthDeliveries(
  { customer, schedules, deliveries }: CustomerDetails,
  month: string,
): MonthDeliveries {
  const today = useToday();
  const fromDate = getMonthStartDate(month);
  const toDate = getEarlierDate(
    getMonthEndDate(month),
    addDays(getEarliestRetainedDate(today), -1),
  );
  const historyQuery = useServerDeliveries(
    { customerId: customer.id, fromDate, toDate },
    { enabled: fromDate <= toDate },
  );
  const serverRows = historyQuery.data;
  const member = useMember();
  const linesByDate = useMemo(
    () =>
      buildLinesByDate({
        month,
        today,
        schedules,
        localRows: deliveries,
        serverRows,
        isRouteInScope: (date) => canAccessRoute(member, getRouteIdOn(customer, date)),
      }),
    [month, today, schedules, deliveries, serverRows, member, customer],
  );
  return { linesByDate, historyQuery };
}
