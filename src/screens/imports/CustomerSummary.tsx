import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, InlineNotice, MetricTile, Row } from '../../components';
import type { CustomerImport } from '../../hooks/queries/spreadsheets';

export function CustomerSummary({ summary }: { summary: CustomerImport }): ReactElement {
  const { t } = useTranslation();
  const { newRouteNames, newProductNames } = summary;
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
            value={formatRupees(summary.openingBalanceTotalPaise)}
          />
          <MetricTile
            label={t('dataImport.deposits')}
            value={formatRupees(summary.depositTotalPaise)}
          />
        </Row>
      </Column>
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
