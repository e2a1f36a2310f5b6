import { groupBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import type { CustomerRequest } from '@domain/customerRequest';
import type { Delivery } from '@domain/delivery';
import type { Holiday } from '@domain/holiday';
import type { Pause } from '@domain/pause';
import type { Payment } from '@domain/payment';
import type { Product } from '@domain/product';
import type { ProductIssue } from '@domain/productIssue';
import type { ReturnableTxn } from '@domain/returnableTxn';
import { getPositionOn } from '@domain/routeHistory';
import { filterSubscribedIssues } from '@domain/schedule';
import type { Subscription } from '@domain/subscription';
import type { SubscriptionVersion } from '@domain/subscriptionVersion';

import type { Reader } from '../database';
import { JSON_LIST, selectColumns, selectRows, selectTables } from '../rows';
import { listHolidays } from './masterData';

/** Omits `stockBalance`, which every mark changes and which would re-render every stop. */
const PRODUCT_SUMMARY_COLUMNS = [
  'id',
  'name',
  'category',
  'unit',
  'packSize',
  'quantityStep',
  'color',
  'returnableType',
  'exchangesContainers',
  'exchangesFromDate',
] as const;

export type ProductSummary = Pick<Product, (typeof PRODUCT_SUMMARY_COLUMNS)[number]>;

/** The rows of one customer's stop that a mark can change. */
export interface StopRows {
  customer: Customer;
  /** Counts the active customers from 1, without the gaps that `sequence` has. Null if inactive. */
  stopNumber: number | null;
  storedLines: Delivery[];
  payments: Payment[];
  returnableTxns: ReturnableTxn[];
  /** The requests for the date that nobody has answered. */
  requests: CustomerRequest[];
}

export interface RoundRows {
  products: ProductSummary[];
  /** One entry for each customer, in stop order, whether or not anything is due. */
  stopRows: StopRows[];
  /** The version of the change log at which the rows were read. */
  logVersion: number;
}

function groupByCustomerId<Row extends { customerId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupBy(rows, (row) => row.customerId);
}

/** Leaves `stopNumber` null. */
async function listStopRows(
  reader: Reader,
  date: string,
  customers: readonly Customer[],
): Promise<StopRows[]> {
  const clause = `WHERE date = ? AND customerId IN ${JSON_LIST}`;
  const params = [date, JSON.stringify(customers.map(({ id }) => id))];
  const rows = await selectTables(reader, {
    deliveries: [clause, ...params],
    payments: [clause, ...params],
    returnableTxns: [clause, ...params],
    customerRequests: [`WHERE status = 'pending' AND ? BETWEEN fromDate AND date`, date],
  });
  const lines = groupByCustomerId(rows.deliveries);
  const payments = groupByCustomerId(rows.payments);
  const txns = groupByCustomerId(rows.returnableTxns);
  const requests = groupByCustomerId(rows.customerRequests);
  return customers.map((customer) => ({
    customer,
    stopNumber: null,
    storedLines: lines.get(customer.id) ?? [],
    payments: payments.get(customer.id) ?? [],
    returnableTxns: txns.get(customer.id) ?? [],
    requests: requests.get(customer.id) ?? [],
  }));
}

function listUnchangedStops(
  { changeLog }: Reader,
  { stopRows, logVersion }: RoundRows,
): StopRows[] {
  return stopRows.filter(({ customer, storedLines, payments, returnableTxns, requests }) =>
    [customer, ...storedLines, ...payments, ...returnableTxns, ...requests].every(
      ({ id }) => !changeLog.hasChanged(id, logVersion),
    ),
  );
}

/** Lists the customers who were on the route on `date`, in the stop order of that date. */
async function listRouteStops(
  reader: Reader,
  date: string,
  routeId: string | null,
  previous?: RoundRows,
): Promise<StopRows[]> {
  const unchangedStops = previous ? listUnchangedStops(reader, previous) : [];
  const candidates = await selectRows(
    reader,
    'customers',
    `WHERE (routeId IS ? OR formerRoutes ->> '$[#-1].toDate' >= ?) AND id NOT IN ${JSON_LIST}`,
    [routeId, date, JSON.stringify(unchangedStops.map(({ customer }) => customer.id))],
  );
  return [...unchangedStops, ...(await listStopRows(reader, date, candidates))]
    .map((stop) => ({ stop, position: getPositionOn(stop.customer, date) }))
    .filter(({ position }) => position.routeId === routeId)
    .sort(
      (first, second) =>
        first.position.sequence - second.position.sequence ||
        (first.stop.customer.id < second.stop.customer.id ? -1 : 1),
    )
    .map(({ stop }) => stop);
}

/** A stop that keeps its number keeps its identity. */
function numberStops(stops: readonly StopRows[]): StopRows[] {
  let activeCount = 0;
  return stops.map((stop) => {
    if (stop.customer.active) activeCount += 1;
    const stopNumber = stop.customer.active ? activeCount : null;
    return stop.stopNumber === stopNumber ? stop : { ...stop, stopNumber };
  });
}

/**
 * A null `routeId` selects the customers without a route, and an undefined one selects all. With
 * `previous`, a result for the same `date` and `routeId`, a route reads only its changed stops.
 */
export async function getRoundRows(
  reader: Reader,
  date: string,
  routeId: string | null | undefined,
  previous?: RoundRows,
): Promise<RoundRows> {
  const stops =
    routeId === undefined
      ? await listStopRows(reader, date, await selectRows(reader, 'customers'))
      : await listRouteStops(reader, date, routeId, previous);
  return {
    products: await selectColumns(reader, 'products', PRODUCT_SUMMARY_COLUMNS, 'ORDER BY id'),
    stopRows: numberStops(stops),
    logVersion: reader.changeLog.getVersion(),
  };
}

export interface SubscriptionRows {
  subscription: Subscription;
  versions: SubscriptionVersion[];
  pauses: Pause[];
  issues: ProductIssue[];
}

export interface RoundSchedules {
  rowsByCustomerId: Record<string, SubscriptionRows[]>;
  holidays: Holiday[];
}

export const SCHEDULE_TABLES = [
  'subscriptions',
  'subscriptionVersions',
  'pauses',
  'holidays',
  'productIssues',
] as const;

/** Reads only `SCHEDULE_TABLES`, which no mark changes, so one cached result serves every round. */
export async function getRoundSchedules(reader: Reader): Promise<RoundSchedules> {
  const versions = groupBy(
    await selectRows(reader, 'subscriptionVersions'),
    (row) => row.subscriptionId,
  );
  const pauses = groupBy(await selectRows(reader, 'pauses'), (row) => row.subscriptionId);
  const issues = await selectRows(reader, 'productIssues');
  const subscriptionRows = (await selectRows(reader, 'subscriptions')).map((subscription) => {
    const history = { subscription, versions: versions.get(subscription.id) ?? [] };
    return {
      ...history,
      pauses: pauses.get(subscription.id) ?? [],
      issues: filterSubscribedIssues(history, issues),
    };
  });
  return {
    rowsByCustomerId: Object.fromEntries(
      groupBy(subscriptionRows, (rows) => rows.subscription.customerId),
    ),
    holidays: await listHolidays(reader),
  };
}
