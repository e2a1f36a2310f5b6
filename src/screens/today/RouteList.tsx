import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyListMessage, QueryFallback } from '../../components';
import { listRoutes } from '../../db/queries/masterData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRound } from '../../hooks/useRound';
import { usePermission } from '../../hooks/useSession';
import { RouteProgressCard } from './RouteProgressCard';
import { summarizeRoutes } from './routeSummaries';

export function RouteList({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canViewAllRoutes = usePermission('view_all_routes');
  const routes = useLocalQuery(['routes'], listRoutes);
  const round = useRound({ date });

  if (!routes.data) return <QueryFallback query={routes} />;
  if (!round.data) return <QueryFallback query={round} />;

  const summaries = summarizeRoutes(routes.data, round.data);
  if (summaries.length === 0) {
    // A member who sees every route gets SetupPrompts instead.
    return canViewAllRoutes ? null : (
      <EmptyListMessage
        icon="bicycle-outline"
        title={t('today.noRouteTitle')}
        message={t('today.noRouteMessage')}
      />
    );
  }
  return (
    <Column>
      {summaries.map((summary) => {
        const params = { routeId: summary.route?.id ?? null, shift: summary.shift, date };
        return (
          <RouteProgressCard
            key={`${params.routeId}:${params.shift}`}
            summary={summary}
            onPress={() => navigation.navigate('RouteRun', params)}
          />
        );
      })}
    </Column>
  );
}
