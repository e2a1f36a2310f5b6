import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer } from '../../components';
import { useFormatters } from '../../hooks';
import type { MonthReport } from '../../hooks/queries/reports';
import { BarChart } from './BarChart';

const LABELED_DAYS = [1, 6, 11, 16, 21, 26];

export function DailySalesChart({ days }: { days: MonthReport['sales']['byDay'] }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const bestDay = days.reduce((best, day) => (day.amountPaise > best.amountPaise ? day : best));
  return (
    <CardContainer title={t('reports.salesByDay')}>
      <BarChart
        bars={days.map(({ date, amountPaise }) => ({
          label: formatWeekdayDate(date),
          amountPaise,
        }))}
        initialIndex={days.indexOf(bestDay)}
        axisLabels={LABELED_DAYS.map((dayNumber, index) => ({
          text: String(dayNumber),
          barCount: (LABELED_DAYS[index + 1] ?? days.length + 1) - dayNumber,
        }))}
        summary={t('reports.chartSummary', {
          date: formatWeekdayDate(bestDay.date),
          amount: formatRupees(bestDay.amountPaise),
        })}
        previousLabel={t('reports.previousDay')}
        nextLabel={t('reports.nextDay')}
      />
    </CardContainer>
  );
}
