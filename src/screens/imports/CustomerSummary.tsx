import type { Unit } from '@domain/enums';
import { formatRupees } from '@domain/money';
import { formatNumber, sumQuantities } from '@domain/quantities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  Column,
  InlineNotice,
  LabelValueRow,
  MetricTile,
  Row,
} from '../../components';
import { useFormatters } from '../../hooks';
import type { CustomerImport } from '../../hooks/queries/spreadsheets';

const LITRES_PER_UNIT: Partial<Record<Unit, number>> = { L: 1, ml: 0.001 };

function DailyQuantitiesCard({
  totals,
}: {
  totals: CustomerImport['dailyQuantities'];
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const litres = sumQuantities(
    totals.map(
      ({ product, quantity }) => quantity * product.packSize * (LITRES_PER_UNIT[product.unit] ?? 0),
    ),
  );
  return (
    <CardContainer title={t('dataImport.averageDay')}>
      {totals.map(({ product, quantity }, index) => (
        <LabelValueRow key={index} label={product.name} value={formatQuantity(quantity, product)} />
      ))}
      {litres > 0 && !totals.some(({ quantity }) => quantity === litres) && (
        <LabelValueRow
          label={t('dataImport.totalLitres')}
          value={formatQuantity(litres, { unit: 'L', packSize: 1 })}
          isEmphasized
        />
      )}
    </CardContainer>
  );
}

export function CustomerSummary({ summary }: { summary: CustomerImport }): ReactElement {
  const { t } = useTranslation();
  const { newRouteNames, newProductNames, advanceTotalPaise, depositTotalPaise, dailyQuantities } =
    summary;
  return (
    <>
      <Column>
        <Row gap="md">
          <MetricTile
            tone="primary"
            label={t('dataImport.newCustomers')}
            value={formatNumber(summary.customerCount)}
          />
          <MetricTile
            label={t('dataImport.subscriptions')}
            value={formatNumber(summary.subscriptionCount)}
          />
        </Row>
        <Row gap="md">
          <MetricTile
            label={t('dataImport.openingDues')}
            value={formatRupees(summary.openingBalanceTotalPaise + advanceTotalPaise)}
          />
          <MetricTile label={t('common.advance')} value={formatRupees(advanceTotalPaise)} />
        </Row>
        {depositTotalPaise > 0 && (
          <Row>
            <MetricTile label={t('dataImport.deposits')} value={formatRupees(depositTotalPaise)} />
          </Row>
        )}
      </Column>
      {dailyQuantities.length > 0 && <DailyQuantitiesCard totals={dailyQuantities} />}
      {newRouteNames.length > 0 && (
        <InlineNotice
          tone="primary"
          icon="bicycle-outline"
          title={t('dataImport.newRoutes')}
          message={newRouteNames.join(', ')}
        />
      )}
      {newProductNames.length > 0 && (
        <InlineNotice
          tone="primary"
          icon="pricetags-outline"
          title={t('dataImport.newProducts')}
          message={newProductNames.join(', ')}
        />
      )}
    </>
  );
}
