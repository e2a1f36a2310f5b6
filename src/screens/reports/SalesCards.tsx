import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, Divider, EmptyListMessage, LabelValueRow } from '../../components';
import { useFormatters } from '../../hooks';
import type { MonthReport } from '../../hooks/queries/reports';
import { BreakdownCard } from './BreakdownCard';
import { DailySalesChart } from './DailySalesChart';

interface SalesProps {
  sales: MonthReport['sales'];
}

/** Reconciles the month's sales with its bills. */
function BillingCard({ sales }: SalesProps): ReactElement {
  const { t } = useTranslation();
  const { totalPaise, deliveryChargePaise, billedPaise, correctionPaise, unbilledPaise } = sales;
  return (
    <CardContainer title={t('reports.salesAndBills')}>
      {deliveryChargePaise !== 0 && (
        <>
          <LabelValueRow label={t('reports.sales')} value={formatRupees(totalPaise)} />
          <LabelValueRow
            label={t('reports.deliveryCharges')}
            value={formatRupees(deliveryChargePaise)}
          />
        </>
      )}
      <LabelValueRow
        isEmphasized
        label={t('common.total')}
        value={formatRupees(totalPaise + deliveryChargePaise)}
      />
      <Divider />
      <LabelValueRow label={t('reports.billed')} value={formatRupees(billedPaise)} />
      {correctionPaise !== 0 && (
        <LabelValueRow label={t('reports.corrections')} value={formatRupees(correctionPaise)} />
      )}
      <LabelValueRow label={t('reports.unbilled')} value={formatRupees(unbilledPaise)} />
    </CardContainer>
  );
}

export function SalesCards({ sales }: SalesProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();

  if (sales.byProduct.length === 0) {
    return (
      <EmptyListMessage
        icon="bar-chart-outline"
        title={t('reports.noSalesTitle')}
        message={t('reports.noSalesMessage')}
      />
    );
  }
  return (
    <>
      <DailySalesChart days={sales.byDay} />
      <BreakdownCard
        title={t('reports.salesByProduct')}
        parts={sales.byProduct.map((product) => ({
          label: `${product.name} · ${formatQuantity(product.quantity, product)}`,
          amountPaise: product.amountPaise,
        }))}
      />
      <BreakdownCard
        title={t('reports.salesByRoute')}
        parts={sales.byRoute.map(({ name, amountPaise }) => ({
          label: name ?? t('common.noRoute'),
          amountPaise,
        }))}
      />
      <BillingCard sales={sales} />
    </>
  );
}
