import type { ReactElement, ReactNode } from 'react';

import type { QueryState } from '../../hooks';
import { Button, type LabeledAction } from '../basics/Button';
import type { IconName } from '../basics/Icon';
import { QueryContent } from '../content/QueryContent';
import { ScreenLayout } from './ScreenLayout';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface ListScreenProps<Item> extends Omit<VirtualListProps<Item>, 'footer'> {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Its loading or error state replaces the list until its data arrives. */
  query: QueryState<unknown>;
  /** The button below the list. */
  addAction?: (LabeledAction & { icon?: IconName }) | false;
}

/** A screen that is one list. `children` holds its open sheets. */
export function ListScreen<Item extends { id: string }>({
  title,
  subtitle,
  actions,
  query,
  addAction,
  children,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      actions={actions}
      footer={addAction && <Button icon="add" {...addAction} />}
      isScrollable={false}
    >
      <QueryContent query={query}>
        {() => <VirtualList keyExtractor={(item) => item.id} {...listProps} />}
      </QueryContent>
      {children}
    </ScreenLayout>
  );
}
