import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider } from '../../components';

/** Keeps the cards below a long list within reach. */
const COLLAPSED_ITEM_COUNT = 5;

interface CollapsedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

export function CollapsedList<Item>({ items, renderItem }: CollapsedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <>
      {visibleItems.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {visibleItems.length < items.length && (
        <Button
          variant="ghost"
          label={t('dataImport.showMore', { moreCount: items.length - visibleItems.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
