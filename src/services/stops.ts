import { groupBy } from '@domain/collections';
import { getMonthEndDate, getMonthStartDate, listDates } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import {
  buildDeliveryLines,
  buildLineStates,
  isCancelledLine,
  type LineState,
} from '@domain/deliveryLines';
import { SHIFTS, type DeliveryLineStatus, type Shift } from '@domain/enums';
import type { Holiday } from '@domain/holiday';
import { isRouteDeletedBy, type Route } from '@domain/route';
import { getRouteIdOn, type RouteHistory } from '@domain/routeHistory';
import type { Schedule } from '@domain/schedule';
import { getEarliestRetainedDate } from '@domain/syncProtocol';

import type {
  ProductSummary,
  RoundSchedules,
  StopRows,
  SubscriptionRows,
} from '../db/queries/rounds';
import type { ProgressStop } from '../db/queries/today';
import { mergeHistory } from './history';

export interface StopLine extends Delivery {
  product: ProductSummary;
}

/** One customer's lines on one date. */
export interface Stop extends Pick<StopRows, 'customer' | 'stopNumber'> {
  date: string;
  status: DeliveryLineStatus;
  lines: StopLine[];
}

export type StopCounts = Record<DeliveryLineStatus | 'total', number>;

export interface StopOptions extends Pick<RoundInput<Delivery>, 'date' | 'shift' | 'serverLines'> {
  productsById: ReadonlyMap<string, ProductSummary>;
  holidays: readonly Holiday[];
}

function getStopStatus(lines: readonly Pick<Delivery, 'status'>[]): DeliveryLineStatus {
  if (lines.some((line) => line.status === 'pending')) return 'pending';
  return lines.some((line) => line.status === 'delivered') ? 'delivered' : 'skipped';
}

export function countStops(statuses: readonly DeliveryLineStatus[]): StopCounts {
  const counts = { pending: 0, delivered: 0, skipped: 0, total: statuses.length };
  for (const status of statuses) counts[status] += 1;
  return counts;
}

export function hasBothShifts(lines: readonly Pick<Delivery, 'shift'>[]): boolean {
  return SHIFTS.every((shift) => lines.some((line) => line.shift === shift));
}

/** Omits a line whose product has not been pulled yet. */
export function attachProducts<Line extends { productId: string }>(
  lines: readonly Line[],
  productsById: ReadonlyMap<string, ProductSummary>,
): (Line & { product: ProductSummary })[] {
  return lines.flatMap((line) => {
    const product = productsById.get(line.productId);
    return product ? { ...line, product } : [];
  });
}

interface RoundInput<Row> {
  date: string;
  /** Undefined selects both shifts. */
  shift?: Shift;
  /** Null when `serverLines` already holds the date's pending lines. */
  schedules: readonly Schedule[] | null;
  storedLines: readonly Row[];
  /** The server's rows, for a date that the phone no longer stores. */
  serverLines: readonly Row[];
}

/**
 * Assembles the lines of one date. `applySchedules` is `buildDeliveryLines`, or `buildLineStates`
 * for a caller that only counts and so needs no hashed ids.
 */
export function buildRound<Line extends LineState>(
  { date, shift, schedules, storedLines, serverLines }: RoundInput<NoInfer<Line> & { id: string }>,
  applySchedules: (schedules: readonly Schedule[], lines: readonly Line[], date: string) => Line[],
): Line[] {
  const knownLines = mergeHistory(storedLines, serverLines);
  const lines = schedules ? applySchedules(schedules, knownLines, date) : knownLines;
  return lines.filter((line) => !isCancelledLine(line) && (!shift || line.shift === shift));
}

export function buildCustomerSchedules(
  customer: RouteHistory,
  subscriptionRows: readonly SubscriptionRows[],
  holidays: readonly Holiday[],
): Schedule[] {
  return subscriptionRows.map(({ subscription, versions, pauses, issues }) => ({
    subscription,
    versions,
    pauses,
    issues,
    customer,
    holidays,
  }));
}

/** Returns null when the customer has no line on `date` in `shift`. */
export function buildStop(
  { customer, stopNumber, storedLines }: StopRows,
  subscriptionRows: readonly SubscriptionRows[],
  { date, shift, productsById, holidays, serverLines }: StopOptions,
): Stop | null {
  const schedules = buildCustomerSchedules(customer, subscriptionRows, holidays);
  const round = { date, shift, schedules, storedLines, serverLines };
  const lines = attachProducts(buildRound(round, buildDeliveryLines), productsById);
  return lines.length > 0
    ? { customer, stopNumber, date, status: getStopStatus(lines), lines }
    : null;
}

