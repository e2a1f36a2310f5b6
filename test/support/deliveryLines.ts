import type { Delivery } from '@domain/delivery';
import { buildDeliveryLines } from '@domain/deliveryLines';
import type { Schedule } from '@domain/schedule';

import type { Reader } from '../../src/db/database';
import { listSchedules } from '../../src/db/queries/schedules';
import { selectRows } from '../../src/db/rows';
import { buildRound } from '../../src/services/stops';

/** The lines of every customer on `date`, as the round shows them. */
export async function listDeliveryLines(reader: Reader, date: string): Promise<Delivery[]> {
  const schedules: Schedule[] = [];
  for (const customer of await selectRows(reader, 'customers')) {
    schedules.push(...(await listSchedules(reader, customer)));
  }
  const clause = 'WHERE date = ? AND customerId IN (SELECT id FROM customers)';
  const storedLines = await selectRows(reader, 'deliveries', clause, [date]);
  return buildRound({ date, schedules, storedLines, serverLines: [] }, buildDeliveryLines);
}
