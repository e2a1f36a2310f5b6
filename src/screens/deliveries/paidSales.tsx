import type { Delivery } from '@domain/delivery';
import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { usePermission } from '../../hooks';
import { useSalePayments } from '../../hooks/queries/doorSales';

export function usePaidSaleTitle(): (payment: Payment) => string {
  const { t } = useTranslation();
  const showsAmounts = usePermission('view_billing');
  return ({ amountPaise, mode }) =>
    showsAmounts
      ? t('deliveries.paidSale.payment', {
          amount: formatRupees(amountPaise),
          mode: t(`common.paymentModes.${mode}`),
        })
      : t('deliveries.paidSale.title');
}

/** Warns that editing `lines` does not change the payments of their sales. */
export function PaidSaleNotices({ lines }: { lines: readonly Delivery[] }): ReactElement[] {
  const { t } = useTranslation();
  const getTitle = usePaidSaleTitle();
  const { data: payments = [] } = useSalePayments(lines);
  return payments.map((payment) => (
    <InlineNotice
      key={payment.id}
      tone="warning"
      title={getTitle(payment)}
      message={t('deliveries.paidSale.message')}
    />
  ));
}
