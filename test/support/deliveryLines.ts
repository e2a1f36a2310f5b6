import type { Delivery } from '@domain/delivery';
import { buildDeliveryLines } from '@domain/deliveryLines';

import type { Reader } from '../../src/db/database';
import { listCustomerSchedules } from '../../src/db/queries/schedules';
import { selectRows } from '../../src/db/rows';
import { buildRound } from '../../src/services/stops';

/** The lines of every customer on `date`, as the round shows them. */
export async function listDeliveryLines(reader: Reader, date: string): Promise<Delivery[]> {
  const schedules = await listCustomerSchedules(reader, await selectRows(reader, 'customers'));
  const clause = 'WHERE date = ? AND customerId IN (SELECT id FROM customers)';
  const storedLines = await selectRows(reader, 'deliveries', clause, [date]);
  return buildRound({ date, schedules, storedLines, serverLines: [] }, buildDeliveryLines);
}
