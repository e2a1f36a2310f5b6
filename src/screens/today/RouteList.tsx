import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyListMessage, QueryFallback } from '../../components';
import { usePermission } from '../../hooks';
import { useRouteSummaries } from '../../hooks/queries/rounds';
import { RouteProgressCard } from './RouteProgressCard';

export function RouteList({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const canViewAllRoutes = usePermission('view_all_routes');
  const query = useRouteSummaries(date);
  const summaries = query.data;

  if (!summaries) return <QueryFallback query={query} />;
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
