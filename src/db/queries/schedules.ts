import { indexById } from '@domain/collections';
import type { Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import type { Pause } from '@domain/pause';
import { buildSchedules, type Schedule } from '@domain/schedule';
import type { Subscription } from '@domain/subscription';

import type { SqlValue } from '../../lib/device';
import type { Reader } from '../database';
import { JSON_LIST, selectRows } from '../rows';
import { listHolidays } from './masterData';

/** One customer, one route (null for customers without a route), or with neither, everyone. */
export interface CustomerScope {
  customerId?: string;
  routeId?: string | null;
}

function getScopeFilter({ customerId, routeId }: CustomerScope): {
  where: string;
  params: SqlValue[];
} {
  if (customerId !== undefined) return { where: 'WHERE customers.id = ?', params: [customerId] };
  if (routeId !== undefined) return { where: 'WHERE customers.routeId IS ?', params: [routeId] };
  return { where: 'WHERE true', params: [] };
}

export async function listSchedules(
  reader: Reader,
  scope: CustomerScope = {},
): Promise<Schedule[]> {
  const { where, params } = getScopeFilter(scope);
  const byCustomer = `JOIN customers ON customers.id = customerId ${where}`;
  const bySubscription = `JOIN subscriptions ON subscriptions.id = subscriptionId ${byCustomer}`;
  const customers = await reader.getAll<Pick<Customer, 'id' | 'routeId' | 'routeJoinedDate'>>(
    `SELECT id, routeId, routeJoinedDate FROM customers ${where}`,
    params,
  );
  const customersById = indexById(customers);
  const subscriptions = await selectRows(reader, 'subscriptions', byCustomer, params);
  return buildSchedules({
    subscriptions: subscriptions.map((subscription) => {
      const { routeId = null, routeJoinedDate = null } =
        customersById.get(subscription.customerId) ?? {};
      return { ...subscription, routeId, routeJoinedDate };
    }),
    versions: await selectRows(reader, 'subscriptionVersions', bySubscription, params),
    pauses: await selectRows(reader, 'pauses', bySubscription, params),
    holidays: await listHolidays(reader),
  });
}

/** Returns the stored rows only. `buildDeliveryLines` adds the pending lines of the schedule. */
export function listStoredDeliveries(
  reader: Reader,
  date: string,
  scope: CustomerScope = {},
): Promise<Delivery[]> {
  const { where, params } = getScopeFilter(scope);
  const clause = `WHERE customerId IN (SELECT id FROM customers ${where}) AND date = ?`;
  return selectRows(reader, 'deliveries', clause, [...params, date]);
}

export type ParentColumn = 'customerId' | 'productId';

export function listSubscriptionsBy(
  reader: Reader,
  column: ParentColumn,
  id: string,
): Promise<Subscription[]> {
  return selectRows(reader, 'subscriptions', `WHERE ${column} = ?`, [id]);
}

export function listPendingOrdersBy(
  reader: Reader,
  column: ParentColumn,
  id: string,
  fromDate: string,
): Promise<Delivery[]> {
  const clause = `WHERE ${column} = ? AND date >= ? AND subscriptionId IS NULL AND status = 'pending'`;
  return selectRows(reader, 'deliveries', clause, [id, fromDate]);
}

export function listPauses(reader: Reader, subscriptionIds: readonly string[]): Promise<Pause[]> {
  return selectRows(reader, 'pauses', `WHERE subscriptionId IN ${JSON_LIST}`, [
    JSON.stringify(subscriptionIds),
  ]);
}
