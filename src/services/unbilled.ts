import { applyEffect, type Effect } from '@domain/changes';
import { groupBy, indexById } from '@domain/collections';
import type { Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import { getGstRatePercent } from '@domain/gst';
import type { Product } from '@domain/product';
import { subtractQuantities } from '@domain/quantities';
import { affectsMonthlyAmounts, setsMonthlyRate, type UnbilledChange } from '@domain/unbilled';

import type { Reader } from '../db/database';
import {
  getRateRows,
  hasMonthlyRates,
  listDeliveredSubscriptionLines,
} from '../db/queries/monthlyRates';
import { matchIds, selectRowsByIds, selectTables } from '../db/rows';
import {
  buildRateIndex,
  getLineChargedQuantity,
  listMonthlyChanges,
  listReratedCustomerIds,
  type RateIndex,
} from './monthlyRates';

interface CustomerChanges {
  customerId: string;
  changes: UnbilledChange[];
}

function affectsUnbilledAmount(effect: Effect): boolean {
  return (
    effect.table === 'deliveries' ||
    (effect.kind === 'patch' && 'monthlyChargePaise' in effect.fields)
  );
}

/** The monthly rates of the customers that some effects touch, before and after those effects. */
interface RateChange {
  previous: RateIndex;
  current: RateIndex;
  customersById: ReadonlyMap<string, Customer>;
  /** The customers whose subscriptions or prices change, and their stored deliveries. */
  reratedIds: string[];
  reratedLines: Delivery[];
}

/** `qty` is what to add to the customer's unbilled quantity at the line's price. */
function buildLineChanges(
  line: Delivery,
  qty: number,
  productsById: ReadonlyMap<string, Product>,
): CustomerChanges {
  const { customerId, date, productId, unitPricePaise: pricePaise } = line;
  const product = productsById.get(productId);
  if (!product || qty === 0 || pricePaise === null) return { customerId, changes: [] };
  const gstRatePercent = getGstRatePercent(product, date);
  return { customerId, changes: [{ date, productId, pricePaise, gstRatePercent, qty }] };
}

async function loadRateChange(
  reader: Reader,
  effects: readonly Effect[],
  storedLines: readonly Delivery[],
): Promise<RateChange> {
  const newLines = effects.flatMap((effect) =>
    effect.kind === 'put' && effect.table === 'deliveries' ? (effect.row as Delivery) : [],
  );
  const reratedIds = await listReratedCustomerIds(reader, effects);
  const customers = await selectRowsByIds(reader, 'customers', [
    ...reratedIds,
    ...[...storedLines, ...newLines].map((line) => line.customerId),
  ]);
  const rows = await getRateRows(reader, customers);
  return {
    previous: buildRateIndex(rows),
    current: buildRateIndex(rows, effects),
    customersById: indexById(customers),
    reratedIds,
    reratedLines: await listDeliveredSubscriptionLines(reader, reratedIds),
  };
}

/**
 * Adds to each item, in order, what its effects do to its customers' unbilled amounts. An item that
 * changes a subscription or a price comes alone. `previousLines` supplies the edited deliveries
 * that are too old for the phone to store.
 */
export async function addUnbilledEffects<Item extends { effects: Effect[] }>(
  reader: Reader,
  items: readonly Item[],
  previousLines: readonly Delivery[],
  today: string,
): Promise<readonly Item[]> {
  const effects = items.flatMap((item) => item.effects);
  const ids = effects.filter(affectsUnbilledAmount).map(({ id }) => id);
  if (ids.length === 0 && !effects.some(affectsMonthlyAmounts)) return items;
  const { businesses, products, deliveries } = await selectTables(reader, {
    businesses: [],
    products: [],
    deliveries: matchIds(ids),
  });
  // Null for a member without `view_billing`.
  const defaultChargePaise = businesses[0]?.monthlyChargePaise ?? null;
  if (defaultChargePaise === null) return items;

  const productsById = indexById(products);
  const storedLines = [...previousLines, ...deliveries];
  const linesById = indexById(storedLines);
  const isRated = effects.some(setsMonthlyRate) || (await hasMonthlyRates(reader));
  const rates = isRated ? await loadRateChange(reader, effects, storedLines) : null;
  const getChargedQty = (line: Delivery): number =>
    getLineChargedQuantity(rates?.current ?? null, line);

  function listCoverageChanges(): CustomerChanges[] {
    if (!rates) return [];
    return [
      ...rates.reratedIds.map((customerId) => ({ customerId, changes: [] })),
      ...rates.reratedLines.map((line) =>
        buildLineChanges(
          line,
          subtractQuantities(getChargedQty(line), getLineChargedQuantity(rates.previous, line)),
          productsById,
        ),
      ),
    ];
  }

  function listEffectChanges(effect: Effect): CustomerChanges[] {
    if (effect.table === 'customers') return [{ customerId: effect.id, changes: [] }];
    const previous = linesById.get(effect.id) ?? null;
    const line = applyEffect(previous, effect) as Delivery | null;
    if (line) linesById.set(line.id, line);
    const lineChanges = [
      previous && buildLineChanges(previous, -getChargedQty(previous), productsById),
      line && buildLineChanges(line, getChargedQty(line), productsById),
    ].filter((entry) => entry !== null);
    // Any mark brings a monthly amount up to today.
    return rates ? lineChanges : lineChanges.filter(({ changes }) => changes.length > 0);
  }

  function listAmountChanges(customerId: string): UnbilledChange[] {
    const customer = rates?.customersById.get(customerId);
    return rates && customer
      ? listMonthlyChanges(customer, { ...rates.current, productsById }, today)
      : [];
  }

  return items.map((item) => {
    const itemChanges = [
      ...listCoverageChanges(),
      ...item.effects.filter(affectsUnbilledAmount).flatMap(listEffectChanges),
    ];
    const unbilledEffects = [...groupBy(itemChanges, (change) => change.customerId)].map(
      ([id, group]): Effect => ({
        kind: 'unbilled',
        table: 'customers',
        id,
        changes: [...group.flatMap(({ changes }) => changes), ...listAmountChanges(id)],
        defaultChargePaise,
      }),
    );
    return { ...item, effects: [...item.effects, ...unbilledEffects] };
  });
}
