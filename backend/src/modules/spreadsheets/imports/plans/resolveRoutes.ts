import { randomUUID } from 'node:crypto';

import { groupBy } from '../../../../domain/collections.ts';
import { hasPermission } from '../../../../domain/permissions.ts';
import { toMatchKey } from '../../../../domain/matchKey.ts';
import { reportError } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { CustomerPlanContext } from './context.ts';

export interface ResolvedRoute {
  id: string;
  name: string;
  isNew: boolean;
}

/** Finds each row's route by name. An unknown name becomes a new route. */
export function resolveRoutes(
  { routes, member, diagnostics }: CustomerPlanContext,
  rows: readonly ParsedRow[],
): Map<ParsedRow, ResolvedRoute> {
  const storedRoutesByKey = groupBy(routes, (route) => toMatchKey(route.name));
  const routeCells = rows.flatMap((row) =>
    row.values.route ? { row, name: row.values.route } : [],
  );
  const routesByRow = new Map<ParsedRow, ResolvedRoute>();

  for (const [key, cells] of groupBy(routeCells, (cell) => toMatchKey(cell.name))) {
    const [{ row: firstRow, name }] = cells;
    const [storedRoute, otherRoute] = storedRoutesByKey.get(key) ?? [];
    if (otherRoute) reportError(diagnostics, 'ROUTE_AMBIGUOUS', firstRow, 'route');
    if (!storedRoute && !hasPermission(member, 'manage_routes')) {
      reportError(diagnostics, 'NEW_ROUTE_FORBIDDEN', firstRow, 'route');
    }
    const route = { id: storedRoute?.id ?? randomUUID(), name, isNew: !storedRoute };
    for (const { row } of cells) routesByRow.set(row, route);
  }
  return routesByRow;
}
