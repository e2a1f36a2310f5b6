import { getDayItemId, hasDayChange } from '@domain/dayItems';
import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  CardContainer,
  DoubleTapGuard,
  EmptyListMessage,
  Fill,
  QueryFallback,
  Row,
  ScalePressable,
  SectionTitle,
  Typography,
  VirtualList,
  type DoubleTapGuardHandle,
} from '../../components';
import { theme } from '../../constants/theme';
import { useSyncNow, useTranslate } from '../../hooks';
import {
  useChangedCustomerDays,
  useCustomerDaySearch,
  useCustomerIndex,
  type CustomerDay,
  type CustomerIndex,
} from '../../hooks/queries/customerDays';
import { usePendingRequests } from '../../hooks/queries/customerPage';
import { AcceptAllButton, RequestList } from '../customerPage/RequestList';
import { formatAddress } from '../shared/displayText';
import { CustomerDayCard, type DayChangeHandler } from './CustomerDayCard';
import { DayItemStatus, DayItemTitle, type DayItemProps } from './dayItemLabels';

interface DayListProps {
  date: string;
  /** Trimmed. */
  searchText: string;
  onChange: DayChangeHandler;
  onPause: (customerId: string) => void;
  onSearch: (searchText: string) => void;
}

interface SearchResultListProps extends Omit<DayListProps, 'onSearch'> {
  index: CustomerIndex;
}

function SearchResultList({
  date,
  index,
  searchText,
  onChange,
  onPause,
}: SearchResultListProps): ReactElement | null {
  const t = useTranslate();
  const { query, matchCount } = useCustomerDaySearch(date, index, searchText);
  const renderDay = useCallback(
    ({ item }: { item: CustomerDay }) => (
      <CustomerDayCard day={item} onChange={onChange} onPause={onPause} />
    ),
    [onChange, onPause],
  );
  if (!query.data) return query.error && <QueryFallback query={query} />;
  const omittedCount = query.isPlaceholderData ? 0 : matchCount - query.data.length;
  return (
    <VirtualList
      data={query.data}
      keyExtractor={({ customer }) => customer.id}
      keyboardDismissMode="on-drag"
      renderItem={renderDay}
      empty={
        matchCount === 0 ? (
          <EmptyListMessage icon="search-outline" title={t('common.noResults')} />
        ) : null
      }
      footer={
        omittedCount > 0 && (
          <Typography color="textSecondary" align="center">
            {t('tomorrow.moreMatches', { omittedCount })}
          </Typography>
        )
      }
    />
  );
}

interface ChangeRowProps extends DayItemProps {
  onEdit: () => void;
  onUndo: () => void;
}

function ChangeRow({ day, item, onEdit, onUndo }: ChangeRowProps): ReactElement {
  const t = useTranslate();
  const address = formatAddress(day.customer);
  return (
    <CardContainer role="group" aria-label={day.customer.name} style={styles.changeRow}>
      <ScalePressable onPress={onEdit} style={styles.changeText}>
        <Typography variant="subheading">{day.customer.name}</Typography>
        {address !== '' && (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {address}
          </Typography>
        )}
        <Row wrap style={styles.itemRow}>
          <DayItemTitle day={day} item={item} />
          <DayItemStatus item={item} />
        </Row>
      </ScalePressable>
      <Button size="compact" variant="ghost" label={t('common.undo')} onPress={onUndo} />
    </CardContainer>
  );
}

interface ChangeListProps extends Pick<DayListProps, 'onChange' | 'onSearch'> {
  days: readonly CustomerDay[];
}

function ChangeList({ days, onChange, onSearch }: ChangeListProps): ReactElement {
  const t = useTranslate();
  const syncNow = useSyncNow();
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  const requests = usePendingRequests();
  const rows = useMemo(
    () => days.flatMap((day) => day.items.filter(hasDayChange).map((item) => ({ day, item }))),
    [days],
  );
  const renderRow = useCallback(
    ({ item: row }: { item: DayItemProps }) => (
      <ChangeRow
        {...row}
        onEdit={() => onSearch(row.day.customer.name)}
        onUndo={() => {
          guardRef.current?.blockSecondTap();
          onChange(row.item, { kind: 'reset' });
        }}
      />
    ),
    [onChange, onSearch],
  );

  return (
    <Fill>
      <VirtualList
        data={rows}
        keyExtractor={({ item }) => `${item.customerId}:${getDayItemId(item)}`}
        keyboardDismissMode="on-drag"
        onRefresh={syncNow}
        header={
          <>
            {requests.length > 0 && (
              <>
                <SectionTitle
                  title={t('customerPage.requests.count', { count: requests.length })}
                />
                <AcceptAllButton requests={requests} />
                <RequestList requests={requests} />
              </>
            )}
            {rows.length > 0 && (
              <SectionTitle title={t('tomorrow.changeCount', { count: rows.length })} />
            )}
          </>
        }
        renderItem={renderRow}
        empty={
          <EmptyListMessage
            icon="moon-outline"
            title={t('tomorrow.emptyTitle')}
            message={t('tomorrow.emptyMessage')}
          />
        }
      />
      <DoubleTapGuard ref={guardRef} />
    </Fill>
  );
}

export const DayList = memo(function DayList(props: DayListProps): ReactElement | null {
  const { date, searchText, onChange, onSearch } = props;
  const isSearching = searchText !== '';
  const changeQuery = useChangedCustomerDays(isSearching ? null : date);
  // Every customer is read after the changes, which are shown first.
  const index = useCustomerIndex({ enabled: isSearching || changeQuery.data !== undefined });
  if (isSearching) return index ? <SearchResultList {...props} index={index} /> : null;
  if (!changeQuery.data) return <QueryFallback query={changeQuery} />;
  return <ChangeList days={changeQuery.data} onChange={onChange} onSearch={onSearch} />;
});

const styles = StyleSheet.create({
  changeRow: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  itemRow: { rowGap: 0 },
  changeText: { flex: 1, paddingVertical: theme.spacing.sm, paddingLeft: theme.spacing.md },
});
