import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, EmptyListMessage, Fill, VirtualList } from '../../components';
import { theme } from '../../constants/theme';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useSyncNow } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { countStops, type Stop } from '../../services/stops';
import { getCustomerSearchTexts } from '../customers/customerFilters';
import { DoubleTapGuard, type DoubleTapGuardHandle } from './DoubleTapGuard';
import { RoundProgress } from './RoundProgress';
import type { StopSheetName } from './stopActions';
import { StopCard } from './StopCard';
import { StopFilterBar, type StatusFilter } from './StopFilterBar';
import { StopSheet } from './StopSheet';
import { useStopActions } from './useStopActions';

const getSearchTexts = (stop: Stop): (string | null)[] => getCustomerSearchTexts(stop.customer);
const getStopKey = (stop: Stop): string => stop.customer.id;

export function StopList({ stops }: { stops: readonly Stop[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const syncNow = useSyncNow();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const [sheet, setSheet] = useState<{ name: StopSheetName; stop: Stop } | null>(null);
  const guardRef = useRef<DoubleTapGuardHandle>(null);

  const openSheet = useCallback((stop: Stop, name: StopSheetName) => setSheet({ name, stop }), []);
  const actions = useStopActions(guardRef, openSheet);
  const renderStop = useCallback(
    ({ item }: { item: Stop }) => <StopCard stop={item} today={today} actions={actions} />,
    [today, actions],
  );

  const matchingStops = useSearchResults(stops, searchText, getSearchTexts);
  const visibleStops = matchingStops.filter(
    ({ status }) => statusFilter === 'all' || status === statusFilter,
  );
  const isSearching = matchingStops !== stops;
  const firstPendingIndex = visibleStops.findIndex(({ status }) => status === 'pending');

  return (
    <>
      <Column gap="xs" style={styles.toolbar}>
        <RoundProgress counts={countStops(stops.map(({ status }) => status))} />
        <StopFilterBar
          searchText={searchText}
          statusFilter={statusFilter}
          onChangeSearchText={setSearchText}
          onChangeStatusFilter={setStatusFilter}
        />
      </Column>
      <Fill>
        <VirtualList
          // Remounting starts results at the top, and returns to the first pending stop afterwards.
          key={`${statusFilter}:${isSearching}`}
          initialScrollIndex={!isSearching && firstPendingIndex > 0 ? firstPendingIndex : undefined}
          data={visibleStops}
          keyExtractor={getStopKey}
          renderItem={renderStop}
          empty={
            <EmptyListMessage
              icon="search-outline"
              title={t('common.noResults')}
              message={t('routeRun.noMatchHint')}
            />
          }
          onRefresh={syncNow}
        />
        <DoubleTapGuard ref={guardRef} />
      </Fill>
      {sheet && (
        <StopSheet
          name={sheet.name}
          // The fallback keeps typed values on screen when a sync removes the stop.
          stop={stops.find((stop) => getStopKey(stop) === getStopKey(sheet.stop)) ?? sheet.stop}
          actions={actions}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
});
