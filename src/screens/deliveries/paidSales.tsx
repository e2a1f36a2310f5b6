import type { Delivery } from '@domain/delivery';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';

import { InlineNotice } from '../../components';
import { usePermission, useTranslate } from '../../hooks';
import { useSalePayments, type SalePayment } from '../../hooks/queries/doorSales';

export function usePaidSaleTitle(): (payment: SalePayment) => string {
  const t = useTranslate();
  const showsAmounts = usePermission('view_billing');
  return (payment) => {
    if (payment === 'unknown') return t('deliveries.paidSale.unknownTitle');
    if (!showsAmounts) return t('deliveries.paidSale.title');
    return t('deliveries.paidSale.payment', {
      amount: formatRupees(payment.amountPaise),
      mode: t(`common.paymentModes.${payment.mode}`),
    });
  };
}

/** Warns that editing `lines` does not change the payments of their sales. */
export function PaidSaleNotices({ lines }: { lines: readonly Delivery[] }): ReactElement[] {
  const t = useTranslate();
  const getTitle = usePaidSaleTitle();
  const { data: payments = [] } = useSalePayments(lines);
  return payments.map((payment) => (
    <InlineNotice
      key={payment === 'unknown' ? payment : payment.id}
      tone="warning"
      title={getTitle(payment)}
      message={t('deliveries.paidSale.message')}
    />
  ));
}
