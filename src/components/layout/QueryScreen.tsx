import type { ReactElement } from 'react';

import type { QueryState } from '../../hooks';
import { QueryFallback } from '../content/QueryContent';
import { ScreenLayout } from './ScreenLayout';

interface QueryScreenProps<Data> {
  /** Shown until the data arrives. */
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactElement;
}

/** Like QueryContent, for `children` that render their own ScreenLayout or FormScreen. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScreenLayout title={title}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
