import type { UseQueryResult } from '@tanstack/react-query';

import {
  getCollectionTotals,
  getSetupProgress,
  type CollectionTotals,
  type SetupProgress,
} from '../../db/queries/today';
import { useLocalQuery } from '../useLocalQuery';
import { useMember } from '../useSession';
import { useToday } from '../useToday';

export type { SetupProgress };

export function useSetupProgress(): UseQueryResult<SetupProgress> {
  return useLocalQuery(['setupProgress'], getSetupProgress);
}

export function useCollectionTotals(): UseQueryResult<CollectionTotals> {
  const memberId = useMember().id;
  const today = useToday();
  return useLocalQuery(['collectionTotals', today], (reader) =>
    getCollectionTotals(reader, memberId, today),
  );
}
