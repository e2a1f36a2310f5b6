import { groupBy } from '@domain/collections';
import { buildLineStates, type LineState } from '@domain/deliveryLines';
import { SHIFTS, type Shift } from '@domain/enums';
import type { Route } from '@domain/rows';

import type { ProgressRows } from '../../db/queries/today';
import type { RoundSources } from '../../hooks/useRoundSources';
import {
  buildCustomerSchedules,
  countStops,
  getStopStatus,
  hasBothShifts,
  mergeServerLines,
  type StopCounts,
} from '../../services/stops';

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

export function summarizeRoutes(
  routes: readonly Route[],
  { rows, schedules: { rowsByCustomerId, holidays }, serverLines }: RoundSources<ProgressRows>,
  date: string,
): RouteSummary[] {
  const customersByRouteId = groupBy(rows.customers, (customer) => customer.routeId);
  const linesByCustomerId = groupBy(
    mergeServerLines(serverLines, rows.storedLines),
    (line) => line.customerId,
  );

  return [...routes, null].flatMap((route) => {
    const customers = customersByRouteId.get(route?.id ?? null) ?? [];
    const schedules = customers.flatMap((customer) =>
      buildCustomerSchedules(customer, rowsByCustomerId[customer.id] ?? [], holidays),
    );
    const storedLines = customers.flatMap(({ id }) => linesByCustomerId.get(id) ?? []);
    const lines = buildLineStates(schedules, storedLines, date);
    const isListed = route !== null || lines.length > 0 || customers.some(({ active }) => active);
    return isListed ? summarizeRoute(route, lines) : [];
  });
}
