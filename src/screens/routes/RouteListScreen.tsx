import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, EmptyListMessage, ListRow, ListScreen } from '../../components';
import { usePermission } from '../../hooks';
import { useRouteOverviews, type RouteOverview } from '../../hooks/queries/routes';
import type { StackScreenProps } from '../shared/params';

export function RouteListScreen({ navigation }: StackScreenProps<'Routes'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = usePermission('manage_routes');
  const query = useRouteOverviews();

  function renderRoute({ id, name, stopCount, assigneeName }: RouteOverview): ReactElement {
    return (
      <CardContainer>
        <ListRow
          icon="bicycle-outline"
          title={name}
          subtitle={`${t('routes.stopCount', { count: stopCount })} · ${assigneeName ?? t('routes.unassigned')}`}
          onPress={canEdit ? () => navigation.navigate('RouteEditor', { routeId: id }) : undefined}
        />
      </CardContainer>
    );
  }

  return (
    <ListScreen
      title={t('routes.title')}
      addAction={
        canEdit && {
          label: t('routes.addRoute'),
          onPress: () => navigation.navigate('RouteEditor'),
        }
      }
      query={query}
      data={query.data}
      renderItem={({ item }) => renderRoute(item)}
      empty={
        <EmptyListMessage
          icon="bicycle-outline"
          title={t('routes.emptyTitle')}
          message={t('routes.emptyMessage')}
        />
      }
    />
  );
}
