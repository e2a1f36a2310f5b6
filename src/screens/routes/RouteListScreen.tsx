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
import { listRouteOverviews, type RouteOverview } from '../../db/queries/routes';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePermission } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/params';

export function RouteListScreen({ navigation }: StackScreenProps<'Routes'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = usePermission('manage_routes');
  const query = useLocalQuery(['routeOverviews'], listRouteOverviews);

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
