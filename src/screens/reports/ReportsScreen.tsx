import { getMonth } from '@domain/dates';
import { formatRupees } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  MetricTile,
  MonthSwitch,
  QueryContent,
  Row,
  ScreenLayout,
  SegmentedControl,
} from '../../components';
import { usePermission, useToday } from '../../hooks';
import { useMonthReport, type MonthReport } from '../../hooks/queries/reports';
import { getMemberName } from '../shared/displayText';
import { ContainersCard, DuesCard, LedgerCard } from './BalanceCards';
import { BreakdownCard } from './BreakdownCard';
import { ProfitCards } from './ProfitCards';
import { SalesCards } from './SalesCards';

const VIEWS = ['sales', 'profit'] as const;

function ReportTiles({
  report,
  isCurrentMonth,
}: {
  report: MonthReport;
  isCurrentMonth: boolean;
}): ReactElement {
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
          label={t(isCurrentMonth ? 'reports.duesToday' : 'reports.closingDues')}
          value={formatRupees(dues.totalPaise)}
          onPress={isCurrentMonth ? () => navigation.navigate('Dues') : undefined}
        />
      </Row>
    </Column>
  );
}

function CollectionCards({
  collections,
}: {
  collections: MonthReport['collections'];
}): ReactElement | null {
  const { t } = useTranslation();
  if (collections.totalPaise === 0) return null;
  return (
    <>
      <BreakdownCard
        title={t('reports.collectionsByMode')}
        parts={collections.byMode.map(({ mode, amountPaise }) => ({
          label: t(`common.paymentModes.${mode}`),
          amountPaise,
        }))}
      />
      <BreakdownCard
        title={t('reports.collectionsByMember')}
        parts={collections.byMember.map((member) => ({
          label: `${getMemberName(member)} · ${t(`common.roles.${member.role}`)}`,
          amountPaise: member.amountPaise,
        }))}
      />
    </>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const canViewProfit = usePermission('manage_accounts');
  const [view, setView] = useState<(typeof VIEWS)[number]>('sales');
  const query = useMonthReport(month);
  const isCurrentMonth = month === currentMonth;

  return (
    <ScreenLayout title={t('reports.title')} onRefresh={() => query.refetch()}>
      <MonthSwitch month={month} onChange={setMonth} maxMonth={currentMonth} />
      {canViewProfit && (
        <SegmentedControl
          label={t('reports.title')}
          options={VIEWS.map((value) => ({ value, label: t(`reports.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <QueryContent query={query}>
        {(report) =>
          view === 'profit' && report.profit ? (
            <ProfitCards month={month} profit={report.profit} />
          ) : (
            <>
              <ReportTiles report={report} isCurrentMonth={isCurrentMonth} />
              <SalesCards sales={report.sales} />
              <CollectionCards collections={report.collections} />
              <LedgerCard ledger={report.ledger} isCurrentMonth={isCurrentMonth} />
              <DuesCard dues={report.dues} isCurrentMonth={isCurrentMonth} />
              <ContainersCard containers={report.containers} isCurrentMonth={isCurrentMonth} />
            </>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
