import { groupBy } from '@domain/collections';
import { SHIFTS, type Shift } from '@domain/enums';
import type { Route } from '@domain/rows';

import type { Round } from '../../hooks/useRound';
import {
  countStops,
  getStopStatus,
  hasBothShifts,
  type Stop,
  type StopCounts,
} from '../../services/stops';

export interface RouteSummary {
  /** Null for the customers without a route. */
  route: Route | null;
  /** Set only when the route has lines in both shifts. */
  shift?: Shift;
  counts: StopCounts;
}

function summarizeRoute(route: Route | null, stops: readonly Stop[]): RouteSummary[] {
  if (!hasBothShifts(stops.flatMap((stop) => stop.lines))) {
    return [{ route, counts: countStops(stops.map((stop) => stop.status)) }];
  }
  return SHIFTS.map((shift) => {
    const statuses = stops
      .map((stop) => stop.lines.filter((line) => line.shift === shift))
      .filter((lines) => lines.length > 0)
      .map(getStopStatus);
    return { route, shift, counts: countStops(statuses) };
  });
}

export function summarizeRoutes(
  routes: readonly Route[],
  { stops, customers }: Round,
): RouteSummary[] {
  const stopsByRouteId = groupBy(stops, (stop) => stop.customer.routeId);
  const hasUnroutedCustomers =
    stopsByRouteId.has(null) || customers.some(({ active, routeId }) => active && routeId === null);
  return (hasUnroutedCustomers ? [...routes, null] : routes).flatMap((route) =>
    summarizeRoute(route, stopsByRouteId.get(route?.id ?? null) ?? []),
  );
}
