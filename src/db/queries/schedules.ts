import type { Customer } from '@domain/customer';
import type { Pause } from '@domain/pause';
import { buildSchedules, type Schedule } from '@domain/schedule';
import type { SyncedRow } from '@domain/syncProtocol';
import { createRowLookup } from '@domain/writes';

import type { SqlValue } from '../../lib/device';
import type { Reader } from '../database';
import { JSON_LIST, selectRows, selectTables, type Selection } from '../rows';

type ScheduleTable =
  'subscriptions' | 'subscriptionVersions' | 'pauses' | 'holidays' | 'productIssues';

/** A parenthesized subquery that gives customer ids, then the values of its unnumbered parameters. */
export type CustomerIdQuery = [sql: string, ...params: SqlValue[]];

/** The `selectTables` selections that `buildSelectedSchedules` needs for these customers. */
export function getScheduleSelections([idSql, ...params]: CustomerIdQuery): Record<
  ScheduleTable,
  Selection
> {
  const byCustomer = `WHERE customerId IN ${idSql}`;
  const bySubscription = `JOIN subscriptions ON subscriptions.id = subscriptionId ${byCustomer}`;
  return {
    subscriptions: [`${byCustomer} ORDER BY startDate`, ...params],
    subscriptionVersions: [bySubscription, ...params],
    pauses: [bySubscription, ...params],
    holidays: ['ORDER BY fromDate DESC'],
    productIssues: [],
  };
}

export function buildSelectedSchedules(
  customers: readonly Customer[],
  rows: { [Table in ScheduleTable]: SyncedRow<Table>[] },
): Schedule[] {
  const getCustomer = createRowLookup('customers', customers);
  return buildSchedules({
    ...rows,
    subscribers: rows.subscriptions.map((subscription) => ({
      subscription,
      customer: getCustomer(subscription.customerId),
    })),
    versions: rows.subscriptionVersions,
  });
}

/** Lists the schedules of `customers`, with those that have ended. */
export async function listCustomerSchedules(
  reader: Reader,
  customers: readonly Customer[],
): Promise<Schedule[]> {
  const selections = getScheduleSelections([
    JSON_LIST,
    JSON.stringify(customers.map(({ id }) => id)),
  ]);
  return buildSelectedSchedules(customers, await selectTables(reader, selections));
}

export function listSchedules(reader: Reader, customer: Customer): Promise<Schedule[]> {
  return listCustomerSchedules(reader, [customer]);
}

/** Each product that a subscription with the `issue` pattern names, at its start or in a version. */
const ISSUE_SUBSCRIBERS = `(
  WITH terms AS (
    SELECT id, productId, pattern FROM subscriptions
    UNION ALL SELECT subscriptionId, productId, pattern FROM subscriptionVersions)
  SELECT terms.productId, customerId FROM terms JOIN subscriptions USING (id)
  WHERE terms.productId IS NOT NULL AND id IN (SELECT id FROM terms WHERE pattern = 'issue'))`;

/** Has a key for each product that is subscribed by issue. Dates are latest first. */
export async function getIssueDatesByProductId(reader: Reader): Promise<Record<string, string[]>> {
  const rows = await reader.getAll<{ productId: string }>(
    `SELECT DISTINCT productId FROM ${ISSUE_SUBSCRIBERS}`,
  );
  const issues = await selectRows(reader, 'productIssues', 'ORDER BY deliveryDate DESC');
  return Object.fromEntries(
    rows.map(({ productId }) => [
      productId,
      issues.filter((issue) => issue.productId === productId).map((issue) => issue.deliveryDate),
    ]),
  );
}

/** Lists every schedule of the customers who subscribe to `productId` by issue. */
export async function listIssueSchedules(reader: Reader, productId: string): Promise<Schedule[]> {
  const clause = `WHERE id IN (SELECT customerId FROM ${ISSUE_SUBSCRIBERS} WHERE productId = ?)`;
  return listCustomerSchedules(reader, await selectRows(reader, 'customers', clause, [productId]));
}

export function listPauses(reader: Reader, subscriptionIds: readonly string[]): Promise<Pause[]> {
  return selectRows(reader, 'pauses', `WHERE subscriptionId IN ${JSON_LIST}`, [
    JSON.stringify(subscriptionIds),
  ]);
}