export interface RoundSources<Rows> {
  rows: Rows;
  schedules: RoundSchedules;
  /** Empty unless the phone no longer stores the date. */
  serverLines: readonly Delivery[];
}

export interface RouteSummary extends StopCounts {
  /** Null for the customers without a route. */
  route: Route | null;
  /** Set only when the route has lines in both shifts. */
  shift?: Shift;
}

function countStopsOfLines(lines: readonly LineState[]): StopCounts {
  return countStops([...groupBy(lines, (line) => line.customerId).values()].map(getStopStatus));
}

function summarizeRoute(route: Route | null, lines: readonly LineState[]): RouteSummary[] {
  if (!hasBothShifts(lines)) return [{ route, ...countStopsOfLines(lines) }];
  return SHIFTS.map((shift) => ({
    route,
    shift,
    ...countStopsOfLines(lines.filter((line) => line.shift === shift)),
  }));
}

type SummarizeRoutes = (stopRows: readonly ProgressStop[]) => RouteSummary[];

function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** The returned function counts a route again only if its `stopRows` differ from the last call's. */
export function createRouteSummarizer(
  routes: readonly Route[],
  { schedules, serverLines }: Omit<RoundSources<unknown>, 'rows'>,
  date: string,
): SummarizeRoutes {
  const { rowsByCustomerId, holidays } = schedules;
  const serverByCustomerId = groupBy(serverLines, (line) => line.customerId);
  const resultsByRoute = new Map<
    Route | null,
    { stops: readonly ProgressStop[]; summaries: RouteSummary[] }
  >();

  function countRoute(route: Route | null, stops: readonly ProgressStop[]): RouteSummary[] {
    const round = {
      date,
      schedules: stops.flatMap(({ customer }) =>
        buildCustomerSchedules(customer, rowsByCustomerId[customer.id] ?? [], holidays),
      ),
      storedLines: stops.flatMap((stop) => stop.storedLines),
      serverLines: stops.flatMap(({ customer }) => serverByCustomerId.get(customer.id) ?? []),
    };
    const lines = buildRound(round, buildLineStates);
    const isListed =
      route?.deletedDate === null ||
      lines.length > 0 ||
      stops.some(({ customer }) => customer.active);
    return isListed ? summarizeRoute(route, lines) : [];
  }

  return (stopRows) => {
    const stopsByRouteId = groupBy(stopRows, ({ customer }) => getRouteIdOn(customer, date));
    return [...routes.filter((route) => !isRouteDeletedBy(route, date)), null].flatMap((route) => {
      const stops = stopsByRouteId.get(route?.id ?? null) ?? [];
      const previous = resultsByRoute.get(route);
      if (previous && hasSameItems(previous.stops, stops)) return previous.summaries;
      const summaries = countRoute(route, stops);
      resultsByRoute.set(route, { stops, summaries });
      return summaries;
    });
  };
}

interface MonthSources {
  month: string;
  today: string;
  schedules: readonly Schedule[];
  localRows: readonly Delivery[];
  /** The month's rows from before the retained dates, or undefined until they have loaded. */
  serverRows: readonly Delivery[] | undefined;
  /** The phone lacks the holidays of other routes, so it cannot tell what was due on them. */
  isRouteInScope: (date: string) => boolean;
}

/** A date whose rows are unavailable has no entry, so that it is never mistaken for pending. */
export function buildLinesByDate({
  month,
  today,
  schedules,
  localRows,
  serverRows,
  isRouteInScope,
}: MonthSources): Map<string, Delivery[]> {
  const localByDate = groupBy(localRows, (row) => row.date);
  const serverByDate = groupBy(serverRows ?? [], (row) => row.date);
  const earliestRetainedDate = getEarliestRetainedDate(today);
  const linesByDate = new Map<string, Delivery[]>();

  for (const date of listDates(getMonthStartDate(month), getMonthEndDate(month))) {
    const isRetained = date >= earliestRetainedDate;
    if (!isRetained && !serverRows) continue;
    const round = {
      date,
      schedules: isRetained && isRouteInScope(date) ? schedules : null,
      storedLines: localByDate.get(date) ?? [],
      serverLines: serverByDate.get(date) ?? [],
    };
    linesByDate.set(date, buildRound(round, buildDeliveryLines));
  }
  return linesByDate;
}
