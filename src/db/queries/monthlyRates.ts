import type { Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import type { SyncedRow } from '@domain/syncProtocol';

import type { Reader } from '../database';
import { JSON_LIST, selectRows } from '../rows';
import { listPriceVersions } from './masterData';
import { listCustomerSchedules } from './schedules';

/** What the amounts at monthly rates are derived from. */
export type RateRows = {
  [
    Table in 'subscriptions' | 'subscriptionVersions' | 'pauses' | 'priceVersions'
  ]: SyncedRow<Table>[];
};

export async function hasMonthlyRates(reader: Reader): Promise<boolean> {
  const rows = await reader.getAll(
    'SELECT 1 FROM priceVersions WHERE monthlyPricePaise IS NOT NULL LIMIT 1',
  );
  return rows.length > 0;
}

export async function getRateRows(
  reader: Reader,
  customers: readonly Customer[],
): Promise<RateRows> {
  const schedules = await listCustomerSchedules(reader, customers);
  return {
    subscriptions: schedules.map(({ subscription }) => subscription),
    subscriptionVersions: schedules.flatMap(({ versions }) => versions),
    pauses: schedules.flatMap(({ pauses }) => pauses),
    priceVersions: await listPriceVersions(
      reader,
      customers.map(({ id }) => id),
    ),
  };
}

export function listDeliveredSubscriptionLines(
  reader: Reader,
  customerIds: readonly string[],
): Promise<Delivery[]> {
  return selectRows(
    reader,
    'deliveries',
    `WHERE customerId IN ${JSON_LIST} AND subscriptionId IS NOT NULL AND deliveredQty > 0`,
    [JSON.stringify(customerIds)],
  );
}
