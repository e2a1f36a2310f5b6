import { addMonths, getMonth } from '@domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthSwitch, QueryContent, ScreenLayout } from '../../components';
import { theme } from '../../constants/theme';
import { usePermission, useToday } from '../../hooks';
import {
  useHasBillingCycles,
  useMonthSummary,
  type ChangedTotal,
  type MonthSummary,
} from '../../hooks/queries/invoices';
import { BillingMenu } from './BillingMenu';
import { ChangedTotalsNotice } from './ChangedTotalsNotice';
import { FinalizeSheet } from './FinalizeSheet';
import { MarkRestSheet } from './MarkRestSheet';
import { MonthInvoiceList } from './MonthInvoiceList';
import { MonthWarnings } from './MonthWarnings';
import { getNextStep, NextStepButtons } from './NextStepButtons';
import { RequestWarning } from './RequestWarning';
import { useCycleBilling } from './useCycleBilling';

interface BillingMonth {
  month: string;
  currentMonth: string;
  selectMonth: (month: string) => void;
}

function isMonthEmpty({
  finalCount,
  unbilledCustomerCount,
  unmarkedStopCount,
}: MonthSummary): boolean {
  return finalCount + unbilledCustomerCount + unmarkedStopCount === 0;
}

/** Starts on last month, which a vendor bills and collects now, or on this month in a new business. */
function useBillingMonth(): BillingMonth {
  const currentMonth = getMonth(useToday());
  const lastMonth = addMonths(currentMonth, -1);
  const [selectedMonth, selectMonth] = useState<string | null>(null);
  const { data: lastSummary } = useMonthSummary(
    { month: lastMonth },
    { enabled: selectedMonth === null },
  );
  const defaultMonth = lastSummary && isMonthEmpty(lastSummary) ? currentMonth : lastMonth;
  return { month: selectedMonth ?? defaultMonth, currentMonth, selectMonth };
}

export function BillingScreen(): ReactElement {
  const { t } = useTranslation();
  const canManageBilling = usePermission('manage_billing');
  const hasBillingCycles = useHasBillingCycles();
  const { month, currentMonth, selectMonth } = useBillingMonth();
  const summaryQuery = useMonthSummary({ month });
  const { cycleNotices, cycleSheet } = useCycleBilling(selectMonth);
  const [changedTotalsByMonth, setChangedTotalsByMonth] = useState<Record<string, ChangedTotal[]>>(
    {},
  );
  const [openSheet, setOpenSheet] = useState<'finalize' | 'markRest' | null>(null);
  const openMarkRestSheet = (): void => setOpenSheet('markRest');

  function renderFooter(summary: MonthSummary): ReactElement | null {
    const step = getNextStep(summary, canManageBilling, hasBillingCycles && month === currentMonth);
    return (
      step && (
        <NextStepButtons
          step={step}
          month={month}
          draftCount={summary.draftCount}
          onFinalize={() => setOpenSheet('finalize')}
        />
      )
    );
  }

  function renderMonth(summary: MonthSummary): ReactElement {
    const sheetProps = { selection: { month }, summary, onClose: (): void => setOpenSheet(null) };
    const notices = canManageBilling && (
      <>
        {cycleNotices}
        <ChangedTotalsNotice changedTotals={changedTotalsByMonth[month] ?? []} />
        <RequestWarning month={month} />
        <MonthWarnings summary={summary} onMarkRest={openMarkRestSheet} onOpenMonth={selectMonth} />
      </>
    );
    return (
      <>
        <MonthInvoiceList key={month} month={month} summary={summary} notices={notices} />
        {openSheet === 'markRest' && <MarkRestSheet {...sheetProps} />}
        {openSheet === 'finalize' && (
          <FinalizeSheet
            {...sheetProps}
            onMarkRest={openMarkRestSheet}
            onFinalized={(changedTotals) => setChangedTotalsByMonth({ [month]: changedTotals })}
          />
        )}
      </>
    );
  }

  return (
    <ScreenLayout
      title={t('billing.title')}
      actions={<BillingMenu month={month} summary={summaryQuery.data} />}
      footer={summaryQuery.data && renderFooter(summaryQuery.data)}
      isScrollable={false}
    >
      <View style={styles.monthSwitch}>
        <MonthSwitch month={month} maxMonth={currentMonth} onChange={selectMonth} />
      </View>
      <QueryContent query={summaryQuery}>{renderMonth}</QueryContent>
      {cycleSheet}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  monthSwitch: { paddingHorizontal: theme.spacing.lg },
});
