import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, VirtualList } from '../../components';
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

/** Opens at the first pending stop, except for search results. */
export function StopCardList({ stops, isSearching, actions }: StopCardListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const syncNow = useSyncNow();
  const listRef = useRef<FlashListRef<Stop>>(null);
  const [initialIndex] = useState(() => {
    const index = stops.findIndex(({ status }) => status === 'pending');
    return isSearching || index <= 0 ? undefined : index;
  });
  const renderStop = useCallback(
    ({ item }: { item: Stop }) => <StopCard stop={item} today={today} actions={actions} />,
    [today, actions],
  );

  // `initialScrollIndex` estimates the collapsed cards above at full height, and overshoots.
  function correctInitialOffset(): void {
    if (initialIndex !== undefined) void listRef.current?.scrollToIndex({ index: initialIndex });
  }

  return (
    <VirtualList
      ref={listRef}
      data={stops}
      keyExtractor={(stop) => stop.customer.id}
      renderItem={renderStop}
      initialScrollIndex={initialIndex}
      onLoad={correctInitialOffset}
      maintainVisibleContentPosition={{ disabled: isSearching }}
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
