import { formatRupees } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountHero,
  Button,
  CardContainer,
  Column,
  Divider,
  EmptyListMessage,
  InlineNotice,
  LabelValueRow,
  ProgressBar,
  QueryContent,
  Typography,
} from '../../components';
import { useFormatters } from '../../hooks';
import { useProfitTrend, type Profit } from '../../hooks/queries/reports';
import { BarChart } from './BarChart';
import { BreakdownCard } from './BreakdownCard';

const INCOME_KEYS = ['salesPaise', 'chargesPaise'] as const;
const DEDUCTION_KEYS = [
  'costPaise',
  'wastedPaise',
  'shortPaise',
  'waivedPaise',
  'expensesPaise',
] as const;
const MONTHS_PER_AXIS_LABEL = 3;

function CalculationCard({ profit }: { profit: Profit }): ReactElement {
  const { t } = useTranslation();
  const lines = [
    ...INCOME_KEYS.map((key) => ({ key, amountPaise: profit[key] })),
    ...DEDUCTION_KEYS.map((key) => ({ key, amountPaise: -profit[key] })),
  ].filter(({ key, amountPaise }) => amountPaise !== 0 || key === 'salesPaise');
  return (
    <CardContainer title={t('reports.profit.calculation')}>
      {lines.map(({ key, amountPaise }) => (
        <LabelValueRow
          key={key}
          label={t(`reports.profit.lines.${key}`)}
          value={formatRupees(amountPaise)}
        />
      ))}
      <Divider />
      <LabelValueRow
        isEmphasized
        label={t('common.total')}
        value={formatRupees(profit.profitPaise)}
      />
    </CardContainer>
  );
}

function MarginCard({
  title,
  rows,
}: {
  title: string;
  rows: Profit['byRoute'];
}): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  const maxMarginPaise = Math.max(1, ...rows.map((row) => Math.abs(row.marginPaise)));
  return (
    <CardContainer title={title}>
      {rows.map(({ id, name, salesPaise, costPaise, marginPaise }) => {
        const label = name ?? t('common.noRoute');
        const tone = marginPaise < 0 ? 'danger' : undefined;
        return (
          <Column key={id} gap="xs">
            <LabelValueRow label={label} value={formatRupees(marginPaise)} tone={tone} />
            <ProgressBar label={label} value={Math.abs(marginPaise) / maxMarginPaise} tone={tone} />
            <Typography variant="caption" color="textSecondary">
              {t('reports.profit.marginDetails', {
                sales: formatRupees(salesPaise),
                cost: formatRupees(costPaise),
              })}
            </Typography>
          </Column>
        );
      })}
    </CardContainer>
  );
}

/** Has its own request, so that the month's figures do not wait for eleven other months. */
function TrendCard({ month, profitPaise }: { month: string; profitPaise: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const monthNames = t('common.shortMonths', { returnObjects: true });
  return (
    <CardContainer title={t('reports.profit.trend')}>
      <QueryContent query={useProfitTrend(month)}>
        {({ items }) => (
          <BarChart
            bars={items.map((item) => ({
              label: formatMonth(item.month),
              amountPaise: item.month === month ? profitPaise : item.profitPaise,
            }))}
            initialIndex={items.length - 1}
            axisLabels={items
              .filter((_, index) => index % MONTHS_PER_AXIS_LABEL === 0)
              .map((item) => ({
                text: monthNames[Number(item.month.slice('YYYY-'.length)) - 1] ?? '',
                barCount: MONTHS_PER_AXIS_LABEL,
              }))}
            summary={t('reports.profit.trendSummary')}
            previousLabel={t('reports.profit.previousBar')}
            nextLabel={t('reports.profit.nextBar')}
          />
        )}
      </QueryContent>
    </CardContainer>
  );
}

export function ProfitCards({ month, profit }: { month: string; profit: Profit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoss = profit.profitPaise < 0;
  const editCosts = {
    label: t('reports.profit.editCosts'),
    onPress: (): void => navigation.navigate('SupplyTerms'),
  };
  const uncostedNames = profit.uncostedProducts.map((product) => product.name).join(', ');
  const hasUncostedProducts = profit.uncostedProducts.length > 0;
  if (hasUncostedProducts && profit.byProduct.length === 0) {
    return (
      <EmptyListMessage
        icon="trending-up-outline"
        title={t('reports.profit.noCostsTitle')}
        message={uncostedNames}
        action={editCosts}
      />
    );
  }
  return (
    <>
      <AmountHero
        tone={isLoss ? 'danger' : 'success'}
        icon={isLoss ? 'trending-down-outline' : 'trending-up-outline'}
        label={t(isLoss ? 'reports.profit.loss' : 'reports.profit.title')}
        amountPaise={Math.abs(profit.profitPaise)}
        caption={profit.excludesTax ? t('reports.profit.excludesTax') : undefined}
      />
      {hasUncostedProducts && (
        <InlineNotice
          tone="warning"
          title={t('suppliers.costs.notCounted')}
          message={uncostedNames}
          action={editCosts}
        />
      )}
      <CalculationCard profit={profit} />
      <MarginCard title={t('reports.profit.byProduct')} rows={profit.byProduct} />
      <MarginCard title={t('reports.profit.byRoute')} rows={profit.byRoute} />
      {profit.expensesByCategory.length > 0 && (
        <BreakdownCard
          title={t('expenses.title')}
          parts={profit.expensesByCategory.map(({ category, amountPaise }) => ({
            label: t(`expenses.categories.${category}`),
            amountPaise,
          }))}
        />
      )}
      <TrendCard key={month} month={month} profitPaise={profit.profitPaise} />
      {!hasUncostedProducts && <Button variant="outline" {...editCosts} />}
    </>
  );
}
