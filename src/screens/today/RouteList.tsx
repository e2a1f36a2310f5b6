import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyListMessage, QueryFallback } from '../../components';
import { listRoutes } from '../../db/queries/masterData';
import { getProgressRows } from '../../db/queries/today';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRoundSources } from '../../hooks/useRoundSources';
import { usePermission } from '../../hooks/useSession';
import { RouteProgressCard } from './RouteProgressCard';
import { summarizeRoutes } from './routeSummaries';

export function RouteList({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const canViewAllRoutes = usePermission('view_all_routes');
  const routes = useLocalQuery(['routes'], listRoutes, { tables: ['routes'] });
  const rowQuery = useLocalQuery(
    ['progressRows', date],
    (reader) => getProgressRows(reader, date),
    {
      tables: ['customers', 'deliveries'],
      // No row is rendered, so comparing the rows with the previous ones would save nothing.
      structuralSharing: false,
    },
  );
  const round = useRoundSources({ date }, rowQuery);
  const summaries = useMemo(
    () => routes.data && round.data && summarizeRoutes(routes.data, round.data, date),
    [routes.data, round.data, date],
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
        <RouteProgressCard key={`${summary.route?.id}:${summary.shift}`} {...summary} date={date} />
      ))}
    </Column>
  );
}
