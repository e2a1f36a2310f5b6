import { indexById } from '@domain/collections';
import { buildDeliveryLines } from '@domain/deliveryLines';
import { SHIFTS, type DeliveryLineStatus, type Shift } from '@domain/enums';
import type { Customer, Delivery, Holiday } from '@domain/rows';
import { buildSchedules, type Schedule } from '@domain/schedule';

import type { ProductSummary, StopRows, SubscriptionRows } from '../db/queries/rounds';

export interface StopLine extends Delivery {
  product: ProductSummary;
}

/** One customer's lines on one date. */
export interface Stop {
  customer: Customer;
  date: string;
  status: DeliveryLineStatus;
  lines: StopLine[];
}

export type StopCounts = Record<DeliveryLineStatus | 'total', number>;

interface StopOptions {
  date: string;
  shift: Shift | undefined;
  productsById: ReadonlyMap<string, ProductSummary>;
  holidays: readonly Holiday[];
  /** The server's rows, for a date that the phone no longer stores. */
  serverLines: readonly Delivery[];
}

export function getStopStatus(lines: readonly Pick<Delivery, 'status'>[]): DeliveryLineStatus {
  if (lines.some((line) => line.status === 'pending')) return 'pending';
  return lines.some((line) => line.status === 'delivered') ? 'delivered' : 'skipped';
}

export function countStops(statuses: readonly DeliveryLineStatus[]): StopCounts {
  const counts = { pending: 0, delivered: 0, skipped: 0, total: statuses.length };
  for (const status of statuses) counts[status] += 1;
  return counts;
}

export function hasBothShifts(lines: readonly Pick<Delivery, 'shift'>[]): boolean {
  return SHIFTS.every((shift) => lines.some((line) => line.shift === shift));
}

/** Omits a line whose product has not been pulled yet. */
export function attachProducts(
  lines: readonly Delivery[],
  productsById: ReadonlyMap<string, ProductSummary>,
): StopLine[] {
  return lines.flatMap((line) => {
    const product = productsById.get(line.productId);
    return product ? { ...line, product } : [];
  });
}

/** A stored row for a date that the phone does not retain is an unsynced edit, so it wins. */
export function mergeServerLines<Line extends { id: string }>(
  serverLines: readonly Line[],
  storedLines: readonly Line[],
): Line[] {
  return [...indexById([...serverLines, ...storedLines]).values()];
}

export function buildCustomerSchedules(
  { routeId, routeJoinedDate }: Pick<Customer, 'routeId' | 'routeJoinedDate'>,
  subscriptionRows: readonly SubscriptionRows[],
  holidays: readonly Holiday[],
): Schedule[] {
  return subscriptionRows.flatMap(({ subscription, versions, pauses }) =>
    buildSchedules({
      subscriptions: [{ ...subscription, routeId, routeJoinedDate }],
      versions,
      pauses,
      holidays,
    }),
  );
}

/** Returns null when the customer has no line on `date` in `shift`. */
export function buildStop(
  { customer, storedLines }: StopRows,
  subscriptionRows: readonly SubscriptionRows[],
  { date, shift, productsById, holidays, serverLines }: StopOptions,
): Stop | null {
  const schedules = buildCustomerSchedules(customer, subscriptionRows, holidays);
  const knownLines = mergeServerLines(serverLines, storedLines);
  const shiftLines = buildDeliveryLines(schedules, knownLines, date).filter(
    (line) => shift === undefined || line.shift === shift,
  );
  const lines = attachProducts(shiftLines, productsById);
  return lines.length > 0 ? { customer, date, status: getStopStatus(lines), lines } : null;
}
