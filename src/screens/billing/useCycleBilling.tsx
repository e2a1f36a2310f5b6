import { groupBy } from '@domain/collections';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, useToast } from '../../components';
import { useFormatters, usePermission } from '../../hooks';
import {
  useDueCycles,
  useFinalizeDueCycles,
  useHasBillingCycles,
  useMarkRestOfCycles,
  type DueCycle,
  type MonthSummary,
} from '../../hooks/queries/invoices';
import { UnmarkedDatesSheet } from './MarkRestSheet';
import { DueCyclesSheet } from './DueCyclesSheet';

interface CycleBilling {
  cycleNotices: ReactElement;
  cycleSheet: ReactElement;
}

function countStopsByDate(cycles: readonly DueCycle[]): MonthSummary['unmarkedDates'] {
  const dates = cycles.flatMap((cycle) => cycle.unmarkedDates).sort();
  return Array.from(
    groupBy(dates, (date) => date),
    ([date, stops]) => ({ date, stopCount: stops.length }),
  );
}

function listBillableMonths(cycles: readonly DueCycle[]): string[] {
  const billableCycles = cycles.filter((cycle) => cycle.subtotalPaise !== null);
  return [...new Set(billableCycles.map((cycle) => cycle.month))];
}

/** The steps from a due cycle to its sent bill. Both results are empty while no cycle is due. */
export function useCycleBilling(selectMonth: (month: string) => void): CycleBilling {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const showToast = useToast();
  const canManageBilling = usePermission('manage_billing');
  const cycles = useDueCycles(useHasBillingCycles() && canManageBilling);
  const markRest = useMarkRestOfCycles();
  const finalize = useFinalizeDueCycles();
  const [openSheet, setOpenSheet] = useState<'list' | 'markRest' | null>(null);
  const [submittedMonths, setSubmittedMonths] = useState<string[]>([]);
  // Derived from the refetched list, so it also holds for a request whose response was lost.
  const billableMonths = listBillableMonths(cycles);
  const billedMonths = submittedMonths.filter((month) => !billableMonths.includes(month));
  const dueCustomerCount = new Set(cycles.map((cycle) => cycle.customerId)).size;
  if (openSheet && cycles.length === 0) setOpenSheet(null);

  async function finalizeCycles(): Promise<void> {
    const lastMonth = billableMonths.at(-1);
    if (lastMonth) selectMonth(lastMonth);
    setSubmittedMonths(billableMonths);
    const { finalizedCount: count } = await finalize(cycles);
    showToast(
      count > 0 ? t('billing.finalize.done', { count }) : t('billing.finalize.alreadyDone'),
    );
    setOpenSheet(null);
  }

  function openSendQueue(month: string): void {
    setSubmittedMonths(submittedMonths.filter((submittedMonth) => submittedMonth !== month));
    navigation.navigate('SendBills', { month });
  }

  const cycleNotices = (
    <>
      {dueCustomerCount > 0 && (
        <InlineNotice
          tone="primary"
          icon="calendar-outline"
          message={t('billing.cycles.due', { count: dueCustomerCount })}
          action={{ label: t('billing.cycles.open'), onPress: () => setOpenSheet('list') }}
        />
      )}
      {billedMonths.map((month) => (
        <InlineNotice
          key={month}
          tone="success"
          message={t('billing.cycles.readyToSend', { month: formatMonth(month) })}
          action={{ label: t('billing.send.title'), onPress: () => openSendQueue(month) }}
        />
      ))}
    </>
  );
  const cycleSheet = (
    <>
      {openSheet === 'list' && (
        <DueCyclesSheet
          cycles={cycles}
          onMarkRest={() => setOpenSheet('markRest')}
          onFinalize={finalizeCycles}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'markRest' && (
        <UnmarkedDatesSheet
          unmarkedDates={countStopsByDate(cycles)}
          requestFilter={{ customerIds: cycles.map((cycle) => cycle.customerId) }}
          onConfirm={() => markRest(cycles)}
          onClose={() => setOpenSheet('list')}
        />
      )}
    </>
  );
  return { cycleNotices, cycleSheet };
}
