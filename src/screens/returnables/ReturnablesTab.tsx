import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, PagedList } from '../../components';
import { usePermission } from '../../hooks';
import { useReturnableTxns } from '../../hooks/queries/returnables';
import type { CustomerTabProps } from '../shared/CustomerDetailsLoader';
import { DepositCard } from './DepositCard';
import { HeldContainersCard, listContainerTypes } from './HeldContainersCard';
import { ReturnableTxnRow } from './ReturnableTxnRow';

export function ReturnablesTab({ details, header }: CustomerTabProps): ReactElement {
  const { t } = useTranslation();
  const { customer, products } = details;
  const canViewBilling = usePermission('view_billing');
  const txns = useReturnableTxns(details);
  const types = listContainerTypes(products, customer);

  return (
    <PagedList
      hasLocalRows
      list={txns}
      header={
        <>
          {header}
          {types.length > 0 && <HeldContainersCard customer={customer} types={types} />}
          {canViewBilling && (
            <DepositCard customerId={customer.id} depositPaise={customer.depositPaise ?? 0} />
          )}
        </>
      }
      renderItem={({ item }) => <ReturnableTxnRow txn={item} />}
      empty={
        <EmptyListMessage
          icon="water-outline"
          title={t('returnables.noEntries')}
          message={t('returnables.emptyMessage')}
        />
      }
    />
  );
}
