import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ResponseBody } from '../../api/operations';
import { useApi } from '../useRuntime';
import { useServerQuery } from '../useServerQuery';

export type MonthReport = ResponseBody<'/reports/month'>;
export type Profit = NonNullable<MonthReport['profit']>;

export function useMonthReport(month: string): UseQueryResult<MonthReport> {
  return useServerQuery(['monthReport', month], (api) =>
    api.get('/reports/month', { query: { month } }),
  );
}

/** Loads whenever its screen gains focus. `useServerQuery` would read a year again after every pull. */
export function useProfitTrend(
  month: string,
): UseQueryResult<ResponseBody<'/reports/profit-trend'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['profitTrend', month],
    queryFn: () => api.get('/reports/profit-trend', { query: { month } }),
    enabled: useIsFocused(),
  });
}
