import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, ScreenLayout } from '../../components';
import { getRouteEditorData } from '../../db/queries/routes';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../navigation/params';
import { RouteForm } from './RouteForm';

export function RouteEditorScreen({ route }: StackScreenProps<'RouteEditor'>): ReactElement {
  const { t } = useTranslation();
  const routeId = route.params?.routeId;
  const query = useLocalQuery(['routeEditor', routeId], (reader) =>
    getRouteEditorData(reader, routeId),
  );
  const title = t(routeId ? 'routes.editRoute' : 'routes.addRoute');

  // The form reads its defaults once, so it must not start from a cached result.
  if (query.data && query.isFetchedAfterMount) return <RouteForm title={title} {...query.data} />;
  return (
    <ScreenLayout title={title}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
