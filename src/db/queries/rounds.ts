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

import type { SqlValue } from '../../lib/device';
import { partitionStops } from '../changeLog';
import type { Reader } from '../database';
import { JSON_LIST, selectRows, selectTables } from '../rows';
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

/** A condition on `customers`, whose parameters are a route's id and a date. */
export const MAY_BE_ON_ROUTE = `(routeId IS ? OR formerRoutes ->> '$[#-1].toDate' >= ?)`;

function groupByCustomerId<Row extends { customerId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupBy(rows, (row) => row.customerId);
}

function toProductSummary(product: Product): ProductSummary {
  const entries = PRODUCT_SUMMARY_COLUMNS.map((name) => [name, product[name]]);
  return Object.fromEntries(entries) as ProductSummary;
}

/** Reads the stops of the customers that `customerCondition` selects. Leaves `stopNumber` null. */
async function selectStopRows(
  reader: Reader,
  date: string,
  customerCondition: string,
  params: SqlValue[],
): Promise<Omit<RoundRows, 'logVersion'>> {
  const clause = `WHERE date = ? AND customerId IN (SELECT id FROM customers WHERE ${customerCondition})`;
  const rows = await selectTables(reader, {
    customers: [`WHERE ${customerCondition}`, ...params],
    deliveries: [clause, date, ...params],
    payments: [clause, date, ...params],
    returnableTxns: [clause, date, ...params],
    customerRequests: [`WHERE status = 'pending' AND ? BETWEEN fromDate AND date`, date],
    products: ['ORDER BY id'],
  });
  const lines = groupByCustomerId(rows.deliveries);
  const payments = groupByCustomerId(rows.payments);
  const txns = groupByCustomerId(rows.returnableTxns);
  const requests = groupByCustomerId(rows.customerRequests);
  return {
    products: rows.products.map(toProductSummary),
    stopRows: rows.customers.map((customer) => ({
      customer,
      stopNumber: null,
      storedLines: lines.get(customer.id) ?? [],
      payments: payments.get(customer.id) ?? [],
      returnableTxns: txns.get(customer.id) ?? [],
      requests: requests.get(customer.id) ?? [],
    })),
  };
}

/** Selects the customers who were on the route on `date`, in the stop order of that date. */
async function selectRouteRows(
  reader: Reader,
  date: string,
  routeId: string | null,
  previous?: RoundRows,
): Promise<Omit<RoundRows, 'logVersion'>> {
  const { unchangedStops, changedIds } = partitionStops(reader.changeLog, previous, (stop) => [
    ...stop.storedLines,
    ...stop.payments,
    ...stop.returnableTxns,
    ...stop.requests,
  ]);
  const { products, stopRows: candidates } = await selectStopRows(
    reader,
    date,
    changedIds ? `${MAY_BE_ON_ROUTE} AND id IN ${JSON_LIST}` : MAY_BE_ON_ROUTE,
    changedIds ? [routeId, date, JSON.stringify(changedIds)] : [routeId, date],
  );
  const stopRows = [...unchangedStops, ...candidates]
    .map((stop) => ({ stop, position: getPositionOn(stop.customer, date) }))
    .filter(({ position }) => position.routeId === routeId)
    .sort(
      (first, second) =>
        first.position.sequence - second.position.sequence ||
        (first.stop.customer.id < second.stop.customer.id ? -1 : 1),
    )
    .map(({ stop }) => stop);
  return { products, stopRows };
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
  const { products, stopRows } =
    routeId === undefined
      ? await selectStopRows(reader, date, 'true', [])
      : await selectRouteRows(reader, date, routeId, previous);
  return { products, stopRows: numberStops(stopRows), logVersion: reader.changeLog.getVersion() };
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
