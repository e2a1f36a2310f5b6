import type { UseQueryResult } from '@tanstack/react-query';

import type { ResponseBody } from '../../api/operations';
import { useServerQuery } from '../useServerQuery';

export type MonthReport = ResponseBody<'/reports/month'>;
export type Profit = NonNullable<MonthReport['profit']>;

export function useMonthReport(month: string): UseQueryResult<MonthReport> {
  return useServerQuery(['monthReport', month], (api) =>
    api.get('/reports/month', { query: { month } }),
  );
}

export function useProfitTrend(
  month: string,
): UseQueryResult<ResponseBody<'/reports/profit-trend'>> {
  return useServerQuery(['profitTrend', month], (api) =>
    api.get('/reports/profit-trend', { query: { month } }),
  );
}
