import { createPatchEffect, type Change, type Effect } from '@domain/changes';
import { indexById } from '@domain/collections';
import { isDateLocked } from '@domain/customer';
import { listRepricedGroups, type MispricedGroup, type Repricing } from '@domain/repricing';

import type { Reader } from '../db/database';
import { listPricedDeliveries } from '../db/queries/catalogue';
import { getRateRows } from '../db/queries/monthlyRates';
import { selectRowsByIds } from '../db/rows';
import { buildRateIndex, getLineChargedQuantity } from './monthlyRates';

/** Returns one group for each delivery on this phone that `repricing` covers at another price. */
export async function listRepricedDeliveries(
  reader: Reader,
  repricing: Repricing,
): Promise<(MispricedGroup & { id: string })[]> {
  const deliveries = await listPricedDeliveries(reader, repricing);
  if (deliveries.length === 0) return [];
  const customers = await selectRowsByIds(reader, 'customers', [
    ...new Set(deliveries.map((line) => line.customerId)),
  ]);
  const customersById = indexById(customers);
  const rates = {
    ...buildRateIndex(await getRateRows(reader, customers)),
    prices: repricing.prices,
  };
  const groups = deliveries.map((line) => {
    const { id, customerId, date, unitPricePaise } = line;
    const qty = getLineChargedQuantity(rates, line);
    return {
      id,
      customerId,
      date,
      unitPricePaise: unitPricePaise ?? 0,
      isLocked: isDateLocked(customersById.get(customerId)?.lockedThroughDates ?? [], date),
      deliveryCount: qty > 0 ? 1 : 0,
      qty,
    };
  });
  return listRepricedGroups(groups, repricing);
}

/** Predicts, for the deliveries on this phone, what the server does with a plan's repricing. */
export async function predictRepricing(reader: Reader, plan: readonly Change[]): Promise<Effect[]> {
  const repricing = plan.find((change) => change.kind === 'reprice')?.repricing;
  if (!repricing?.updatesDeliveries) return [];
  return (await listRepricedDeliveries(reader, repricing))
    .filter((delivery) => !delivery.isLocked)
    .map(({ id, priceInForcePaise }) =>
      createPatchEffect('deliveries', id, { unitPricePaise: priceInForcePaise }),
    );
}
