import { groupBy } from './collections.ts';
import type { Delivery } from './delivery.ts';
import { buildDeliveryLines } from './deliveryLines.ts';
import { getPlannedQuantity } from './marks.ts';
import type { Pause } from './pause.ts';
import { sumQuantities } from './quantities.ts';
import { isRunningOn, type Schedule } from './schedule.ts';
import { getTermsInForce } from './terms.ts';

export type DayItemKey = Pick<Delivery, 'customerId' | 'date' | 'productId' | 'shift'>;

export interface DayLine {
  /** The line as it would be without `startingPauses`. */
  line: Delivery;
  /** The pauses of the line's subscription that start on its date. */
  startingPauses: Pause[];
  quantity: number;
}

/** What one customer gets of one product in one shift, from subscriptions and one-off orders. */
export interface DayItem extends DayItemKey {
  /** The running subscriptions, whether or not they are due. */
  schedules: Schedule[];
  /** Subscription lines first, then orders. Empty if nothing is due. */
  lines: DayLine[];
  quantity: number;
  /** The quantity without one-day quantities, orders and pauses that start on `date`. */
  regularQty: number;
  isMarked: boolean;
}

/** One customer's schedules, and the stored lines of `date`. */
export interface DayRows extends Pick<DayItemKey, 'customerId' | 'date'> {
  schedules: readonly Schedule[];
  storedLines: readonly Delivery[];
}

/** Unique among the items of one customer and date. */
export function getDayItemId({
  productId,
  shift,
}: Pick<DayItemKey, 'productId' | 'shift'>): string {
  return `${productId}:${shift}`;
}

function buildDayLines({ schedules, storedLines, date }: DayRows): DayLine[] {
  const pauses = schedules.flatMap((schedule) => schedule.pauses);
  const regularSchedules = schedules.map((schedule) => ({
    ...schedule,
    pauses: schedule.pauses.filter(({ fromDate }) => fromDate !== date),
  }));
  return buildDeliveryLines(regularSchedules, storedLines, date).map((line) => {
    if (line.status !== 'pending') return { line, startingPauses: [], quantity: line.deliveredQty };
    const startingPauses = pauses.filter(
      ({ subscriptionId, fromDate }) => subscriptionId === line.subscriptionId && fromDate === date,
    );
    return {
      line,
      startingPauses,
      quantity: startingPauses.length > 0 ? 0 : getPlannedQuantity(line),
    };
  });
}

export function buildDayItems(rows: DayRows): DayItem[] {
  const { customerId, date } = rows;
  const runningSchedules = rows.schedules.filter((schedule) => isRunningOn(schedule, date));
  const dayLines = buildDayLines(rows);
  const schedulesByItemId = groupBy(runningSchedules, (schedule) =>
    getDayItemId(getTermsInForce(schedule, date)),
  );
  const linesByItemId = groupBy(dayLines, ({ line }) => getDayItemId(line));
  const keys = [
    ...runningSchedules.map((schedule) => getTermsInForce(schedule, date)),
    ...dayLines.map(({ line }) => line),
  ];

  return [...groupBy(keys, getDayItemId)].map(([itemId, [{ productId, shift }]]) => {
    const lines = linesByItemId.get(itemId) ?? [];
    return {
      customerId,
      date,
      productId,
      shift,
      schedules: schedulesByItemId.get(itemId) ?? [],
      lines,
      quantity: sumQuantities(lines.map(({ quantity }) => quantity)),
      regularQty: sumQuantities(lines.map(getRegularQuantity)),
      isMarked: lines.some(({ line }) => line.status !== 'pending'),
    };
  });
}

export function getRegularQuantity({ line }: DayLine): number {
  return line.subscriptionId === null ? 0 : line.expectedQty;
}

/** True if a pause that starts on the line's date also covers later dates. */
export function startsLongerPause({ line, startingPauses }: DayLine): boolean {
  return startingPauses.some(({ toDate }) => toDate !== line.date);
}

export function hasDayChange({ isMarked, lines }: DayItem): boolean {
  return !isMarked && lines.some((dayLine) => dayLine.quantity !== getRegularQuantity(dayLine));
}
