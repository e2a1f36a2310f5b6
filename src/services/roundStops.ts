import type { CustomerRequest } from '@domain/customerRequest';
import type { DeliveryLineStatus } from '@domain/enums';

import type { ProductSummary, StopRows, SubscriptionRows } from '../db/queries/rounds';
import { listStopChanges, type ChangeScope, type StopChange } from './stopChanges';
import {
  attachProducts,
  buildCustomerSchedules,
  buildStop,
  countStops,
  type Stop,
  type StopCounts,
  type StopOptions,
} from './stops';

export interface ProductChange extends StopChange {
  product: ProductSummary;
}

/** A stop as Route Run lists it. One with `noDelivery` has no line, and counts in no total. */
export interface RoundStop
  extends Omit<Stop, 'status'>, Pick<StopRows, 'payments' | 'returnableTxns'> {
  status: DeliveryLineStatus | 'noDelivery';
  changes: ProductChange[];
  requests: (CustomerRequest & { product: ProductSummary | undefined })[];
}

/** Returns null when the customer has no line or request, and would not usually have a line. */
export function buildRoundStop(
  rows: StopRows,
  subscriptionRows: readonly SubscriptionRows[],
  options: StopOptions & ChangeScope,
): RoundStop | null {
  const { customer, stopNumber, payments, returnableTxns } = rows;
  const { date, holidays, productsById } = options;
  const stop = buildStop(rows, subscriptionRows, options);
  const lines = stop?.lines ?? [];
  const schedules = buildCustomerSchedules(customer, subscriptionRows, holidays);
  const changes = attachProducts(listStopChanges(schedules, lines, options), productsById);
  const requests = rows.requests
    .filter(({ shift }) => !shift || !options.shift || shift === options.shift)
    .map((request) => ({ ...request, product: productsById.get(request.productId ?? '') }));
  if (!stop && changes.length === 0 && requests.length === 0) return null;
  const status = stop?.status ?? 'noDelivery';
  return { customer, stopNumber, date, status, lines, changes, requests, payments, returnableTxns };
}

export function countRoundStops(stops: readonly RoundStop[]): StopCounts {
  return countStops(stops.flatMap(({ status }) => (status === 'noDelivery' ? [] : status)));
}
