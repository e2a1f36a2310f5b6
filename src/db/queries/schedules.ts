import type { Customer } from '@domain/customer';
import type { Pause } from '@domain/pause';
import { buildSchedules, type Schedule } from '@domain/schedule';
import { createRowLookup } from '@domain/writes';

import type { Reader } from '../database';
import { JSON_LIST, selectRows, selectTables } from '../rows';
import { listHolidays } from './masterData';

/** Lists the schedules of `customers`, with those that have ended. */
export async function listCustomerSchedules(
  reader: Reader,
  customers: readonly Customer[],
): Promise<Schedule[]> {
  const idList = JSON.stringify(customers.map(({ id }) => id));
  const byCustomer = `WHERE customerId IN ${JSON_LIST}`;
  const bySubscription = `JOIN subscriptions ON subscriptions.id = subscriptionId ${byCustomer}`;
  const { subscriptions, subscriptionVersions, ...rows } = await selectTables(reader, {
    subscriptions: [`${byCustomer} ORDER BY startDate`, idList],
    subscriptionVersions: [bySubscription, idList],
    pauses: [bySubscription, idList],
    productIssues: [],
  });
  const getCustomer = createRowLookup('customers', customers);
  return buildSchedules({
    ...rows,
    subscribers: subscriptions.map((subscription) => ({
      subscription,
      customer: getCustomer(subscription.customerId),
    })),
    versions: subscriptionVersions,
    holidays: await listHolidays(reader),
  });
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
