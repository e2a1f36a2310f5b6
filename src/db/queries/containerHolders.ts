import type { Customer } from '@domain/customer';

import type { Reader } from '../database';
import { selectRows } from '../rows';

export interface ContainerHolder extends Customer {
  /** When a container was last given or returned. Null if no known row has one. */
  lastDate: string | null;
}

/** Includes inactive customers, who are the most likely to have kept containers. */
export async function listContainerHolders(reader: Reader): Promise<ContainerHolder[]> {
  const movements = await reader.getAll<{ customerId: string; lastDate: string }>(
    `SELECT customerId, max(date) AS lastDate FROM (
      SELECT customerId, date FROM returnableTxns WHERE issued > 0 OR returned > 0
      UNION ALL
      SELECT customerId, date FROM deliveries
      WHERE status = 'delivered' AND (deliveredQty > 0 OR returnedCount > 0)
        AND productId IN (SELECT id FROM products WHERE returnableType <> 'none')
    ) GROUP BY customerId`,
  );
  const lastDatesById = new Map(movements.map((row) => [row.customerId, row.lastDate]));
  const customers = await selectRows(
    reader,
    'customers',
    'WHERE (bottleCount, canCount, crateCount) <> (0, 0, 0) ORDER BY name COLLATE NOCASE',
  );
  return customers.map((row) => ({ ...row, lastDate: lastDatesById.get(row.id) ?? null }));
}
