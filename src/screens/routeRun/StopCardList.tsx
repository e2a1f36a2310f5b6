import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyListMessage, VirtualList } from '../../components';
import { useSyncNow } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import type { Stop } from '../../services/stops';
import type { StopActions } from './stopActions';
import { StopCard } from './StopCard';

interface StopCardListProps {
  stops: readonly Stop[];
  isSearching: boolean;
  actions: StopActions;
}

function getLeadingMarkedIds(stops: readonly Stop[]): Set<string> {
  const firstPendingIndex = stops.findIndex(({ status }) => status === 'pending');
  return new Set(stops.slice(0, Math.max(0, firstPendingIndex)).map((stop) => stop.customer.id));
}

/**
 * Opens at the first pending stop, except for search results. The stops before it are hidden until
 * asked for, because scrolling past them mounts and measures their cards.
 */
export function StopCardList({ stops, isSearching, actions }: StopCardListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const syncNow = useSyncNow();
  const [hiddenIds, setHiddenIds] = useState(() => getLeadingMarkedIds(isSearching ? [] : stops));
  const visibleStops = stops.filter(
    ({ status, customer }) => status === 'pending' || !hiddenIds.has(customer.id),
  );
  const hiddenCount = stops.length - visibleStops.length;
  const renderStop = useCallback(
    ({ item }: { item: Stop }) => <StopCard stop={item} today={today} actions={actions} />,
    [today, actions],
  );

  return (
    <VirtualList
      data={visibleStops}
      keyExtractor={(stop) => stop.customer.id}
      renderItem={renderStop}
      header={
        hiddenCount > 0 && (
          <Button
            variant="outline"
            size="compact"
            icon="chevron-up"
            label={t('routeRun.showEarlierStops', { count: hiddenCount })}
            onPress={() => setHiddenIds(new Set())}
          />
        )
      }
      empty={
        <EmptyListMessage
          icon="search-outline"
          title={t('common.noResults')}
          message={t('routeRun.noMatchHint')}
        />
      }
      onRefresh={syncNow}
    />
  );
}
