import type { Schedule } from '@domain/schedule';
import type { UseQueryResult } from '@tanstack/react-query';

import { getIssueDatesByProductId, listIssueSchedules } from '../../db/queries/schedules';
import { useLocalQuery } from '../useLocalQuery';

export function useIssueDates(): UseQueryResult<Record<string, string[]>> {
  return useLocalQuery(['issueDates'], getIssueDatesByProductId, {
    tables: ['subscriptions', 'subscriptionVersions', 'productIssues'],
  });
}

export function useIssueSchedules(productId: string): UseQueryResult<Schedule[]> {
  return useLocalQuery(['issueSchedules', productId], (reader) =>
    listIssueSchedules(reader, productId),
  );
}
