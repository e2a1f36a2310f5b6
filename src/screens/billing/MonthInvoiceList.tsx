import { MAX_NAME_LENGTH } from '@domain/fields';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listInvoices, type MonthSummary } from '../../api/invoices';
import { EmptyListMessage, QueryContent, SearchField, VirtualList } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { useServerRefresh } from '../../hooks/useServerRefresh';
import { InvoiceCard } from './InvoiceCard';
import { MonthTotals } from './MonthTotals';
import { StaleDataNotice } from './StaleDataNotice';

interface MonthInvoiceListProps {
  month: string;
  summary: MonthSummary;
  notices: ReactNode;
}

function NoInvoicesMessage({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation();
  const count = summary.unbilledCustomerCount;
  return count > 0 ? (
    <EmptyListMessage
      icon="receipt-outline"
      title={t('billing.readyTitle', { count })}
      message={t('billing.readyMessage')}
    />
  ) : (
    <EmptyListMessage
      icon="receipt-outline"
      title={t('billing.nothingToBill')}
      message={t('billing.emptyMessage')}
    />
  );
}

export function MonthInvoiceList({ month, summary, notices }: MonthInvoiceListProps): ReactElement {
  const { t } = useTranslation();
  const refresh = useServerRefresh();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_NAME_LENGTH));
  const { query, items, loadMore } = usePagedServerQuery(
    ['monthInvoices', month, search],
    (api, cursor) => listInvoices(api, { month, search, cursor }),
    { keepsPreviousData: true },
  );
  const hasInvoices = summary.draftCount + summary.finalCount > 0;
  const emptyMessage = search ? (
    <EmptyListMessage icon="search-outline" title={t('common.noResults')} />
  ) : (
    <NoInvoicesMessage summary={summary} />
  );

  return (
    <VirtualList
      header={
        <>
          <StaleDataNotice query={query} />
          {notices}
          {hasInvoices && <MonthTotals summary={summary} />}
          {(hasInvoices || searchText !== '') && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('billing.search')}
            />
          )}
        </>
      }
      data={items}
      keyExtractor={(invoice) => invoice.id}
      renderItem={({ item }) => <InvoiceCard invoice={item} title={item.customerName} />}
      empty={<QueryContent query={query}>{() => emptyMessage}</QueryContent>}
      onEndReached={loadMore}
      onRefresh={refresh}
    />
  );
}
