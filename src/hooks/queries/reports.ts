import type { UseQueryResult } from '@tanstack/react-query';

import type { ResponseBody } from '../../api/operations';
import { useServerQuery } from '../useServerQuery';

export type MonthReport = ResponseBody<'/reports/month'>;

export function useMonthReport(month: string): UseQueryResult<MonthReport> {
  return useServerQuery(['monthReport', month], (api) =>
    api.get('/reports/month', { query: { month } }),
  );
}
