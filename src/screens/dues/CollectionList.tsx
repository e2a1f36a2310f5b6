import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { VirtualList } from '../../components';
import { useSearchFilter, useSyncNow, useToday, useTranslate } from '../../hooks';
import { getDebtorSearchTexts, type CollectionStop } from '../../hooks/queries/dues';
import { CollectionCard, isStopVisited, type CollectionActions } from './CollectionCard';
import { DebtorSearchField, NoDebtorsMessage } from './debtorSearch';

const MIN_SEARCHABLE_STOP_COUNT = 8;

interface CollectionListProps {
  /** Shown above the search field. */
  summary: ReactNode;
  stops: readonly CollectionStop[];
  /** The customer of the visited stop that shows its payment buttons again. */
  reopenedId: string | null;
  actions: CollectionActions;
}

/** Holds the search text, so that a keystroke renders only the field and the stops that change. */
export function CollectionList({
  summary,
  stops,
  reopenedId,
  actions,
}: CollectionListProps): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const syncNow = useSyncNow();
  const [searchText, setSearchText] = useState('');
  const matchingStops = useSearchFilter<CollectionStop>(stops, searchText, getDebtorSearchTexts);
  const renderStop = useCallback(
    ({ item: stop }: { item: CollectionStop }) => (
      <CollectionCard
        stop={stop}
        isOpen={stop.customer.id === reopenedId || !isStopVisited(stop, today)}
        actions={actions}
      />
    ),
    [reopenedId, today, actions],
  );

  return (
    <VirtualList
      header={
        <>
          {summary}
          {(stops.length >= MIN_SEARCHABLE_STOP_COUNT || searchText !== '') && (
            <DebtorSearchField value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      data={matchingStops}
      keyExtractor={({ customer }) => customer.id}
      renderItem={renderStop}
      empty={
        <NoDebtorsMessage hasDebtors={stops.length > 0} title={t('dues.collect.emptyTitle')} />
      }
      onRefresh={syncNow}
    />
  );
}
