import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  EmptyListMessage,
  ListRow,
  QueryContent,
  ScreenLayout,
  VirtualList,
} from '../../components';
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
    <ScreenLayout
      title={t('routes.title')}
      isScrollable={false}
      footer={
        canEdit && (
          <Button
            icon="add"
            label={t('routes.addRoute')}
            onPress={() => navigation.navigate('RouteEditor')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(routes) => (
          <VirtualList
            data={routes}
            keyExtractor={(route) => route.id}
            renderItem={({ item }) => renderRoute(item)}
            empty={
              <EmptyListMessage
                icon="bicycle-outline"
                title={t('routes.emptyTitle')}
                message={t('routes.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
