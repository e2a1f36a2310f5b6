import type { ComponentProps, ReactElement } from 'react';

import { EmptyListMessage, SearchField } from '../../components';
import { useTranslate } from '../../hooks';

export function DebtorSearchField(
  props: Omit<ComponentProps<typeof SearchField>, 'placeholder'>,
): ReactElement {
  const t = useTranslate();
  return <SearchField {...props} placeholder={t('billing.search')} />;
}

interface NoDebtorsMessageProps {
  /** True if the list is empty only because of the search text. */
  hasDebtors: boolean;
  /** Shown if nobody owes money. */
  title: string;
}

export function NoDebtorsMessage({ hasDebtors, title }: NoDebtorsMessageProps): ReactElement {
  const t = useTranslate();
  return hasDebtors ? (
    <EmptyListMessage icon="search-outline" title={t('common.noResults')} />
  ) : (
    <EmptyListMessage
      icon="checkmark-circle-outline"
      title={title}
      message={t('dues.emptyMessage')}
    />
  );
}
