import type { Customer } from '@domain/customer';
import type { Pause } from '@domain/pause';
import { buildSchedules, type Schedule } from '@domain/schedule';

import type { Reader } from '../database';
import { JSON_LIST, selectRows } from '../rows';
import { listHolidays } from './masterData';

/** Lists the schedules of `customer`, with those that have ended. */
export async function listSchedules(reader: Reader, customer: Customer): Promise<Schedule[]> {
  const params = [customer.id];
  const bySubscription =
    'JOIN subscriptions ON subscriptions.id = subscriptionId WHERE customerId = ?';
  const subscriptions = await selectRows(
    reader,
    'subscriptions',
    'WHERE customerId = ? ORDER BY startDate',
    params,
  );
  return buildSchedules({
    subscribers: subscriptions.map((subscription) => ({ subscription, customer })),
    versions: await selectRows(reader, 'subscriptionVersions', bySubscription, params),
    pauses: await selectRows(reader, 'pauses', bySubscription, params),
    holidays: await listHolidays(reader),
  });
}

export function listPauses(reader: Reader, subscriptionIds: readonly string[]): Promise<Pause[]> {
  return selectRows(reader, 'pauses', `WHERE subscriptionId IN ${JSON_LIST}`, [
    JSON.stringify(subscriptionIds),
  ]);
}
