import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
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
  return (
    <FlashList
      tabIndex={0}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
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
