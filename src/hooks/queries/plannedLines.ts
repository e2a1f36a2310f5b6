import { useMemo } from 'react';

import { getPlannedRows } from '../../db/queries/plannedLines';
import { listProductLines, type ProductLine } from '../../services/plannedLines';
import type { QueryState } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import type { RoundScope } from './roundRows';
import { useRoundSources } from './rounds';

/** The lines of one date, for totals by product. Several times cheaper than `useRound`. */
export function usePlannedLines({ date, routeId }: RoundScope): QueryState<ProductLine[]> {
  const rowQuery = useLocalQuery(
    ['plannedRows', date, { routeId }],
    (reader) => getPlannedRows(reader, date, routeId),
    // No row is rendered, so comparing the rows with the previous ones would save nothing.
    { tables: ['customers', 'deliveries', 'products'], structuralSharing: false },
  );
  const { data: sources, ...status } = useRoundSources({ date, routeId }, rowQuery, rowQuery.data);
  const data = useMemo(() => sources && listProductLines(sources, date), [sources, date]);
  return { ...status, data };
}
