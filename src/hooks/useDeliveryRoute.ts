import type { Route } from '@domain/rows';
import { useTranslation } from 'react-i18next';

import { listRoutes } from '../db/queries/masterData';
import { useLocalQuery } from './useLocalQuery';

/** `name` is "No route" for a null `routeId`, and "All routes" for an undefined one. */
export function useDeliveryRoute(routeId: string | null | undefined): {
  name: string;
  route?: Route;
  /** True once the route is deleted or has left the member's scope. */
  isUnavailable?: boolean;
} {
  const { t } = useTranslation();
  const routes = useLocalQuery(['routes'], listRoutes, { tables: ['routes'] }).data;
  if (routeId === undefined) return { name: t('pickList.allRoutes') };
  if (routeId === null) return { name: t('common.noRoute') };
  const route = routes?.find(({ id }) => id === routeId);
  if (routes && !route) return { name: t('common.route'), isUnavailable: true };
  return { name: route?.name ?? '', route };
}
