import { addDays, getEarlierDate, getMonthEndDate, getMonthStartDate } from '@domain/dates';
import type { Delivery } from '@domain/rows';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listAllDeliveries } from '../../../api/deliveries';
import type { CustomerDetails } from '../../../db/queries/customers';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useToday } from '../../../hooks/useToday';
import { buildLinesByDate } from './deliveryCalendar';

interface MonthDeliveries {
  linesByDate: ReadonlyMap<string, Delivery[]>;
  /** Loads the dates that the phone no longer stores. */
  historyQuery: UseQueryResult<Delivery[]>;
}

export function useMonthDeliveries(
  { customer, schedules, deliveries }: CustomerDetails,
  month: string,
): MonthDeliveries {
  const today = useToday();
  const fromDate = getMonthStartDate(month);
  const toDate = getEarlierDate(
    getMonthEndDate(month),
    addDays(getEarliestRetainedDate(today), -1),
  );
  const historyQuery = useServerQuery(
    ['customerDeliveries', customer.id, fromDate, toDate],
    (api) => listAllDeliveries(api, { customerId: customer.id, fromDate, toDate }),
    { enabled: fromDate <= toDate },
  );
  const serverRows = historyQuery.data;
  const linesByDate = useMemo(
    () => buildLinesByDate({ month, today, schedules, localRows: deliveries, serverRows }),
    [month, today, schedules, deliveries, serverRows],
  );
  return { linesByDate, historyQuery };
}
