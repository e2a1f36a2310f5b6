import type { UseQueryResult } from '@tanstack/react-query';

import {
  countUnbilledCustomers,
  getCollectionTotals,
  getSetupProgress,
  type CollectionTotals,
  type SetupProgress,
} from '../../db/queries/today';
import { useLocalQuery } from '../useLocalQuery';
import { useServerQuery } from '../useServerQuery';
import { useToday } from '../useToday';

export type { SetupProgress };

export function useSetupProgress(): UseQueryResult<SetupProgress> {
  return useLocalQuery(['setupProgress'], getSetupProgress);
}

export function useCollectionTotals(): UseQueryResult<CollectionTotals> {
  const today = useToday();
  return useLocalQuery(['collectionTotals', today], (reader) => getCollectionTotals(reader, today));
}

export function useUnbilledCustomerCount(month: string): UseQueryResult<number> {
  return useLocalQuery(
    ['unbilledCustomerCount', month],
    (reader) => countUnbilledCustomers(reader, month),
    { tables: ['customers'] },
  );
}

/** Oldest first. Empty while offline, when the last answer may name a day that is marked since. */
export function useUnmarkedDates(): string[] {
  const today = useToday();
  const { data, error } = useServerQuery(['unmarkedDates', today], (api) =>
    api.get('/deliveries/unmarked-dates'),
  );
  return data && !error ? data.dates : [];
}
