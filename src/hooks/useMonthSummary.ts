import type { UseQueryResult } from '@tanstack/react-query';

import { getMonthSummary, type MonthSummary } from '../api/invoices';
import type { ScreenQueryOptions } from './useFocusedQueryOptions';
import { useServerQuery } from './useServerQuery';

export function useMonthSummary(
  query: { month: string; customerId?: string },
  options?: ScreenQueryOptions,
): UseQueryResult<MonthSummary> {
  return useServerQuery(['monthSummary', query], (api) => getMonthSummary(api, query), options);
}
