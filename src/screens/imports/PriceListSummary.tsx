import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ListRow, MetricTile, Row, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import type { ProductImport } from '../../hooks/queries/spreadsheets';

export function PriceListSummary({ summary }: { summary: ProductImport }): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();

  function describeChange(previousPricePaise: number | null): string {
    return previousPricePaise === null
      ? t('dataImport.newProduct')
      : t('dataImport.previousPrice', { amount: formatRupees(previousPricePaise) });
  }

  return (
    <>
      <Row>
        <MetricTile
          tone="primary"
          label={t('dataImport.newProducts')}
          value={formatNumber(summary.newProductCount)}
        />
        <MetricTile
          label={t('dataImport.priceChanges')}
          value={formatNumber(summary.priceChangeCount)}
        />
        <MetricTile
          label={t('dataImport.unchanged')}
          value={formatNumber(summary.unchangedCount)}
        />
      </Row>
      <CardContainer title={t('dataImport.pricesFromToday')}>
        {summary.sampleChanges.map((change, index) => (
          <ListRow
            key={index}
            title={change.name}
            subtitle={`${formatPackSize(change)} · ${describeChange(change.previousPricePaise)}`}
            trailing={
              <Typography variant="subheading">{formatRupees(change.pricePaise)}</Typography>
            }
          />
        ))}
      </CardContainer>
    </>
  );
}
