import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components';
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

  return (
    <QueryScreen title={title} query={query}>
      {(data) => <RouteForm title={title} {...data} />}
    </QueryScreen>
  );
}
