import { useMemo, type ReactElement } from 'react';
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
  const canViewAllRoutes = usePermission('view_all_routes');
  const routes = useLocalQuery(['routes'], listRoutes, { tables: ['routes'] });
  const round = useRound({ date });
  const summaries = useMemo(
    () => routes.data && round.data && summarizeRoutes(routes.data, round.data),
    [routes.data, round.data],
  );

  if (!summaries) return <QueryFallback query={routes.data ? round : routes} />;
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
      {summaries.map((summary) => (
        <RouteProgressCard
          key={`${summary.route?.id}:${summary.shift}`}
          summary={summary}
          date={date}
        />
      ))}
    </Column>
  );
}
