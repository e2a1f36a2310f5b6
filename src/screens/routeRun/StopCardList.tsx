import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, EmptyListMessage } from '../../components';
import { theme } from '../../constants/theme';
import { useRefreshControl, useSyncNow, useToday } from '../../hooks';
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
  const refreshControl = useRefreshControl(useSyncNow());
  const [hiddenIds, setHiddenIds] = useState(() => getLeadingMarkedIds(isSearching ? [] : stops));
  const visibleStops = stops.filter(
    ({ status, customer }) => status === 'pending' || !hiddenIds.has(customer.id),
  );
  const hiddenCount = stops.length - visibleStops.length;
  const renderStop = useCallback(
    ({ item }: { item: Stop }) => <StopCard stop={item} today={today} actions={actions} />,
    [today, actions],
  );

  // Not VirtualList: when a card collapses, FlashList mounts the next off-screen card before painting.
  return (
    <FlatList
      data={visibleStops}
      keyExtractor={(stop) => stop.customer.id}
      renderItem={renderStop}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        hiddenCount === 0 ? null : (
          <Button
            variant="outline"
            size="compact"
            icon="chevron-up"
            label={t('routeRun.showEarlierStops', { count: hiddenCount })}
            onPress={() => setHiddenIds(new Set())}
          />
        )
      }
      ListEmptyComponent={
        <EmptyListMessage
          icon="search-outline"
          title={t('common.noResults')}
          message={t('routeRun.noMatchHint')}
        />
      }
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
  header: { paddingBottom: theme.spacing.md },
});
