import { formatRupees } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, MetricTile, Row } from '../../components';
import type { MonthReport } from '../../hooks/queries/reports';

export function ReportTiles({ report }: { report: MonthReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sales, collections, dues } = report;
  return (
    <Column>
      <Row gap="md">
        <MetricTile
          icon="trending-up-outline"
          label={t('reports.sales')}
          value={formatRupees(sales.totalPaise)}
        />
        <MetricTile
          icon="wallet-outline"
          label={t('reports.collected')}
          value={formatRupees(collections.totalPaise)}
        />
      </Row>
      <Row gap="md">
        <MetricTile
          icon="receipt-outline"
          label={t('reports.unbilled')}
          value={formatRupees(sales.unbilledPaise)}
        />
        <MetricTile
          icon="hourglass-outline"
          tone={dues.totalPaise > 0 ? 'warning' : undefined}
          label={t('reports.duesToday')}
          value={formatRupees(dues.totalPaise)}
          onPress={() => navigation.navigate('Dues')}
        />
      </Row>
    </Column>
  );
}
