import type { ContainerType } from '@domain/enums';
import { countIssuedContainers, HELD_COUNT_FIELDS, type HeldCounts } from '@domain/returnableTxn';

import type { Reader } from '../database';
import { JSON_LIST } from '../rows';

/** An assumed delivery that gave more containers than it took back. */
export interface AssumedGain {
  customerId: string;
  type: ContainerType;
  deliveredQty: number;
  returnedCount: number;
}

/** Those after `date`. */
export function listAssumedGains(
  reader: Reader,
  customerIds: readonly string[],
  date: string,
): Promise<AssumedGain[]> {
  return reader.getAll<AssumedGain>(
    `SELECT customerId, returnableType AS type, deliveredQty, returnedCount
     FROM deliveries JOIN products ON products.id = productId
     WHERE customerId IN ${JSON_LIST} AND date > ? AND markSource = 'assumed'
       AND returnedCount < deliveredQty AND returnableType <> 'none'`,
    [JSON.stringify(customerIds), date],
  );
}

/** An earlier day cannot take back these containers. The server recounts the assumed days after it. */
export function subtractAssumedGains<Holder extends HeldCounts & { id: string }>(
  customer: Holder,
  gains: readonly AssumedGain[],
): Holder {
  const counts = { ...customer };
  for (const { customerId, type, deliveredQty, returnedCount } of gains) {
    if (customerId !== customer.id) continue;
    counts[HELD_COUNT_FIELDS[type]] -= countIssuedContainers(deliveredQty) - returnedCount;
  }
  return counts;
}
