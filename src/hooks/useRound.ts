import { groupBy, indexById } from '@domain/collections';
import type { Shift } from '@domain/enums';
import type { Customer } from '@domain/rows';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { getRoundRows, type StopRows, type SubscriptionRows } from '../db/queries/rounds';
import { buildStop, type Stop } from '../services/stops';
import { useLocalQuery } from './useLocalQuery';
import { useRoundSources, type CombinedQuery, type RoundScope } from './useRoundSources';

export interface Round {
  stops: Stop[];
  /** Every customer in the scope, including those with nothing due. */
  customers: Customer[];
}

/** The stops of one date. A date that the phone no longer stores is loaded from the server. */
export function useRound({
  date,
  routeId,
  shift,
}: RoundScope & { shift?: Shift }): CombinedQuery<Round> {
  const rowQuery = useLocalQuery(['roundRows', date, { routeId }], (reader) =>
    getRoundRows(reader, date, routeId),
  );
  const { data: sources, ...status } = useRoundSources({ date, routeId }, rowQuery);
  const products = sources?.rows.products;
  const holidays = sources?.schedules.holidays;
  const serverLines = sources?.serverLines;

  // A refetch keeps the identity of unchanged rows, so a mark recomputes and re-renders one stop.
  const getStop = useMemo(() => {
    const productsById = indexById(products ?? []);
    const linesByCustomerId = groupBy(serverLines ?? [], (line) => line.customerId);
    return weakMapMemoize((rows: StopRows, subscriptionRows: SubscriptionRows[] = []) =>
      buildStop(rows, subscriptionRows, {
        date,
        shift,
        productsById,
        holidays: holidays ?? [],
        serverLines: linesByCustomerId.get(rows.customer.id) ?? [],
      }),
    );
  }, [date, shift, products, holidays, serverLines]);

  const data = useMemo(() => {
    if (!sources) return undefined;
    const { stopRows } = sources.rows;
    const { rowsByCustomerId } = sources.schedules;
    return {
      stops: stopRows.flatMap((rows) => getStop(rows, rowsByCustomerId[rows.customer.id]) ?? []),
      customers: stopRows.map((rows) => rows.customer),
    };
  }, [sources, getStop]);

  return { ...status, data };
}
