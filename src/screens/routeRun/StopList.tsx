import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyListMessage, VirtualList } from '../../components';
import { theme } from '../../constants/theme';
import { useSyncNow, useToday, useTranslate } from '../../hooks';
import type { RoundStop } from '../../services/roundStops';
import { BuildingHeader } from './BuildingHeader';
import { buildRoundItems, findOpenStop, type RoundItem } from './roundItems';
import type { StopActions } from './stopActions';
import { StopCard } from './StopCard';

interface StopListProps {
  stops: readonly RoundStop[];
  /** The stop that the user last opened, as it was then. Each tap makes a new object. */
  cursor: { stop: RoundStop } | undefined;
  isSearching: boolean;
  isSaving: (stop: RoundStop) => boolean;
  actions: StopActions;
}

/** The height of two compact rows, which stay in view below the open stop. */
const LOOKAHEAD_HEIGHT = 2 * (theme.touchTargetSize + theme.spacing.xs);

function scrollItemIntoView(list: FlashListRef<RoundItem>, index: number): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const currentOffset = list.getAbsoluteLastScrollOffset();
  const minOffset = layout.y + layout.height + LOOKAHEAD_HEIGHT - list.getWindowSize().height;
  const offset = Math.min(layout.y, Math.max(currentOffset, minOffset));
  // Not animated: a tap on a moving list only stops it.
  if (offset !== currentOffset) list.scrollToOffset({ offset, animated: false });
}

/** FlashList estimates heights by type. Marked and pending rows are about equally tall. */
function getItemType(item: RoundItem): string {
  return item.type === 'stop' && item.isOpen ? 'open' : item.type;
}

export const StopList = memo(function StopList({
  stops,
  cursor,
  isSearching,
  isSaving,
  actions,
}: StopListProps): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const syncNow = useSyncNow();
  const listRef = useRef<FlashListRef<RoundItem>>(null);
  const [collapsedKeys, setCollapsedKeys] = useState<string[]>([]);

  const isPending = (stop: RoundStop): boolean => stop.status === 'pending' && !isSaving(stop);
  const openStop = findOpenStop(stops, cursor?.stop.customer.id, isPending);
  const items = buildRoundItems(stops, collapsedKeys, isPending, openStop);
  const openIndex = items.findIndex(({ key }) => key === openStop?.customer.id);
  // The item above the open stop is its building's header, or the stop that was marked last.
  const [initialIndex] = useState(isSearching || openIndex < 2 ? undefined : openIndex - 1);

  // Not `useEffectEvent`: inside `memo`, React 19.2 keeps the closure of the first render.
  const shownCursorRef = useRef(cursor);
  useEffect(() => {
    // Only a tap on a pending stop scrolls the list. An Undo or a sync does not.
    const isTap = cursor !== shownCursorRef.current && cursor?.stop.status === 'pending';
    shownCursorRef.current = cursor;
    if (isTap && openIndex >= 0 && listRef.current) scrollItemIntoView(listRef.current, openIndex);
  }, [cursor, openIndex]);

  const setCollapsed = useCallback((key: string, isCollapsed: boolean) => {
    setCollapsedKeys((keys) =>
      isCollapsed ? [...keys, key] : keys.filter((other) => other !== key),
    );
  }, []);

  const renderItem = useCallback(
    ({ item }: { item: RoundItem }): ReactElement =>
      item.type === 'building' ? (
        <BuildingHeader building={item} actions={actions} onChangeCollapsed={setCollapsed} />
      ) : (
        <StopCard
          stop={item.stop}
          today={today}
          hasHeader={item.hasHeader}
          isOpen={item.isOpen}
          isSaving={item.isSaving}
          actions={actions}
        />
      ),
    [actions, setCollapsed, today],
  );

  return (
    <VirtualList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={getItemType}
      renderItem={renderItem}
      initialScrollIndex={initialIndex}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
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
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.sm },
});
