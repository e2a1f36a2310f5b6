import { getCustomerSearchTexts } from '@domain/search/searchIndex';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, DoubleTapGuard, Fill, type DoubleTapGuardHandle } from '../../components';
import { theme } from '../../constants/theme';
import { useSearchFilter } from '../../hooks';
import { countStops, type Stop } from '../../services/stops';
import { RoundProgress } from './RoundProgress';
import type { StopSheetName } from './stopActions';
import { StopCardList } from './StopCardList';
import { StopFilterBar, type StatusFilter } from './StopFilterBar';
import { StopSheet } from './StopSheet';
import { useStopActions } from './useStopActions';

const getSearchTexts = (stop: Stop): (string | null)[] => getCustomerSearchTexts(stop.customer);

export function RoundStops({ stops }: { stops: readonly Stop[] }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const [sheet, setSheet] = useState<{ name: StopSheetName; stop: Stop } | null>(null);
  const guardRef = useRef<DoubleTapGuardHandle>(null);

  const openSheet = useCallback((stop: Stop, name: StopSheetName) => setSheet({ name, stop }), []);
  const actions = useStopActions(guardRef, openSheet);

  const matchingStops = useSearchFilter(stops, searchText, getSearchTexts);
  const visibleStops = matchingStops.filter(
    ({ status }) => statusFilter === 'all' || status === statusFilter,
  );
  const isSearching = matchingStops !== stops;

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
        <StopCardList
          // Remounting starts results at the top, and returns to the first pending stop afterwards.
          key={`${statusFilter}:${isSearching}`}
          stops={visibleStops}
          isSearching={isSearching}
          actions={actions}
        />
        <DoubleTapGuard ref={guardRef} />
      </Fill>
      {sheet && (
        <StopSheet
          name={sheet.name}
          // The fallback keeps typed values on screen when a sync removes the stop.
          stop={stops.find(({ customer }) => customer.id === sheet.stop.customer.id) ?? sheet.stop}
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
