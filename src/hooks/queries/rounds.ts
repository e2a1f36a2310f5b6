import { groupBy, indexById } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { addDays, getEarlierDate, getMonthEndDate, getMonthStartDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import type { Shift } from '@domain/enums';
import type { Holiday } from '@domain/holiday';
import { canAccessRoute } from '@domain/permissions';
import { getRouteIdOn } from '@domain/routeHistory';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';

import type { RequestQuery } from '../../api/operations';
import type { CustomerDetails } from '../../db/queries/customers';
import {
  getRoundSchedules,
  SCHEDULE_TABLES,
  type ProductSummary,
  type RoundRows,
  type StopRows,
  type SubscriptionRows,
} from '../../db/queries/rounds';
import { getProgressRows, type ProgressRows } from '../../db/queries/today';
import { buildRoundStop, type RoundStop } from '../../services/roundStops';
import {
  buildLinesByDate,
  buildStop,
  createRouteSummarizer,
  type RoundSources,
  type RouteSummary,
  type Stop,
} from '../../services/stops';
import type { QueryState, ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useServerQuery } from '../useServerQuery';
import { useMember } from '../useSession';
import { useToday } from '../useToday';
import { listAllPages } from './allPages';
import { useRoundRows, type RoundScope } from './roundRows';
import { useAllRoutes } from './routes';

export type { ProductSummary };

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

/** Adds the schedules and the server's lines to `rows`. The status is that of a missing part. */
export function useRoundSources<Rows>(
  { date, routeId }: RoundScope,
  rowQuery: UseQueryResult<Rows>,
  rows: Rows | undefined,
): QueryState<RoundSources<Rows>> {
  const isRetained = date >= getEarliestRetainedDate(useToday());
  const scheduleQuery = useLocalQuery(['roundSchedules'], getRoundSchedules, {
    tables: SCHEDULE_TABLES,
  });
  const serverQuery = useServerDeliveries(
    { fromDate: date, toDate: date, routeId: routeId ?? undefined },
    { enabled: !isRetained },
  );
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

type BuildItem<Item> = (...args: Parameters<typeof buildRoundStop>) => Item | null;

/**
 * A refetch keeps the identity of unchanged rows, so a mark or a reopened round builds only the
 * changed stops. `products` comes first, so that the cache is freed with the round's rows.
 */
const getStopBuilder = weakMapMemoize(
  <Item>(
    products: readonly ProductSummary[],
    holidays: readonly Holiday[],
    serverLines: readonly Delivery[],
    buildItem: BuildItem<Item>,
    date: string,
    shift: Shift | undefined,
    isFirstRound: boolean,
  ) => {
    const productsById = indexById(products);
    const linesByCustomerId = groupBy(serverLines, (line) => line.customerId);
    return weakMapMemoize((rows: StopRows, subscriptionRows: SubscriptionRows[] = []) =>
      buildItem(rows, subscriptionRows, {
        date,
        shift,
        isFirstRound,
        productsById,
        holidays,
        serverLines: linesByCustomerId.get(rows.customer.id) ?? [],
      }),
    );
  },
);

function useRoundItems<Item>(
  { date, routeId, shift }: ShiftScope,
  buildItem: BuildItem<Item>,
): QueryState<Round<Item>> {
  const { query, rows } = useRoundRows({ date, routeId });
  const { data: sources, ...status } = useRoundSources({ date, routeId }, query, rows);

  const data = useMemo(() => {
    if (!sources) return undefined;
    const { products, stopRows } = sources.rows;
    const { holidays, rowsByCustomerId } = sources.schedules;
    const getStop = getStopBuilder(
      products,
      holidays,
      sources.serverLines,
      buildItem,
      date,
      shift,
      !hasEarlierRound(sources, date),
    );
    return {
      stops: stopRows.flatMap((stop) => getStop(stop, rowsByCustomerId[stop.customer.id]) ?? []),
      customers: stopRows.map(({ customer }) => customer),
    };
  }, [sources, buildItem, date, shift]);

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

interface RouteSummaries {
  /** The previous date until the rows of the requested one are read. */
  date: string;
  summaries: RouteSummary[];
}

/** Counts the stops of every route. After a write, only the changed routes are counted again. */
export function useRouteSummaries(requestedDate: string): QueryState<RouteSummaries> {
  const routeQuery = useAllRoutes();
  const previousRowsRef = useRef<ProgressRows>(undefined);
  const rowQuery = useLocalQuery(
    ['progressRows', requestedDate],
    async (reader) => {
      const rows = await getProgressRows(reader, requestedDate, previousRowsRef.current);
      previousRowsRef.current = rows;
      return rows;
    },
    // `getProgressRows` already keeps the identity of unchanged rows.
    { tables: ['customers', 'deliveries'], structuralSharing: false, keepsPreviousData: true },
  );
  const rows = rowQuery.data;
  const date = rows?.date ?? requestedDate;
  const { data: sources, ...status } = useRoundSources({ date }, rowQuery, rows);
  const routes = routeQuery.data;
  const { schedules, serverLines } = sources ?? {};
  const summarizeRoutes = useMemo(
    () =>
      routes &&
      schedules &&
      serverLines &&
      createRouteSummarizer(routes, { schedules, serverLines }, date),
    [routes, schedules, serverLines, date],
  );
  const data = useMemo(
    () => rows && summarizeRoutes && { date, summaries: summarizeRoutes(rows.stopRows) },
    [rows, summarizeRoutes, date],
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
