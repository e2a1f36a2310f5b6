import { getMonth } from '@domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSwitch, QueryContent, ScreenLayout } from '../../components';
import { useToday } from '../../hooks';
import { useMonthReport } from '../../hooks/queries/reports';
import { ContainersCard, DuesCard, LedgerCard } from './BalanceCards';
import { CollectionCards } from './CollectionCards';
import { ReportTiles } from './ReportTiles';
import { SalesCards } from './SalesCards';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const query = useMonthReport(month);

  return (
    <ScreenLayout title={t('reports.title')} onRefresh={() => query.refetch()}>
      <MonthSwitch month={month} onChange={setMonth} maxMonth={currentMonth} />
      <QueryContent query={query}>
        {(report) => (
          <>
            <ReportTiles report={report} />
            <SalesCards sales={report.sales} />
            <CollectionCards collections={report.collections} />
            <LedgerCard ledger={report.ledger} isCurrentMonth={month === currentMonth} />
            <DuesCard dues={report.dues} />
            <ContainersCard containers={report.containers} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
