import { indexById } from '@domain/collections';
import type { ReturnableTxn } from '@domain/rows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listReturnableTxns } from '../../api/returnables';
import { EmptyListMessage, QueryFallback, VirtualList } from '../../components';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { usePermission } from '../../hooks/useSession';
import { useSyncNow } from '../../hooks/useSync';
import type { CustomerTabProps } from '../customers/detail/customerTabs';
import { OlderHistoryNotice } from '../customers/detail/OlderHistoryNotice';
import { listContainerTypes } from './containerTypes';
import { DepositCard } from './DepositCard';
import { HeldContainersCard } from './HeldContainersCard';
import { ReturnableTxnRow } from './ReturnableTxnRow';

function compareNewestFirst(first: ReturnableTxn, second: ReturnableTxn): number {
  return second.date.localeCompare(first.date) || second.createdAt.localeCompare(first.createdAt);
}

export function ReturnablesTab({
  details: { customer, products, returnableTxns },
  header,
}: CustomerTabProps): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const canViewBilling = usePermission('view_billing');
  const {
    query,
    items: serverTxns,
    loadMore,
  } = usePagedServerQuery(['returnableTxns', customer.id], (api, cursor) =>
    listReturnableTxns(api, customer.id, cursor),
  );
  const types = listContainerTypes(products, customer);
  const txns = [...indexById([...serverTxns, ...returnableTxns]).values()].sort(compareNewestFirst);
  const emptyMessage = query.data ? (
    <EmptyListMessage
      icon="water-outline"
      title={t('returnables.noEntries')}
      message={t('returnables.emptyMessage')}
    />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <VirtualList
      header={
        <>
          {header}
          {types.length > 0 && <HeldContainersCard customer={customer} types={types} />}
          {canViewBilling && (
            <DepositCard customerId={customer.id} depositPaise={customer.depositPaise ?? 0} />
          )}
        </>
      }
      data={txns}
      keyExtractor={(txn) => txn.id}
      renderItem={({ item }) => <ReturnableTxnRow txn={item} />}
      onEndReached={loadMore}
      onRefresh={syncNow}
      empty={query.error ? null : emptyMessage}
      footer={query.error && <OlderHistoryNotice error={query.error} onRetry={query.refetch} />}
    />
  );
}
