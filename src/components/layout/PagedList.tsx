import type { ReactElement } from 'react';

import { useServerRefresh, type PagedItems } from '../../hooks';
import { OlderHistoryNotice } from '../content/ErrorNotice';
import { QueryContent } from '../content/QueryContent';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface PagedListProps<Item> extends Omit<VirtualListProps<Item>, 'data'> {
  list: PagedItems<Item>;
  /** The phone's rows stay listed when the server fails, above a notice that says so. */
  hasLocalRows?: boolean;
}

/** Loads further pages on scrolling. `empty` is shown once the first page has loaded. */
export function PagedList<Item extends { id: string }>({
  list: { query, items, loadMore },
  hasLocalRows = false,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refresh = useServerRefresh();
  const isPartial = hasLocalRows && query.error !== null;
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.id}
      empty={isPartial ? null : <QueryContent query={query}>{() => empty}</QueryContent>}
      footer={isPartial && <OlderHistoryNotice error={query.error} onRetry={refresh} />}
      onEndReached={loadMore}
      onRefresh={refresh}
      {...listProps}
    />
  );
}
