import type { Delivery } from '@domain/delivery';
import { buildDeliveryLines } from '@domain/deliveryLines';

import type { Reader } from '../../src/db/database';
import { listSchedules, listStoredDeliveries } from '../../src/db/queries/schedules';
import { buildRound } from '../../src/services/stops';

/** The lines of every customer on `date`, as the round shows them. */
export async function listDeliveryLines(reader: Reader, date: string): Promise<Delivery[]> {
  const schedules = await listSchedules(reader);
  const storedLines = await listStoredDeliveries(reader, date);
  return buildRound({ date, schedules, storedLines, serverLines: [] }, buildDeliveryLines);
}
