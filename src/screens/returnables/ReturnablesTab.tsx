import { getHeldCountChange, type ReturnableTxn } from '@domain/returnableTxn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, ListRow, PagedList, Typography } from '../../components';
import { useFormatters, usePermission } from '../../hooks';
import { useReturnableTxns } from '../../hooks/queries/returnables';
import type { CustomerTabProps } from '../shared/CustomerDetailsLoader';
import { DepositCard } from './DepositCard';
import { HeldContainersCard, listContainerTypes } from './HeldContainersCard';

function ReturnableTxnRow({ txn }: { txn: ReturnableTxn }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const heldCountChange = getHeldCountChange(txn);
  const isIncrease = heldCountChange > 0;
  const movements = [
    { kind: 'issued', count: txn.issued },
    { kind: 'corrected', count: -txn.issued },
    { kind: 'returned', count: txn.returned },
    { kind: 'returnCorrected', count: -txn.returned },
    { kind: 'lost', count: txn.lost },
  ] as const;
  const title = movements
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) =>
      t(`returnables.movements.${kind}`, {
        containers: t(`common.containerCounts.${txn.type}`, { count }),
      }),
    )
    .join(', ');
  const arrowIcon = isIncrease ? 'arrow-up-outline' : 'arrow-down-outline';
  const decreaseTone = txn.lost > 0 ? 'danger' : 'success';

  return (
    <ListRow
      icon={heldCountChange === 0 ? 'swap-vertical-outline' : arrowIcon}
      tone={isIncrease ? 'info' : decreaseTone}
      title={title}
      subtitle={formatFullDate(txn.date)}
      trailing={
        <Typography variant="subheading">
          {isIncrease ? `+${heldCountChange}` : heldCountChange}
        </Typography>
      }
    />
  );
}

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
