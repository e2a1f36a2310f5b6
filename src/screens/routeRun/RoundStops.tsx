import type { Shift } from '@domain/enums';
import { getCustomerSearchTexts } from '@domain/search/searchIndex';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  DoubleTapGuard,
  EmptyListMessage,
  Fill,
  ScreenFooter,
  Typography,
  type DoubleTapGuardHandle,
} from '../../components';
import { theme } from '../../constants/theme';
import { useSearchFilter, useTranslate } from '../../hooks';
import type { Round } from '../../hooks/queries/rounds';
import type { RoundStop } from '../../services/roundStops';
import { useStopUndo } from '../deliveries/useStopUndo';
import { SyncStatusIndicator } from '../syncIssues/SyncStatusIndicator';
import { RoundFooter } from './RoundFooter';
import { RoundProgress } from './RoundProgress';
import type { StopSheetName } from './stopActions';
import { StopFilterBar, type StatusFilter } from './StopFilterBar';
import { StopList } from './StopList';
import { StopSheet } from './StopSheet';
import { useSavingStops } from './useSavingStops';
import { useStopActions } from './useStopActions';

interface RoundStopsProps {
  round: Round<RoundStop>;
  routeName: string;
  date: string;
  shift?: Shift;
  assumesDelivered: boolean;
}

const getSearchTexts = (stop: RoundStop): (string | null)[] =>
  getCustomerSearchTexts(stop.customer);

/** Keeps the sync status in view, because the last marks may have been sent to Needs review. */
export function NoStopsMessage(messageProps: { title: string; message?: string }): ReactElement {
  return (
    <Fill style={styles.message}>
      <EmptyListMessage icon="bicycle-outline" {...messageProps} />
      <SyncStatusIndicator />
    </Fill>
  );
}

export function RoundStops({
  round: { stops, customers },
  routeName,
  date,
  shift,
  assumesDelivered,
}: RoundStopsProps): ReactElement {
  const t = useTranslate();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const [cursor, setCursor] = useState<{ stop: RoundStop }>();
  const [sheet, setSheet] = useState<{ name: StopSheetName; stop: RoundStop } | null>(null);
  const guardRef = useRef<DoubleTapGuardHandle>(null);

  const { isSaving, trackMark } = useSavingStops(stops);
  const openStop = useCallback((stop: RoundStop) => setCursor({ stop }), []);
  const openSheet = useCallback(
    (stop: RoundStop, name: StopSheetName) => setSheet({ name, stop }),
    [],
  );
  const { undoLatestMark: saveUndo, paidSaleSheet } = useStopUndo();
  const actions = useStopActions({ guardRef, openStop, openSheet, trackMark, saveUndo });
  const toggleSearch = useCallback(() => {
    setIsSearchOpen((isOpen) => !isOpen);
    setSearchText('');
    setStatusFilter('all');
  }, []);

  const matchingStops = useSearchFilter(stops, searchText, getSearchTexts);
  const isSearching = matchingStops !== stops;
  const listedStops = useMemo(
    () => matchingStops.filter(({ status }) => statusFilter === 'all' || status === statusFilter),
    [matchingStops, statusFilter],
  );
  const orderShift = shift ?? stops.find(({ lines }) => lines.length > 0)?.lines[0]?.shift;

  return (
    <>
      {stops.length === 0 ? (
        <NoStopsMessage title={t('routeRun.noStops')} message={t('routeRun.noStopsHint')} />
      ) : (
        <>
          <Column gap="xs" style={styles.toolbar}>
            {isSearchOpen && (
              <StopFilterBar
                searchText={searchText}
                statusFilter={statusFilter}
                onChangeSearchText={setSearchText}
                onChangeStatusFilter={setStatusFilter}
              />
            )}
            <RoundProgress stops={stops} routeName={routeName} date={date} shift={shift} />
          </Column>
          <Fill>
            <StopList
              // Remounting starts results at the top, and returns to the open stop afterwards.
              key={`${statusFilter}:${isSearching}`}
              stops={listedStops}
              cursor={cursor}
              isSearching={isSearching}
              isSaving={isSaving}
              actions={actions}
            />
            <DoubleTapGuard ref={guardRef} />
          </Fill>
        </>
      )}
      <ScreenFooter>
        {assumesDelivered && (
          <Typography variant="caption" color="textSecondary" align="center">
            {t('routeRun.assumedHint')}
          </Typography>
        )}
        <RoundFooter
          stops={matchingStops}
          customers={customers}
          date={date}
          shift={orderShift}
          isSearching={isSearching}
          isSearchOpen={isSearchOpen}
          onToggleSearch={toggleSearch}
        />
      </ScreenFooter>
      {paidSaleSheet}
      {sheet && (
        <StopSheet
          name={sheet.name}
          // The fallback keeps typed values on screen when a sync removes the stop.
          stop={stops.find(({ customer }) => customer.id === sheet.stop.customer.id) ?? sheet.stop}
          shift={orderShift}
          actions={actions}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: theme.spacing.md },
  message: { alignItems: 'center' },
});
