import { applyEffect, type Effect, type StoredRow } from '@domain/changes';
import { groupBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { getEarlierDate, getMonthEndDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import {
  calculateUnbilledMonthlyPaise,
  getChargedQuantity,
  getCoveredQuantity,
  listSubscribedMonths,
  type MonthlyRateRows,
  type RatedSchedule,
} from '@domain/monthlyRates';
import { buildPriceIndex, type PriceIndex } from '@domain/prices';
import { affectsMonthlyAmounts, type UnbilledChange } from '@domain/unbilled';

import type { Reader } from '../db/database';
import type { RateRows } from '../db/queries/monthlyRates';
import { selectColumns, selectRowsByIds } from '../db/rows';

export interface RateIndex {
  prices: PriceIndex;
  schedulesByCustomerId: ReadonlyMap<string, readonly RatedSchedule[]>;
}

/** Indexes `rows` as `effects` leave them. */
export function buildRateIndex(rows: RateRows, effects: readonly Effect[] = []): RateIndex {
  function listRows<Table extends keyof RateRows>(table: Table): RateRows[Table] {
    const rowsById = new Map<string, StoredRow | null>(rows[table].map((row) => [row.id, row]));
    for (const effect of effects.filter((candidate) => candidate.table === table))
      rowsById.set(effect.id, applyEffect(rowsById.get(effect.id) ?? null, effect));
    return [...rowsById.values()].filter((row) => row !== null) as RateRows[Table];
  }

  const versionGroups = groupBy(listRows('subscriptionVersions'), (row) => row.subscriptionId);
  const pauseGroups = groupBy(listRows('pauses'), (row) => row.subscriptionId);
  const schedules = listRows('subscriptions').map((subscription) => ({
    subscription,
    versions: versionGroups.get(subscription.id) ?? [],
    pauses: pauseGroups.get(subscription.id) ?? [],
  }));
  return {
    prices: buildPriceIndex(listRows('priceVersions')),
    schedulesByCustomerId: groupBy(schedules, ({ subscription }) => subscription.customerId),
  };
}

/** The part of `line` that costs the daily price. A null `index` has no monthly rate. */
export function getLineChargedQuantity(
  index: RateIndex | null,
  line: Pick<Delivery, 'customerId' | 'subscriptionId' | 'date' | 'deliveredQty'>,
): number {
  if (!index) return line.deliveredQty;
  const schedule = index.schedulesByCustomerId
    .get(line.customerId)
    ?.find(({ subscription }) => subscription.id === line.subscriptionId);
  return getChargedQuantity(
    line.deliveredQty,
    getCoveredQuantity(schedule, index.prices, line.date),
  );
}

/** Sets the amount of each month that has, or had, an unbilled day at a monthly rate. */
export function listMonthlyChanges(
  { id, lockedThroughDates, unbilledMonths }: Customer,
  {
    prices,
    schedulesByCustomerId,
    productsById,
  }: RateIndex & Pick<MonthlyRateRows, 'productsById'>,
  today: string,
): UnbilledChange[] {
  const rows = { prices, productsById, schedules: schedulesByCustomerId.get(id) ?? [] };
  const storedMonths = unbilledMonths?.map(({ month }) => month) ?? [];
  const months = new Set([...storedMonths, ...listSubscribedMonths(rows.schedules, today)]);
  return [...months].flatMap((month) => {
    const monthlyPaise = calculateUnbilledMonthlyPaise(rows, month, { lockedThroughDates, today });
    if (monthlyPaise === null && !storedMonths.includes(month)) return [];
    return { date: getEarlierDate(getMonthEndDate(month), today), monthlyPaise };
  });
}

/** The customers whose subscriptions or prices `effects` change. A list price is everyone's. */
export async function listReratedCustomerIds(
  reader: Reader,
  effects: readonly Effect[],
): Promise<string[]> {
  const rows: StoredRow[] = [];
  for (const [table, group] of groupBy(
    effects.filter(affectsMonthlyAmounts),
    (effect) => effect.table,
  )) {
    rows.push(...group.flatMap((effect) => (effect.kind === 'put' ? effect.row : [])));
    rows.push(
      ...(await selectRowsByIds(
        reader,
        table,
        group.map(({ id }) => id),
      )),
    );
  }
  if (rows.some((row) => row.customerId === null))
    return (await selectColumns(reader, 'customers', ['id'])).map(({ id }) => id);

  const subscriptionIds = rows
    .map((row) => row.subscriptionId)
    .filter((id) => typeof id === 'string');
  if (subscriptionIds.length > 0)
    rows.push(...(await selectRowsByIds(reader, 'subscriptions', subscriptionIds)));
  return [...new Set(rows.map((row) => row.customerId).filter((id) => typeof id === 'string'))];
}
