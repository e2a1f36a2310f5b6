import type { Expense } from '@domain/expense';
import { SYNCED_TABLES } from '@domain/syncProtocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getSettlementRows, listMonthExpenses } from '../../db/queries/settlements';
import { buildSettlementDay, type SettlementDay } from '../../services/settlements/memberRounds';
import type { QueryState } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';
import { useRound } from './rounds';

export function useSettlementDay(date: string): QueryState<SettlementDay> {
  const today = useToday();
  const roundQuery = useRound({ date });
  const rowQuery = useLocalQuery(
    ['settlementRows', today],
    (reader) => getSettlementRows(reader, today),
    {
      tables: [...SYNCED_TABLES, 'syncState'],
    },
  );
  const rows = rowQuery.data;
  const stops = roundQuery.data?.stops;
  const data = useMemo(
    () => rows && stops && buildSettlementDay(rows, stops, date),
    [rows, stops, date],
  );
  const { error, isPaused, isFetching, refetch } = rows ? roundQuery : rowQuery;
  return { error, isPaused, isFetching, refetch, data };
}

export function useMonthExpenses(month: string): UseQueryResult<Expense[]> {
  return useLocalQuery(['expenses', month], (reader) => listMonthExpenses(reader, month), {
    tables: ['expenses'],
  });
}
