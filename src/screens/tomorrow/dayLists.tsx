import { getDayItemId, hasDayChange } from '@domain/dayItems';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useSyncNow } from '../../hooks';
import {
  useChangedCustomerDays,
  useCustomerDaySearch,
  type CustomerDaySearch,
} from '../../hooks/queries/customerDays';
import { usePendingRequests } from '../../hooks/queries/customerPage';
import { AcceptAllButton, RequestList } from '../customerPage/RequestList';
import { formatAddress } from '../shared/displayText';
import { CustomerDayCard, type DayChangeHandler } from './CustomerDayCard';
import { DayItemStatus, DayItemTitle, type DayItemProps } from './dayItemLabels';

interface SearchResultListProps extends CustomerDaySearch {
  onChange: DayChangeHandler;
  onPause: (customerId: string) => void;
}

function SearchResultList({ query, matchCount, ...handlers }: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  if (!query.data) return <QueryFallback query={query} />;
  const omittedCount = query.isPlaceholderData ? 0 : (matchCount ?? 0) - query.data.length;
  return (
    <VirtualList
      data={query.data}
      keyExtractor={({ customer }) => customer.id}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <CustomerDayCard day={item} {...handlers} />}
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
  const { t } = useTranslation();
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

interface ChangeListProps {
  date: string;
  onChange: DayChangeHandler;
  onSearch: (searchText: string) => void;
}

function ChangeList({ date, onChange, onSearch }: ChangeListProps): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  const query = useChangedCustomerDays(date);
  const requests = usePendingRequests();
  if (!query.data) return <QueryFallback query={query} />;
  const rows = query.data.flatMap((day) =>
    day.items.filter(hasDayChange).map((item) => ({ day, item })),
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
              <SectionTitle title={t('customerPage.requests.count', { count: requests.length })} />
            )}
            <AcceptAllButton requests={requests} />
            <RequestList requests={requests} />
            {rows.length > 0 && (
              <SectionTitle title={t('tomorrow.changeCount', { count: rows.length })} />
            )}
          </>
        }
        renderItem={({ item: row }) => (
          <ChangeRow
            {...row}
            onEdit={() => onSearch(row.day.customer.name)}
            onUndo={() => {
              guardRef.current?.blockSecondTap();
              onChange(row.item, { kind: 'reset' });
            }}
          />
        )}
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

interface DayListProps extends ChangeListProps, Pick<SearchResultListProps, 'onPause'> {
  searchText: string;
}

/** Separate from the screen, so that the steps of a search do not re-render the header. */
export function DayList({ searchText, onPause, ...props }: DayListProps): ReactElement {
  const search = useCustomerDaySearch(props.date, searchText);
  if (searchText.trim() === '') return <ChangeList {...props} />;
  return <SearchResultList {...search} onChange={props.onChange} onPause={onPause} />;
}

const styles = StyleSheet.create({
  changeRow: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  itemRow: { rowGap: 0 },
  changeText: { flex: 1, paddingVertical: theme.spacing.sm, paddingLeft: theme.spacing.md },
});
