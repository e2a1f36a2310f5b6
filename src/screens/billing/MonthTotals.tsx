import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, MetricTile, Row } from '../../components';
import type { MonthSummary } from '../../hooks/queries/invoices';

export function MonthTotals({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      {summary.draftCount > 0 && (
        <Row>
          <MetricTile
            label={t('billing.totals.draftSubtotal')}
            value={formatRupees(summary.draftSubtotalPaise)}
          />
          <MetricTile
            label={t('billing.totals.draftCount')}
            value={formatNumber(summary.draftCount)}
          />
        </Row>
      )}
      {summary.finalCount > 0 && (
        <>
          <Row>
            <MetricTile
              label={t('billing.totals.billed')}
              value={formatRupees(summary.billedPaise)}
            />
            <MetricTile
              label={t('billing.totals.finalCount')}
              value={formatNumber(summary.finalCount)}
            />
          </Row>
          <Row>
            <MetricTile
              tone="success"
              label={t('billing.totals.collected')}
              value={formatRupees(summary.collectedPaise)}
              onPress={() => navigation.navigate('Payments')}
            />
            <MetricTile
              tone="warning"
              label={t('billing.totals.outstanding')}
              value={formatRupees(summary.outstandingPaise)}
              onPress={() => navigation.navigate('Dues')}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
