import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { useRefreshControl } from '../../hooks';
import { Column } from '../basics/Flex';

export interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList anchors the first visible row by default, which hides rows that a filter adds above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;
const OFFSCREEN_ROW_DELAY_MS = 200;

/**
 * FlashList mounts every row within `drawDistance` before its first paint. This keeps the distance
 * at 0 until the layout stops changing, which takes several passes with an `initialScrollIndex`.
 */
function useDelayedDrawDistance(): { drawDistance: number; onCommitLayoutEffect?: () => void } {
  const [isSettled, setIsSettled] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function restartTimer(): void {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setIsSettled(true), OFFSCREEN_ROW_DELAY_MS);
  }

  return isSettled
    ? { drawDistance: DRAW_DISTANCE }
    : { drawDistance: 0, onCommitLayoutEffect: restartTimer };
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function VirtualList<Item>({
  header,
  footer,
  empty,
  onRefresh,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  // The rows above `initialScrollIndex` have estimated heights, and would move it when measured.
  const isAnchored = listProps.initialScrollIndex !== undefined;
  return (
    <FlashList
      tabIndex={0}
      {...useDelayedDrawDistance()}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={isAnchored ? undefined : NO_SCROLL_ANCHORING}
      refreshControl={useRefreshControl(onRefresh)}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={
        footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null
      }
      ListEmptyComponent={empty}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
  header: { paddingBottom: theme.spacing.md },
  footer: { paddingTop: theme.spacing.md },
  separator: { height: theme.spacing.sm },
});
