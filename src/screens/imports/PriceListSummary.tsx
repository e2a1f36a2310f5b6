import { formatRupees } from '@domain/money';
import { listWeekdayOverrides } from '@domain/prices';
import { formatNumber } from '@domain/quantities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ListRow, MetricTile, Row, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import type { ProductImport } from '../../hooks/queries/spreadsheets';
import { formatMonthlyRate } from '../../i18n/customerMessages';

export function PriceListSummary({ summary }: { summary: ProductImport }): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize, formatWeekday } = useFormatters();

  function listWeekdayPrices(pricePaise: number, weekdayPricesPaise: number[] | null): string[] {
    return listWeekdayOverrides(pricePaise, weekdayPricesPaise).flatMap((amountPaise, weekday) =>
      amountPaise === null ? [] : `${formatWeekday(weekday)} ${formatRupees(amountPaise)}`,
    );
  }

  function listMonthlyRate(monthlyPricePaise?: number): string[] {
    return monthlyPricePaise === undefined ? [] : [formatMonthlyRate(t, monthlyPricePaise)];
  }

  function describeChange(change: ProductImport['sampleChanges'][number]): string {
    const { pricePaise, weekdayPricesPaise, previousPricePaise, previousWeekdayPricesPaise } =
      change;
    const history =
      previousPricePaise === null
        ? t('dataImport.newProduct')
        : t('dataImport.previousPrice', {
            amount: [
              formatRupees(previousPricePaise),
              ...listWeekdayPrices(previousPricePaise, previousWeekdayPricesPaise),
              ...listMonthlyRate(change.previousMonthlyPricePaise),
            ].join(', '),
          });
    return [
      formatPackSize(change),
      ...listWeekdayPrices(pricePaise, weekdayPricesPaise),
      ...listMonthlyRate(change.monthlyPricePaise),
      history,
    ].join(' · ');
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
            subtitle={describeChange(change)}
            trailing={
              <Typography variant="subheading">{formatRupees(change.pricePaise)}</Typography>
            }
          />
        ))}
      </CardContainer>
    </>
  );
}
