import type { Route } from '@domain/route';
import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '../../../components';
import { usePermission } from '../../../hooks';

interface RouteChoices {
  defaultRouteId: string | null;
  routeFieldProps: { label: string; options: ChoiceOption[]; emptyLabel: string | undefined };
}

/** "No route" needs `view_all_routes`: any other member could not see the customer afterwards. */
export function useRouteChoices(routes: readonly Route[]): RouteChoices {
  const { t } = useTranslation();
  const canOmitRoute = usePermission('view_all_routes');
  const defaultRoute = routes.length === 1 || !canOmitRoute ? routes[0] : undefined;
  return {
    defaultRouteId: defaultRoute?.id ?? null,
    routeFieldProps: {
      label: t('common.route'),
      options: routes.map((route) => ({ value: route.id, label: route.name })),
      emptyLabel: canOmitRoute ? t('common.noRoute') : undefined,
    },
  };
}
