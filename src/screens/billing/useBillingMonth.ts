import { addMonths, getMonth } from '@domain/dates';
import { useState } from 'react';

import { useToday } from '../../hooks';
import { useMonthSummary, type MonthSummary } from '../../hooks/queries/invoices';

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
export function useBillingMonth(): BillingMonth {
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
