import type { Customer } from '@domain/customer';
import type { Pause } from '@domain/pause';
import { buildSchedules, type Schedule } from '@domain/schedule';
import { createRowLookup } from '@domain/writes';

import type { Reader } from '../database';
import { JSON_LIST, selectRows } from '../rows';
import { listHolidays } from './masterData';

/** Lists the schedules of `customers`, with those that have ended. */
export async function listCustomerSchedules(
  reader: Reader,
  customers: readonly Customer[],
): Promise<Schedule[]> {
  const params = [JSON.stringify(customers.map(({ id }) => id))];
  const byCustomer = `WHERE customerId IN ${JSON_LIST}`;
  const bySubscription = `JOIN subscriptions ON subscriptions.id = subscriptionId ${byCustomer}`;
  const subscriptions = await selectRows(
    reader,
    'subscriptions',
    `${byCustomer} ORDER BY startDate`,
    params,
  );
  const getCustomer = createRowLookup('customers', customers);
  return buildSchedules({
    subscribers: subscriptions.map((subscription) => ({
      subscription,
      customer: getCustomer(subscription.customerId),
    })),
    versions: await selectRows(reader, 'subscriptionVersions', bySubscription, params),
    pauses: await selectRows(reader, 'pauses', bySubscription, params),
    holidays: await listHolidays(reader),
    productIssues: await selectRows(reader, 'productIssues'),
  });
}

export function listSchedules(reader: Reader, customer: Customer): Promise<Schedule[]> {
  return listCustomerSchedules(reader, [customer]);
}

export function listPauses(reader: Reader, subscriptionIds: readonly string[]): Promise<Pause[]> {
  return selectRows(reader, 'pauses', `WHERE subscriptionId IN ${JSON_LIST}`, [
    JSON.stringify(subscriptionIds),
  ]);
}
