import type { Customer } from '@domain/customer';
import type { Holiday } from '@domain/holiday';
import { isRouteDeletedBy, type Route } from '@domain/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  listAllRoutes,
  listHolidays,
  listRouteCustomers,
  listRoutes,
} from '../../db/queries/masterData';
import {
  getRouteEditorData,
  listRouteOverviews,
  type RouteEditorData,
  type RouteOverview,
} from '../../db/queries/routes';
import { useLocalQuery } from '../useLocalQuery';

export type { RouteEditorData, RouteOverview };

export function useRoutes(): UseQueryResult<Route[]> {
  return useLocalQuery(['routes'], listRoutes, { tables: ['routes'] });
}

/** Includes deleted routes. */
export function useAllRoutes(): UseQueryResult<Route[]> {
  return useLocalQuery(['allRoutes'], listAllRoutes, { tables: ['routes'] });
}

export function useRouteOverviews(): UseQueryResult<RouteOverview[]> {
  return useLocalQuery(['routeOverviews'], listRouteOverviews);
}

export function useRouteEditorData(routeId?: string): UseQueryResult<RouteEditorData> {
  return useLocalQuery(['routeEditor', routeId], (reader) => getRouteEditorData(reader, routeId));
}

/** Does not run while `routeId` is null. */
export function useRouteCustomers(routeId: string | null): UseQueryResult<Customer[]> {
  return useLocalQuery(
    ['routeCustomers', routeId],
    (reader) => listRouteCustomers(reader, routeId),
    { enabled: routeId !== null, tables: ['customers'] },
  );
}

export function useHolidays(): UseQueryResult<Holiday[]> {
  return useLocalQuery(['holidays'], listHolidays, { tables: ['holidays'] });
}

/** `name` is "No route" for a null `routeId`, and "All routes" for an undefined one. */
export function useDeliveryRoute(
  routeId: string | null | undefined,
  date: string,
): {
  name: string;
  route?: Route;
  /** True if the route was deleted by `date`, or has left the member's scope. */
  isUnavailable?: boolean;
} {
  const { t } = useTranslation();
  const routes = useAllRoutes().data;
  if (routeId === undefined) return { name: t('pickList.allRoutes') };
  if (routeId === null) return { name: t('common.noRoute') };
  const route = routes?.find(
    (candidate) => candidate.id === routeId && !isRouteDeletedBy(candidate, date),
  );
  if (routes && !route) return { name: t('common.route'), isUnavailable: true };
  return { name: route?.name ?? '', route };
}
